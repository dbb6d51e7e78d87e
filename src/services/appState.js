import { AppState } from 'react-native';

/**
 * Each method returns a function that removes the listener.
 *
 * @typedef {object} AppStateService
 * @property {(listener: () => void) => () => void} subscribeToForeground
 * @property {(listener: () => void) => () => void} subscribeToBackground
 */

const subscribeToState = (expectedState, listener) => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
};

/** @returns {AppStateService} */
export const createAppState = () => ({
  subscribeToForeground: listener => subscribeToState('active', listener),
  subscribeToBackground: listener => subscribeToState('background', listener),
});
