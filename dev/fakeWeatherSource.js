import { range as createRange } from 'd3-array';
import { DAY_MS, HOUR_MS } from '../src/domain/durations';
import { parseDate } from '../src/domain/localTime';
import { createWeatherRequest } from '../src/weather/openMeteo';

const TIMEOUT_MS = 8000;

/** Returns a value from -1 to 1 that peaks `peakDay` days into each period. */
const getWave = (at, periodDays, peakDay = 0) =>
  Math.cos((2 * Math.PI * (at / DAY_MS - peakDay)) / periodDays);

const roundToTenth = value => Number(value.toFixed(1));

const createSample = at => {
  const season = getWave(at, 365.25, 205);
  const daylight = getWave(at, 1, 0.55);
  const storm = 0.6 * getWave(at, 6.7) + 0.4 * getWave(at, 2.9);
  const temperature =
    17 + 6 * season + 3.5 * daylight + 2.5 * getWave(at, 9.3) - storm;
  const cloudCover = Math.round(50 + 38 * storm + 12 * getWave(at, 0.4));
  const wind = 14 + 7 * storm + 3 * daylight;

  return {
    at,
    temperature: roundToTenth(temperature),
    feelsLike: roundToTenth(temperature - wind / 8),
    humidity: Math.round(72 + 12 * storm - 11 * daylight),
    cloudCover,
    wind: roundToTenth(wind),
    pressure: roundToTenth(1016 - 9 * storm),
    precipitation: roundToTenth(Math.max(0, cloudCover - 58) / 25),
    sunshine: daylight > 0.2 ? 36 * (100 - cloudCover) : 0,
  };
};

/** `state.outcome` is 'available', 'slow' or 'unreachable'. */
export const createFakeWeatherSource = () => {
  const state = { outcome: 'available', requestedRanges: [] };

  return {
    state,
    fetchSamples: async (range, recordRequest) => {
      const { outcome } = state;
      state.requestedRanges.push(range);
      recordRequest(createWeatherRequest(range, ''));

      if (outcome === 'slow') {
        await new Promise(resolve => setTimeout(resolve, TIMEOUT_MS));
      }
      if (outcome !== 'available') {
        throw new Error(`The fake weather source's outcome is ${outcome}`);
      }
      return createRange(
        parseDate(range.fromDate),
        parseDate(range.toDate) + DAY_MS,
        HOUR_MS,
      ).map(createSample);
    },
  };
};
