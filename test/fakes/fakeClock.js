import { MINUTE_MS, MINUTES_PER_HOUR } from '../../src/domain/durations';

// Every modern zone changes its offset on a quarter hour. Intl is much slower
// than the phone's native call, so its results are cached at that resolution.
const OFFSET_RESOLUTION_MS = 15 * MINUTE_MS;

const createOffsetReader = timeZone => {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsetCache = new Map();

  const readOffsetMinutes = timestampMs => {
    const [, sign = '+', hours = 0, minutes = 0] = dateFormat
      .format(timestampMs)
      .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
    const offsetMinutes = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
    return sign === '-' ? -offsetMinutes : offsetMinutes;
  };

  return timestampMs => {
    const key = Math.floor(timestampMs / OFFSET_RESOLUTION_MS);
    if (!offsetCache.has(key)) {
      offsetCache.set(key, readOffsetMinutes(timestampMs));
    }
    return offsetCache.get(key);
  };
};

const offsetReadersByZone = {};

/** `Date.now()` plus `state.offsetMs`, in `state.timeZone`. */
export const createFakeClock = (timeZone = 'UTC') => {
  const state = { offsetMs: 0, timeZone };

  return {
    state,
    getCurrentTime: () => Date.now() + state.offsetMs,
    getTimeZone: () => state.timeZone,
    getUtcOffsetMinutes: (zone, timestampMs) => {
      offsetReadersByZone[zone] ??= createOffsetReader(zone);
      return offsetReadersByZone[zone](timestampMs);
    },
  };
};
