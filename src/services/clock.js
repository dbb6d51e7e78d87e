import { NativeModules } from 'react-native';

/**
 * @typedef {object} Clock
 * @property {() => number} getCurrentTime Unix time in milliseconds.
 * @property {() => string} getTimeZone IANA name of the device's current zone.
 * @property {(timeZone: string, timestampMs: number) => number} getUtcOffsetMinutes
 *   Positive east of Greenwich. Throws a RangeError for an unknown `timeZone`.
 */

/** @returns {Clock} */
export const createClock = () => {
  const { HourgroveTimeZone } = NativeModules;

  return {
    getCurrentTime: () => Date.now(),
    getTimeZone: () => HourgroveTimeZone.getTimeZone(),
    getUtcOffsetMinutes: (timeZone, timestampMs) => {
      const offsetMinutes = HourgroveTimeZone.getUtcOffsetMinutes(
        timeZone,
        timestampMs,
      );
      if (offsetMinutes === null) {
        throw new RangeError(
          `timeZone must be an IANA name, received ${timeZone}`,
        );
      }
      return offsetMinutes;
    },
  };
};
