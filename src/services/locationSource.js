import Geolocation from '@react-native-community/geolocation';
import { NativeModules, Platform } from 'react-native';
import { AppError } from '../domain/AppError';
import { HOUR_MS } from '../domain/durations';
import { roundCoordinate } from '../weather/roundCoordinate';
import { createAndroidPermission } from './androidPermission';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15000,
  maximumAge: HOUR_MS,
};

/**
 * @typedef {object} LocationSource
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<{ lat: number, lon: number }>} getApproximatePosition
 *   Rejects with LOCATION_UNAVAILABLE.
 */

// The geolocation package cannot read the iOS status without prompting.
const createIosPermission = () => {
  const { HourgroveLocation } = NativeModules;

  return {
    getPermissionStatus: () => HourgroveLocation.getPermissionStatus(),
    requestPermission: () => HourgroveLocation.requestPermission(),
  };
};

const getApproximatePosition = () =>
  new Promise((resolve, reject) => {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    });
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: roundCoordinate(coords.latitude),
          lon: roundCoordinate(coords.longitude),
        }),
      ({ code, message }) =>
        reject(
          new AppError(
            'LOCATION_UNAVAILABLE',
            `getCurrentPosition failed with code ${code}: ${message}`,
          ),
        ),
      POSITION_OPTIONS,
    );
  });

/** @returns {LocationSource} */
export const createLocationSource = () => ({
  ...Platform.select({
    android: createAndroidPermission(
      'android.permission.ACCESS_COARSE_LOCATION',
    ),
    ios: createIosPermission(),
  }),
  getApproximatePosition,
});
