import { AppError } from '../domain/AppError';
import { createSerialQueue } from '../utils/createSerialQueue';
import { openAppStore } from './openAppStore';

/**
 * @typedef {object} RuntimeState
 * @property {'closed' | 'ready' | 'failed'} status
 * @property {object} [store] The Redux store, when ready.
 * @property {Error} [error] Why storage did not open, when failed.
 */

/**
 * Owns the process's one store. It exists outside React, because a notification
 * action can start the process without a screen.
 */
export const createAppRuntime = services => {
  const enqueueTask = createSerialQueue();
  const listeners = new Set();
  let state = { status: 'closed' };

  const setState = nextState => {
    state = nextState;
    listeners.forEach(listener => listener());
  };

  const openStore = async () => {
    if (state.status !== 'ready') {
      try {
        setState({ status: 'ready', ...(await openAppStore(services)) });
      } catch (error) {
        await services.storage.closeStorage();
        setState({ status: 'failed', error });
      }
    }
    return state;
  };

  const closeStore = async () => {
    if (state.status === 'ready') {
      const { stopStore } = state;
      setState({ status: 'closed' });
      await stopStore();
      await services.storage.closeStorage();
    }
  };

  const eraseEverything = async () => {
    try {
      await closeStore();
      await services.notifier.cancelAll();
      await services.storage.eraseStorage();
    } catch ({ message }) {
      setState({
        status: 'failed',
        error: new AppError('ERASE_INCOMPLETE', message),
      });
      return state;
    }
    return openStore();
  };

  return {
    services,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves to the RuntimeState. After a failure, it tries again. */
    openStore: () => enqueueTask(openStore),
    closeStore: () => enqueueTask(closeStore),
    /**
     * Deletes all records, settings, notifications and the key, and resolves to
     * the RuntimeState of a new store. That store's first reconciliation ends the
     * Live Activity and resets the watch.
     */
    eraseEverything: () => enqueueTask(eraseEverything),
  };
};
