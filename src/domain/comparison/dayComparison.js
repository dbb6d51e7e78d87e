import { sort } from 'd3-array';
import { cutSlicesAtMinute, listMinuteRanges } from '../dayTotals';
import { MINUTES_PER_DAY } from '../durations';
import { getMinuteOfDay } from '../localTime';
import { filterSlicesByActivity, getMeasure, measureSlices } from './measures';

/**
 * @typedef {object} DayPair
 * @property {DaySlice[][]} slicesBySide The slices of day A and of day B.
 * @property {number | null} cutoffMinute Null if both days count in full.
 */

/**
 * Cuts both `days` at the wall-clock time of `now` if either is the LocalDay
 * `today`.
 *
 * @returns {DayPair}
 */
export const createDayPair = ({ days, today, now }) => {
  if (days.every(day => day.date !== today.date)) {
    return { slicesBySide: days.map(day => day.slices), cutoffMinute: null };
  }
  const cutoffMinute = getMinuteOfDay(today, now);
  return {
    slicesBySide: days.map(day => cutSlicesAtMinute(day.slices, cutoffMinute)),
    cutoffMinute,
  };
};

const summarizeDay = (slices, measure, lastMinute) => {
  const minuteRanges = listMinuteRanges(slices);
  const boundaryMinutes = new Set([
    0,
    ...minuteRanges.flatMap(range => [range.startMinute, range.endMinute]),
    lastMinute,
  ]);

  return {
    total: measureSlices(slices, measure),
    minuteRanges,
    cumulativePoints: sort(boundaryMinutes).map(minute => ({
      minute,
      value: measureSlices(cutSlicesAtMinute(slices, minute), measure),
    })),
  };
};

/** Returns the total, timeline and running total of `activity` on each day. */
export const compareDays = ({ slicesBySide, cutoffMinute }, activity) => {
  const activitySlicesBySide = slicesBySide.map(slices =>
    filterSlicesByActivity(slices, activity),
  );
  const measure = getMeasure(activity, activitySlicesBySide.flat());

  return {
    measure,
    sides: activitySlicesBySide.map(slices =>
      summarizeDay(slices, measure, cutoffMinute ?? MINUTES_PER_DAY),
    ),
  };
};
