import { createEmitter } from './createEmitter';

export const createFakeAppState = () => {
  const foreground = createEmitter();
  const background = createEmitter();

  return {
    state: {
      enterForeground: foreground.emitEvent,
      enterBackground: background.emitEvent,
    },
    subscribeToForeground: foreground.addListener,
    subscribeToBackground: background.addListener,
  };
};
