import { min, sort } from 'd3-array';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { isMomentSlice } from './dayTotals';
import { clipIntervals } from './intervals';
import {
  findGaps,
  getSliceSpan,
  listHourTicks,
  projectInterval,
} from './timelineIntervals';
import { assignLanes } from './timelineLanes';
import {
  AXIS_PADDING,
  BLOCK_SPACING,
  createTimelineScale,
} from './timelineScale';
import { getActiveEnd } from './timers';

const MIN_SEGMENT_HEIGHT = 2;
const NOW_VIEWPORT_RATIO = 0.75;
const FIRST_ENTRY_VIEWPORT_RATIO = 0.2;

/**
 * @typedef {{ top: number, height: number }} Frame
 *
 * @typedef {object} TimelineLayout
 * @property {number} height
 * @property {number | null} nowTop Null unless the day contains `now`.
 * @property {Array<{ minuteOfDay: number, top: number }>} ticks
 * @property {Frame[]} blocks Results of `assignLanes` with `segments`, which are
 *   frames relative to the block with `isPlanned`. A pause has no segment.
 * @property {Array<Frame & Interval>} gaps
 * @property {Array<Frame & { slices: DaySlice[] }>} markers Moments.
 * @property {Array<Frame & { slice: DaySlice }>} focusBars
 */

const getFrame = (getOffset, { startAt, endAt }) => ({
  top: getOffset(startAt) + BLOCK_SPACING / 2,
  height: Math.max(
    getOffset(endAt) - getOffset(startAt) - BLOCK_SPACING,
    MIN_SEGMENT_HEIGHT,
  ),
});

const listSegments = ({ day, now, getOffset }, slice, blockTop) => {
  const { record } = slice;
  const plannedIntervals = clipIntervals(
    [{ startAt: record.startAt, endAt: getActiveEnd(record, now) }],
    Math.max(now, slice.day.startAt),
    slice.day.endAt,
  );

  return [...slice.intervals, ...plannedIntervals].map(interval => {
    const frame = getFrame(getOffset, projectInterval(day, slice, interval));
    return {
      top: frame.top - blockTop,
      height: frame.height,
      isPlanned: interval.startAt >= now,
    };
  });
};

const createBlock = (axis, span) => {
  const frame = getFrame(axis.getOffset, span);
  const segments = span.slices.flatMap(slice =>
    listSegments(axis, slice, frame.top),
  );
  return { ...span, ...frame, segments };
};

/** Moments whose touch targets would overlap share the marker of the first. */
const clusterMoments = (getOffset, momentSpans) => {
  const markers = [];
  for (const { startAt, slices } of sort(momentSpans, span => span.startAt)) {
    const top = getOffset(startAt) - MIN_TOUCH_TARGET / 2;
    const marker = markers.at(-1);
    if (marker && top < marker.top + marker.height) {
      marker.slices.push(...slices);
    } else {
      markers.push({ top, height: MIN_TOUCH_TARGET, slices: [...slices] });
    }
  }
  return markers;
};

/**
 * Positions the entry `slices` and the `focusSlices` on the axis of `day`.
 *
 * @returns {TimelineLayout}
 */
export const createTimelineLayout = ({
  day,
  slices,
  focusSlices,
  now,
  maxLaneCount,
}) => {
  const createSpan = slice => ({
    ...getSliceSpan(day, slice, now),
    slices: [slice],
  });
  const timedSpans = slices
    .filter(slice => !isMomentSlice(slice))
    .map(createSpan);
  const momentSpans = slices.filter(isMomentSlice).map(createSpan);
  const focusIntervals = focusSlices.flatMap(slice =>
    slice.intervals.map(interval => ({
      ...projectInterval(day, slice, interval),
      slice,
    })),
  );
  const gaps = findGaps(day, timedSpans, now);
  const containsNow = day.startAt <= now && now < day.endAt;

  const getOffset = createTimelineScale(
    day,
    [...timedSpans, ...gaps],
    [
      ...momentSpans.map(span => span.startAt),
      ...focusIntervals.flatMap(({ startAt, endAt }) => [startAt, endAt]),
      ...(containsNow ? [now] : []),
    ],
  );
  const addFrame = interval => ({
    ...interval,
    ...getFrame(getOffset, interval),
  });

  return {
    height: getOffset(day.endAt) + AXIS_PADDING,
    nowTop: containsNow ? getOffset(now) : null,
    ticks: listHourTicks(day).map(({ at, minuteOfDay }) => ({
      minuteOfDay,
      top: getOffset(at),
    })),
    blocks: assignLanes(timedSpans, maxLaneCount).map(span =>
      createBlock({ day, now, getOffset }, span),
    ),
    gaps: gaps.map(addFrame),
    markers: clusterMoments(getOffset, momentSpans),
    focusBars: focusIntervals.map(addFrame),
  };
};

/**
 * Returns the scroll offset that shows the hours before now or, on another day,
 * the first entry that starts on it.
 */
export const getInitialScrollOffset = (layout, viewportHeight) => {
  if (layout.nowTop !== null) {
    return Math.max(0, layout.nowTop - viewportHeight * NOW_VIEWPORT_RATIO);
  }
  const startingItems = [...layout.blocks, ...layout.markers].filter(
    ({ slices: [slice] }) => slice.record.startAt >= slice.day.startAt,
  );
  const firstTop = min(startingItems, item => item.top) ?? 0;
  return Math.max(0, firstTop - viewportHeight * FIRST_ENTRY_VIEWPORT_RATIO);
};
