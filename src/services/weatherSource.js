import appConfig from '../../app.json';
import {
  createWeatherRequest,
  parseWeatherResponse,
} from '../weather/openMeteo';
import { requestJson } from './httpClient';

/**
 * @typedef {object} WeatherSource
 * @property {(range: WeatherRange, recordRequest: Function) => Promise<WeatherSample[]>} fetchSamples
 *   Rejects when the source is slow, unreachable or refusing.
 */

/** @returns {WeatherSource} */
export const createWeatherSource = () => ({
  fetchSamples: async (range, recordRequest) => {
    const request = createWeatherRequest(range, appConfig.openMeteoApiKey);
    return parseWeatherResponse(await requestJson(request, recordRequest));
  },
});
