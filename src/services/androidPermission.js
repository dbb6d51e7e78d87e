import { PermissionsAndroid } from 'react-native';

/**
 * 'unknown' means that the prompt was answered but the platform hides the
 * answer (HealthKit). 'unavailable' means that the device lacks the feature.
 *
 * @typedef {'undetermined' | 'granted' | 'denied' | 'unknown' | 'unavailable'} PermissionStatus
 */

/**
 * Implements the two permission methods for an Android runtime permission.
 * Android reports a denial only in reply to a request, so the status is
 * 'undetermined' until this process has received one.
 */
export const createAndroidPermission = permission => {
  let wasRequested = false;

  const getPermissionStatus = async () => {
    if (await PermissionsAndroid.check(permission)) {
      return 'granted';
    }
    return wasRequested ? 'denied' : 'undetermined';
  };

  const requestPermission = async () => {
    await PermissionsAndroid.request(permission);
    wasRequested = true;
    return getPermissionStatus();
  };

  return { getPermissionStatus, requestPermission };
};
