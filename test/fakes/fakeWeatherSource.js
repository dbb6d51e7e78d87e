import { range as createRange } from 'd3-array';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { parseDate } from '../../src/domain/localTime';
import { createWeatherRequest } from '../../src/weather/openMeteo';
import { createWeatherSample } from './createWeatherSample';

const SLOW_TIMEOUT_MS = 8000;

/** `state.outcome` is 'available', 'unreachable', or 'slow' for a timeout. */
export const createFakeWeatherSource = () => {
  const state = { outcome: 'available', requestedRanges: [] };

  return {
    state,
    fetchSamples: async (range, recordRequest) => {
      const { outcome } = state;
      state.requestedRanges.push(range);
      recordRequest(createWeatherRequest(range, ''));

      if (outcome === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_TIMEOUT_MS));
      }
      if (outcome !== 'available') {
        throw new Error(`The fake weather source's outcome is ${outcome}`);
      }
      return createRange(
        parseDate(range.fromDate),
        parseDate(range.toDate) + DAY_MS,
        HOUR_MS,
      ).map(createWeatherSample);
    },
  };
};
