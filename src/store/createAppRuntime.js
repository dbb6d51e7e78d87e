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
    }
  };

  const eraseStorage = async () => {
    await services.notifier.cancelAll();
    await services.storage.eraseStorage();
  };

  const eraseEverything = async () => {
    try {
      await closeStore();
      await eraseStorage();
    } catch ({ message }) {
      setState({
        status: 'failed',
        error: new AppError('ERASE_INCOMPLETE', message),
      });
      return state;
    }
    return openStore();
  };

  const replaceFailedStorage = async importThunk => {
    await eraseStorage();
    const { store, stopStore } = await openAppStore(services);
    try {
      const result = await store.dispatch(importThunk);
      setState({ status: 'ready', store, stopStore });
      return result;
    } catch (error) {
      await stopStore();
      throw error;
    }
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
    /**
     * Erases storage that did not open, and resolves to the result of
     * `importThunk` on a new store, which becomes ready only after that.
     */
    replaceFailedStorage: importThunk =>
      enqueueTask(() => replaceFailedStorage(importThunk)),
  };
};
