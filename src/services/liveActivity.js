import { NativeModules, Platform } from 'react-native';

/**
 * @typedef {object} LiveActivity
 * @property {() => Promise<boolean>} isEnabled False on Android, and if the user
 *   has turned Live Activities off.
 * @property {(state: object) => Promise<void>} showActivity Starts or updates
 *   the only activity. It starts none while the app is in the background.
 * @property {() => Promise<void>} endActivity Idempotent.
 */

const createUnsupportedLiveActivity = () => ({
  isEnabled: async () => false,
  showActivity: async () => {
    throw new Error(`showActivity is not supported on ${Platform.OS}`);
  },
  endActivity: async () => {},
});

/** @returns {LiveActivity} */
export const createLiveActivity = () => {
  if (Platform.OS !== 'ios') {
    return createUnsupportedLiveActivity();
  }

  const { HourgroveLiveActivity } = NativeModules;
  return {
    isEnabled: () => HourgroveLiveActivity.isEnabled(),
    showActivity: state =>
      HourgroveLiveActivity.showActivity(JSON.stringify(state)),
    endActivity: () => HourgroveLiveActivity.endActivity(),
  };
};
