import { max, min, sort } from 'd3-array';

const isOverlapping = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

/** Groups the intervals that overlap directly or through other intervals. */
const clusterIntervals = intervals => {
  const clusters = [];
  for (const interval of sort(intervals, ({ startAt }) => startAt)) {
    const { startAt, endAt } = interval;
    const cluster = clusters.at(-1);
    if (cluster && startAt < cluster.endAt) {
      cluster.endAt = Math.max(cluster.endAt, endAt);
      cluster.members.push(interval);
    } else {
      clusters.push({ startAt, endAt, members: [interval] });
    }
  }
  return clusters;
};

/** Assigns the longest spans first, so that the short ones overflow. */
const packLanes = spans => {
  const lanes = [];
  for (const span of sort(spans, ({ startAt, endAt }) => startAt - endAt)) {
    const freeLane = lanes.find(
      lane => !lane.some(other => isOverlapping(span, other)),
    );
    if (freeLane) {
      freeLane.push(span);
    } else {
      lanes.push([span]);
    }
  }
  return lanes;
};

const mergeSpans = spans => ({
  startAt: min(spans, span => span.startAt),
  endAt: max(spans, span => span.endAt),
  slices: spans.flatMap(span => span.slices),
});

const limitLanes = (lanes, maxLaneCount) => {
  if (lanes.length <= maxLaneCount) {
    return lanes;
  }
  const overflowLane = clusterIntervals(
    lanes.slice(maxLaneCount - 1).flat(),
  ).map(cluster => mergeSpans(cluster.members));
  return [...lanes.slice(0, maxLaneCount - 1), overflowLane];
};

/** Counts the span's own lane and the free lanes that follow it. */
const getLaneSpan = (span, laneIndex, lanes) => {
  const occupiedIndex = lanes.findIndex(
    (lane, index) =>
      index > laneIndex && lane.some(other => isOverlapping(span, other)),
  );
  return (occupiedIndex === -1 ? lanes.length : occupiedIndex) - laneIndex;
};

/**
 * Positions overlapping spans side by side, by adding `laneIndex`, `laneSpan`
 * and `laneCount`. Where more than `maxLaneCount` overlap, the last lane holds
 * one span with the slices of all that remain.
 *
 * @param {Array<Interval & { slices: DaySlice[] }>} spans
 */
export const assignLanes = (spans, maxLaneCount) =>
  clusterIntervals(spans).flatMap(cluster => {
    const lanes = limitLanes(packLanes(cluster.members), maxLaneCount);
    return lanes.flatMap((lane, laneIndex) =>
      lane.map(span => ({
        ...span,
        laneIndex,
        laneSpan: getLaneSpan(span, laneIndex, lanes),
        laneCount: lanes.length,
      })),
    );
  });
