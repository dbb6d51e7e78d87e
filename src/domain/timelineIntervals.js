/**
 * The timeline's axis is the real time of one LocalDay in the device's zone, so
 * it has 23 or 25 hours on a daylight-saving day.
 */
import { range } from 'd3-array';
import { floorToMinute, MINUTE_MS, MINUTES_PER_HOUR } from './durations';
import { hasEqualBounds, invertIntervals } from './intervals';
import {
  getMinuteOfDay,
  getMinuteRange,
  getTimestampAtMinute,
} from './localTime';
import { getActiveEnd } from './timers';

const MIN_GAP_MS = 20 * MINUTE_MS;

// The smallest change of a UTC offset is 30 minutes.
const TICK_SEARCH_STEP_MS = 30 * MINUTE_MS;

const convertInterval = (interval, fromDay, toDay) => {
  if (hasEqualBounds(fromDay, toDay)) {
    return interval;
  }
  const { startMinute, endMinute } = getMinuteRange(fromDay, interval);
  return {
    startAt: getTimestampAtMinute(toDay, startMinute),
    endAt: getTimestampAtMinute(toDay, endMinute),
  };
};

/**
 * Returns the non-empty interval of `axisDay` that has the wall-clock times of
 * `interval` in the slice's own zone.
 */
export const projectInterval = (axisDay, slice, interval) => {
  const converted = convertInterval(interval, slice.day, axisDay);
  const startAt = Math.min(converted.startAt, axisDay.endAt - 1);
  return { startAt, endAt: Math.max(converted.endAt, startAt + 1) };
};

/** Returns the slice's extent on the axis, with planned time and resumed pauses. */
export const getSliceSpan = (axisDay, slice, now) =>
  projectInterval(axisDay, slice, {
    startAt: Math.max(slice.record.startAt, slice.day.startAt),
    endAt: Math.min(getActiveEnd(slice.record, now), slice.day.endAt),
  });

/** Returns the elapsed intervals of at least MIN_GAP_MS outside `spans`. */
export const findGaps = (axisDay, spans, now) =>
  invertIntervals(
    spans,
    axisDay.startAt,
    Math.min(axisDay.endAt, floorToMinute(now)),
  ).filter(({ startAt, endAt }) => endAt - startAt >= MIN_GAP_MS);

/** A repeated hour has two ticks, and a skipped hour has none. */
export const listHourTicks = axisDay =>
  range(axisDay.startAt, axisDay.endAt + 1, TICK_SEARCH_STEP_MS)
    .map(at => ({ at, minuteOfDay: getMinuteOfDay(axisDay, at) }))
    .filter(({ minuteOfDay }) => minuteOfDay % MINUTES_PER_HOUR === 0);
