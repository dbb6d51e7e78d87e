import { getTotalMs, groupSlicesByActivity } from '../dayTotals';
import { MINUTE_MS } from '../durations';
import {
  filterSlicesByActivity,
  getDelta,
  getFirstStartMinute,
  getMeasure,
  getShiftMinutes,
  measureSlices,
} from './measures';

export const MIN_CHANGE_MINUTES = 10;
const MAX_DIFFERENCE_COUNT = 3;

/**
 * @typedef {object} DayDifference
 * @property {Activity} activity
 * @property {Measure} measure The unit of `totals` and `delta`.
 * @property {number[]} totals Of day A and of day B.
 * @property {number} delta Day B minus day A.
 * @property {number | null} shiftMinutes Of the first start. Negative is earlier.
 * @property {number[]} minuteCounts Active minutes of each day, for ranking.
 */

/** @returns {DayDifference} */
const getDifference = (activity, slicesBySide) => {
  const measure = getMeasure(activity, slicesBySide.flat());
  const totals = slicesBySide.map(slices => measureSlices(slices, measure));

  return {
    activity,
    measure,
    totals,
    delta: getDelta(totals, measure),
    shiftMinutes: getShiftMinutes(slicesBySide.map(getFirstStartMinute)),
    minuteCounts: slicesBySide.map(slices =>
      Math.floor(getTotalMs(slices) / MINUTE_MS),
    ),
  };
};

const getAbsoluteDeltaMinutes = ({ minuteCounts: [minutesA, minutesB] }) =>
  Math.abs(minutesB - minutesA);

const getAbsoluteShiftMinutes = ({ shiftMinutes }) =>
  Math.abs(shiftMinutes ?? 0);

const getRelativeChange = difference => {
  const deltaMinutes = getAbsoluteDeltaMinutes(difference);
  const [minutesA] = difference.minuteCounts;
  return deltaMinutes < MIN_CHANGE_MINUTES
    ? 0
    : deltaMinutes / Math.max(1, minutesA);
};

/** MIN_CHANGE_MINUTES does not apply to a count, so any change of one passes. */
const isSignificant = difference =>
  getAbsoluteDeltaMinutes(difference) >= MIN_CHANGE_MINUTES ||
  getAbsoluteShiftMinutes(difference) >= MIN_CHANGE_MINUTES ||
  (difference.measure === 'count' && difference.delta !== 0);

const compareRanks = (a, b) =>
  getRelativeChange(b) - getRelativeChange(a) ||
  getAbsoluteDeltaMinutes(b) - getAbsoluteDeltaMinutes(a) ||
  getAbsoluteShiftMinutes(b) - getAbsoluteShiftMinutes(a) ||
  a.activity.name.localeCompare(b.activity.name);

/** @returns {DayDifference[]} The largest differences of a DayPair, in order. */
export const listTopDifferences = ({ slicesBySide }, catalog) =>
  Array.from(groupSlicesByActivity(slicesBySide.flat()).keys())
    .map(activityId => catalog.activitiesById[activityId])
    .map(activity =>
      getDifference(
        activity,
        slicesBySide.map(slices => filterSlicesByActivity(slices, activity)),
      ),
    )
    .filter(isSignificant)
    .sort(compareRanks)
    .slice(0, MAX_DIFFERENCE_COUNT);
