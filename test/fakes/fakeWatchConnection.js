import { createEmitter } from './createEmitter';

/** `state.messages` is the native inbox, and `state.snapshot` the last published. */
export const createFakeWatchConnection = () => {
  const changes = createEmitter();
  const snapshots = createEmitter();
  const state = {
    isWatchAppInstalled: true,
    messages: [],
    snapshot: null,
    reportChange: changes.emitEvent,
    subscribeToSnapshots: snapshots.addListener,
    receiveMessages: messages => {
      state.messages = [...state.messages, ...messages];
      return changes.emitEvent();
    },
  };

  return {
    state,
    isWatchAppInstalled: async () => state.isWatchAppInstalled,
    listMessages: async () => state.messages,
    deleteMessages: async messages => {
      state.messages = state.messages.filter(
        message => !messages.includes(message),
      );
    },
    // Like the native module, it skips a snapshot that equals the previous one.
    publishSnapshot: async snapshot => {
      if (JSON.stringify(snapshot) !== JSON.stringify(state.snapshot)) {
        state.snapshot = snapshot;
        snapshots.emitEvent(snapshot);
      }
    },
    subscribeToChanges: changes.addListener,
  };
};
