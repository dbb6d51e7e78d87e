import { greatest, median, pairs, sort } from 'd3-array';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../durations';

// Times that are further apart across midnight belong to an evening and a morning.
const MAX_MIDNIGHT_GAP_MINUTES = 6 * MINUTES_PER_HOUR;

/** Adds a day to the ascending `minutes` that continue the previous evening. */
const unwrapMidnight = minutes => {
  const midnightGap = minutes[0] + MINUTES_PER_DAY - minutes.at(-1);
  if (midnightGap > MAX_MIDNIGHT_GAP_MINUTES) {
    return minutes;
  }
  const [widestGapStart] = greatest(
    pairs(minutes),
    ([start, end]) => end - start,
  );
  return minutes.map(minute =>
    minute <= widestGapStart ? minute + MINUTES_PER_DAY : minute,
  );
};

/** The median of 23:50 and 00:10 is 00:00. Returns null if `minutes` is empty. */
export const getMedianMinuteOfDay = minutes =>
  minutes.length === 0
    ? null
    : Math.floor(median(unwrapMidnight(sort(minutes)))) % MINUTES_PER_DAY;
