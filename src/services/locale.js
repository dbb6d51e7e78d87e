import { NativeModules } from 'react-native';
import {
  getCountry,
  getNumberFormatSettings,
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

/**
 * @typedef {object} LocaleSettings
 * @property {string} countryCode ISO 3166-1 alpha-2.
 * @property {boolean} uses24HourClock
 * @property {number} firstDayOfWeek 0 is Sunday, 1 is Monday.
 * @property {boolean} usesMetricSystem
 * @property {'celsius' | 'fahrenheit'} temperatureUnit
 * @property {string} decimalSeparator
 * @property {string} groupingSeparator
 */

/** @returns {{ getLocaleSettings: () => LocaleSettings }} */
export const createLocale = () => {
  const { HourgroveTimeZone } = NativeModules;

  return {
    getLocaleSettings: () => ({
      countryCode: getCountry(),
      uses24HourClock: uses24HourClock(),
      firstDayOfWeek: HourgroveTimeZone.getFirstDayOfWeek(),
      usesMetricSystem: usesMetricSystem(),
      temperatureUnit: getTemperatureUnit(),
      ...getNumberFormatSettings(),
    }),
  };
};
