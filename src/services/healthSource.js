import { NativeModules } from 'react-native';

/**
 * Sums: 'steps', 'distance' (m), 'activeEnergy' (kcal), 'exerciseTime' (min),
 * 'floors'. Means: 'heartRate' and 'restingHeartRate' (bpm),
 * 'heartRateVariability' (ms), 'respiratoryRate' (breaths/min), 'bloodOxygen'
 * (0 to 100), 'weight' (kg).
 *
 * @typedef {string} HealthQuantity
 *
 * @typedef {object} SleepSample Samples from several devices can overlap.
 * @property {number} startAt
 * @property {number} endAt
 * @property {'light' | 'deep' | 'rem' | 'unspecified'} stage
 *
 * @typedef {object} HealthSource Read only. Callers never store its results.
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openHealthSettings
 * @property {(quantity: HealthQuantity, boundaries: number[]) => Promise<Array<number | null> | 'denied'>} readBuckets
 *   One value for each pair of consecutive timestamps in `boundaries`, which
 *   are local hours or local midnights. A bucket without samples, or of zero
 *   length, is null.
 * @property {(startAt: number, endAt: number) => Promise<SleepSample[] | 'denied'>} readSleepSamples
 *   The samples that overlap the range, without time awake.
 */

/** @returns {HealthSource} */
export const createHealthSource = () => {
  const { HourgroveHealth } = NativeModules;

  return {
    getPermissionStatus: () => HourgroveHealth.getPermissionStatus(),
    requestPermission: () => HourgroveHealth.requestPermission(),
    openHealthSettings: () => HourgroveHealth.openHealthSettings(),
    readBuckets: (quantity, boundaries) =>
      HourgroveHealth.readBuckets(quantity, boundaries),
    readSleepSamples: (startAt, endAt) =>
      HourgroveHealth.readSleepSamples(startAt, endAt),
  };
};
