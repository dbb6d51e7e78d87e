import { min } from 'd3-array';
import { getTotalMs, isMomentSlice, isStartSlice } from '../dayTotals';
import { floorToMinute } from '../durations';
import { getMinuteOfDay } from '../localTime';

/**
 * @typedef {'duration' | 'count'} Measure Active milliseconds, or the number of
 *   entries started.
 */

export const filterSlicesByActivity = (slices, activity) =>
  slices.filter(slice => slice.record.activityId === activity.id);

/**
 * Entries keep their kind when the mode of `activity` changes, so its `slices`
 * take precedence over the mode.
 *
 * @returns {Measure}
 */
export const getMeasure = (activity, slices) => {
  const hasOnlyMoments =
    slices.length > 0
      ? slices.every(isMomentSlice)
      : activity.mode === 'moment';
  return hasOnlyMoments ? 'count' : 'duration';
};

export const measureSlices = (slices, measure) =>
  measure === 'count' ? slices.filter(isStartSlice).length : getTotalMs(slices);

/** Subtracts whole minutes, so that the result agrees with the displayed totals. */
export const getDelta = ([totalA, totalB], measure) =>
  measure === 'count'
    ? totalB - totalA
    : floorToMinute(totalB) - floorToMinute(totalA);

/** An entry that continues from the previous day has no start minute. */
export const listStartMinutes = slices =>
  slices
    .filter(isStartSlice)
    .map(({ day, record }) => Math.floor(getMinuteOfDay(day, record.startAt)));

export const getFirstStartMinute = slices =>
  min(listStartMinutes(slices)) ?? null;

/** Returns null unless both sides have a start minute. */
export const getShiftMinutes = ([startMinuteA, startMinuteB]) =>
  startMinuteA === null || startMinuteB === null
    ? null
    : startMinuteB - startMinuteA;
