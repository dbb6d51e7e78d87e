import { sum } from 'd3-array';
import {
  getTotalMs,
  groupSlicesByGroup,
  isMomentSlice,
  listMinuteRanges,
  summarizeSlices,
} from './dayTotals';

/** Returns the groups that have any of `slices`, in display order. */
const listGroupSlices = (slices, catalog) => {
  const slicesByGroupId = groupSlicesByGroup(slices, catalog);
  return catalog.groups
    .filter(group => slicesByGroupId.has(group.id))
    .map(group => ({ group, slices: slicesByGroupId.get(group.id) }));
};

const listGroupTotals = (slices, catalog) =>
  listGroupSlices(slices, catalog)
    .map(item => ({ group: item.group, totalMs: getTotalMs(item.slices) }))
    .filter(({ totalMs }) => totalMs > 0);

/**
 * Returns a stacked bar for each of `days`, and their `groups` by descending
 * total. A bar's `totalMs` is a union, and the `share`s of its segments sum to 1.
 */
export const createStackedBars = (days, catalog) => {
  const groups = listGroupTotals(
    days.flatMap(day => day.slices),
    catalog,
  )
    .sort((a, b) => b.totalMs - a.totalMs)
    .map(({ group }) => group);

  const bars = days.map(({ date, slices }) => {
    const groupTotals = listGroupTotals(slices, catalog);
    const sumMs = sum(groupTotals, ({ totalMs }) => totalMs);
    const segments = groupTotals
      .map(({ group, totalMs }) => ({ group, share: totalMs / sumMs }))
      .sort((a, b) => groups.indexOf(a.group) - groups.indexOf(b.group));
    return { date, ...summarizeSlices(slices), segments };
  });

  return { groups, bars };
};

/**
 * Returns, by group, the wall-clock ranges on a day's 24-hour ring. Moments are
 * empty ranges, and appear only on a day without logged time.
 */
export const listRingRanges = (slices, catalog) => {
  const timedSlices = slices.filter(slice => slice.intervals.length > 0);
  const visibleSlices =
    timedSlices.length > 0 ? timedSlices : slices.filter(isMomentSlice);

  return listGroupSlices(visibleSlices, catalog).map(item => ({
    group: item.group,
    ranges: listMinuteRanges(item.slices),
  }));
};
