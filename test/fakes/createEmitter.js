export const createEmitter = () => {
  const listeners = new Set();

  return {
    addListener: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: event =>
      Promise.all([...listeners].map(listener => listener(event))),
  };
};
