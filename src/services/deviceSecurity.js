import { NativeModules } from 'react-native';

/**
 * @typedef {object} DeviceSecurity
 * @property {(reason: string) => Promise<'authenticated' | 'cancelled' | 'unavailable'>} authenticateUser
 *   Asks for biometrics or the device passcode. 'unavailable' means only that
 *   the device has no passcode; every other failure is 'cancelled'.
 */

/** @returns {DeviceSecurity} */
export const createDeviceSecurity = () => {
  const { HourgroveSecurity } = NativeModules;

  return {
    authenticateUser: reason => HourgroveSecurity.authenticateUser(reason),
  };
};
