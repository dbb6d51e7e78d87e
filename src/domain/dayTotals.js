import { group } from 'd3-array';
import { MINUTES_PER_HOUR } from './durations';
import { clipIntervals, getUnionMs } from './intervals';
import { getMinuteRange, getTimestampAtMinute } from './localTime';

const AFTERNOON_START_MINUTE = 12 * MINUTES_PER_HOUR;
const EVENING_START_MINUTE = 18 * MINUTES_PER_HOUR;

export const isMomentSlice = slice => slice.record.kind === 'moment';

export const isStartSlice = ({ record, day }) =>
  record.startAt >= day.startAt && record.startAt < day.endAt;

/** Returns the wall-clock ranges of `slices`. A moment's range has no length. */
export const listMinuteRanges = slices =>
  slices.flatMap(slice => {
    const intervals = isMomentSlice(slice) ? [slice.record] : slice.intervals;
    return intervals.map(interval => getMinuteRange(slice.day, interval));
  });

/** Returns the logged time of `slices`. Overlapping time counts once. */
export const getTotalMs = slices =>
  getUnionMs(slices.flatMap(slice => slice.intervals));

/** Keeps what happened up to the wall-clock `minuteOfDay`. */
export const cutSlicesAtMinute = (slices, minuteOfDay) =>
  slices.flatMap(slice => {
    const cutoffAt = getTimestampAtMinute(slice.day, minuteOfDay);
    if (slice.record.startAt > cutoffAt) {
      return [];
    }
    return {
      ...slice,
      intervals: clipIntervals(slice.intervals, slice.day.startAt, cutoffAt),
    };
  });

/**
 * The parts are differences of cumulative totals, so they sum to the day's total
 * even when entries from different zones overlap.
 */
export const getDayPartTotals = slices => {
  const beforeAfternoonMs = getTotalMs(
    cutSlicesAtMinute(slices, AFTERNOON_START_MINUTE),
  );
  const beforeEveningMs = getTotalMs(
    cutSlicesAtMinute(slices, EVENING_START_MINUTE),
  );

  return {
    morningMs: beforeAfternoonMs,
    afternoonMs: beforeEveningMs - beforeAfternoonMs,
    eveningMs: getTotalMs(slices) - beforeEveningMs,
  };
};

export const summarizeSlices = slices => ({
  totalMs: getTotalMs(slices),
  momentCount: slices.filter(isMomentSlice).length,
});

/** @returns {Map<string, DaySlice[]>} */
export const groupSlicesByActivity = slices =>
  group(slices, slice => slice.record.activityId);

/** @returns {Map<string, DaySlice[]>} */
export const groupSlicesByGroup = (slices, catalog) =>
  group(
    slices,
    slice => catalog.activitiesById[slice.record.activityId].groupId,
  );

/** Returns a summary of each activity, by descending time and then count. */
export const listActivityTotals = slices =>
  Array.from(groupSlicesByActivity(slices), ([activityId, activitySlices]) => ({
    activityId,
    slices: activitySlices,
    ...summarizeSlices(activitySlices),
  })).sort((a, b) => b.totalMs - a.totalMs || b.momentCount - a.momentCount);
