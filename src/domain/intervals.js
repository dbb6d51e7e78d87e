/**
 * @typedef {object} Interval Half-open, in Unix milliseconds.
 * @property {number} startAt
 * @property {number} endAt
 */

export const hasEqualBounds = (a, b) =>
  a.startAt === b.startAt && a.endAt === b.endAt;

/** Returns the non-empty parts of `intervals` between `startAt` and `endAt`. */
export const clipIntervals = (intervals, startAt, endAt) => {
  const clipped = [];
  for (const interval of intervals) {
    const clippedStartAt = Math.max(interval.startAt, startAt);
    const clippedEndAt = Math.min(interval.endAt, endAt);
    if (clippedStartAt < clippedEndAt) {
      clipped.push({ startAt: clippedStartAt, endAt: clippedEndAt });
    }
  }
  return clipped;
};

/** Returns the union of `intervals` as sorted, disjoint intervals. */
export const mergeIntervals = intervals => {
  const sorted = [...intervals].sort((a, b) => a.startAt - b.startAt);
  const merged = [];
  for (const { startAt, endAt } of sorted) {
    const last = merged.at(-1);
    if (last && startAt <= last.endAt) {
      last.endAt = Math.max(last.endAt, endAt);
    } else {
      merged.push({ startAt, endAt });
    }
  }
  return merged;
};

/** Returns the parts between `startAt` and `endAt` that `intervals` leave out. */
export const invertIntervals = (intervals, startAt, endAt) => {
  const gaps = [];
  let gapStartAt = startAt;
  for (const interval of mergeIntervals(intervals)) {
    gaps.push({ startAt: gapStartAt, endAt: interval.startAt });
    gapStartAt = interval.endAt;
  }
  gaps.push({ startAt: gapStartAt, endAt });
  return clipIntervals(gaps, startAt, endAt);
};

export const sumDurations = intervals =>
  intervals.reduce((sum, { startAt, endAt }) => sum + endAt - startAt, 0);

export const getUnionMs = intervals => sumDurations(mergeIntervals(intervals));
