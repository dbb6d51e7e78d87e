import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * @typedef {object} WatchConnection
 * @property {() => Promise<boolean>} isWatchAppInstalled
 * @property {() => Promise<string[]>} listMessages The unvalidated messages in
 *   the native inbox, which keeps them across launches.
 * @property {(messages: string[]) => Promise<void>} deleteMessages
 * @property {(snapshot: object) => Promise<void>} publishSnapshot Replaces the
 *   previous snapshot. Rejects unless the watch app is installed.
 * @property {(listener: () => void) => () => void} subscribeToChanges Calls
 *   `listener` when a message is stored, and when the paired watch or its app
 *   changes.
 */

const createUnsupportedWatchConnection = () => ({
  isWatchAppInstalled: async () => false,
  listMessages: async () => [],
  deleteMessages: async () => {},
  publishSnapshot: async () => {
    throw new Error(`publishSnapshot is not supported on ${Platform.OS}`);
  },
  subscribeToChanges: () => () => {},
});

/** @returns {WatchConnection} */
export const createWatchConnection = () => {
  if (Platform.OS !== 'ios') {
    return createUnsupportedWatchConnection();
  }

  const { HourgroveWatch } = NativeModules;
  const emitter = new NativeEventEmitter(HourgroveWatch);

  return {
    isWatchAppInstalled: () => HourgroveWatch.isWatchAppInstalled(),
    listMessages: () => HourgroveWatch.listMessages(),
    deleteMessages: messages => HourgroveWatch.deleteMessages(messages),
    publishSnapshot: snapshot =>
      HourgroveWatch.publishSnapshot(JSON.stringify(snapshot)),
    subscribeToChanges: listener => {
      const subscription = emitter.addListener(
        'HourgroveWatchChanged',
        listener,
      );
      return () => subscription.remove();
    },
  };
};
