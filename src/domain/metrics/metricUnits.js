import { MINUTE_MS, SECOND_MS } from '../durations';

const METERS_PER_KILOMETER = 1000;
const KILOMETERS_PER_MILE = 1.609344;
const KILOGRAMS_PER_POUND = 0.45359237;
const MILLIMETERS_PER_INCH = 25.4;
const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.8639;

/**
 * A series value is displayed as `value * factor + offset`, with the string
 * `insights.units.<name>`. The unit 'duration' is milliseconds.
 *
 * @typedef {{ name: string, factor: number, offset: number, fractionDigits: number }} DisplayUnit
 */
const DISPLAY_DEFAULTS = { factor: 1, offset: 0, fractionDigits: 0 };

const UNITS = {
  count: {},
  duration: {},
  percent: {},
  kilocalories: {},
  beatsPerMinute: {},
  milliseconds: {},
  celsius: {},
  kilometersPerHour: {},
  hectopascals: {},
  breathsPerMinute: { fractionDigits: 1 },
  kilograms: { fractionDigits: 1 },
  millimeters: { fractionDigits: 1 },
  custom: { fractionDigits: 2 },
  minutes: { name: 'duration', factor: MINUTE_MS },
  seconds: { name: 'duration', factor: SECOND_MS },
  meters: {
    name: 'kilometers',
    factor: 1 / METERS_PER_KILOMETER,
    fractionDigits: 1,
  },
};

const IMPERIAL_UNITS = {
  ...UNITS,
  celsius: { name: 'fahrenheit', factor: 1.8, offset: 32 },
  meters: {
    name: 'miles',
    factor: 1 / METERS_PER_KILOMETER / KILOMETERS_PER_MILE,
    fractionDigits: 1,
  },
  kilometersPerHour: { name: 'milesPerHour', factor: 1 / KILOMETERS_PER_MILE },
  kilograms: {
    name: 'pounds',
    factor: 1 / KILOGRAMS_PER_POUND,
    fractionDigits: 1,
  },
  millimeters: {
    name: 'inches',
    factor: 1 / MILLIMETERS_PER_INCH,
    fractionDigits: 2,
  },
  hectopascals: {
    name: 'inchesOfMercury',
    factor: 1 / HECTOPASCALS_PER_INCH_OF_MERCURY,
    fractionDigits: 2,
  },
};

/**
 * @param {string} unit A key of UNITS.
 * @param {LocaleSettings} localeSettings Temperature is a separate setting.
 * @returns {DisplayUnit}
 */
export const getDisplayUnit = (unit, { usesMetricSystem, temperatureUnit }) => {
  const isMetric =
    unit === 'celsius' ? temperatureUnit === 'celsius' : usesMetricSystem;
  const units = isMetric ? UNITS : IMPERIAL_UNITS;
  return { ...DISPLAY_DEFAULTS, name: unit, ...units[unit] };
};

export const convertSeries = (series, { factor, offset }) =>
  series.map(value => (value === null ? null : value * factor + offset));
