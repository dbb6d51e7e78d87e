import { SECOND_MS } from '../domain/durations';
import { addDays } from '../domain/localTime';
import { roundCoordinate } from './roundCoordinate';

/**
 * @typedef {object} WeatherRange Inclusive UTC dates that one host serves.
 * @property {number} lat
 * @property {number} lon
 * @property {string} fromDate
 * @property {string} toDate
 * @property {boolean} isArchive
 *
 * @typedef {object} WeatherSample The hour from `at`. A missing value is null.
 * @property {number} at
 * @property {number | null} temperature °C
 * @property {number | null} feelsLike °C
 * @property {number | null} humidity %
 * @property {number | null} cloudCover %
 * @property {number | null} wind km/h
 * @property {number | null} pressure hPa
 * @property {number | null} precipitation mm
 * @property {number | null} sunshine s
 */

// Open-Meteo dates a sum at the end of its hour, so its index is one higher.
const VARIABLES = [
  { property: 'temperature', name: 'temperature_2m', indexOffset: 0 },
  { property: 'feelsLike', name: 'apparent_temperature', indexOffset: 0 },
  { property: 'humidity', name: 'relative_humidity_2m', indexOffset: 0 },
  { property: 'cloudCover', name: 'cloud_cover', indexOffset: 0 },
  { property: 'wind', name: 'wind_speed_10m', indexOffset: 0 },
  { property: 'pressure', name: 'pressure_msl', indexOffset: 0 },
  { property: 'precipitation', name: 'precipitation', indexOffset: 1 },
  { property: 'sunshine', name: 'sunshine_duration', indexOffset: 1 },
];

/** An empty `apiKey` selects the keyless hosts, which are for non-commercial use. */
export const createWeatherRequest = (
  { lat, lon, fromDate, toDate, isArchive },
  apiKey,
) => {
  const host = isArchive ? 'archive-api.open-meteo.com' : 'api.open-meteo.com';

  return {
    host: apiKey ? `customer-${host}` : host,
    path: isArchive ? 'v1/archive' : 'v1/forecast',
    parameters: {
      latitude: String(roundCoordinate(lat)),
      longitude: String(roundCoordinate(lon)),
      start_date: fromDate,
      // The sums for the last hour of toDate are dated on the next day.
      end_date: addDays(toDate, 1),
      hourly: VARIABLES.map(({ name }) => name).join(','),
      timeformat: 'unixtime',
      ...(apiKey && { apikey: apiKey }),
    },
  };
};

/** @returns {WeatherSample[]} */
export const parseWeatherResponse = ({ error, reason, hourly }) => {
  if (error) {
    throw new Error(`Open-Meteo refused the request: ${reason}`);
  }
  return hourly.time.map((seconds, index) => {
    const sample = { at: seconds * SECOND_MS };
    for (const { property, name, indexOffset } of VARIABLES) {
      sample[property] = hourly[name][index + indexOffset] ?? null;
    }
    return sample;
  });
};
