import { group, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { HOUR_MS } from './durations';

const HOUR_HEIGHT = 58;
const COMPACT_HOUR_HEIGHT = 24;

export const BLOCK_SPACING = 3;

/** Leaves room for a marker that is centred on either end of the axis. */
export const AXIS_PADDING = MIN_TOUCH_TARGET / 2;

/**
 * Returns a function from an instant of `day` to its vertical offset.
 *
 * The scale is piecewise linear. It expands until each of `touchableIntervals`
 * is as tall as a touch target, so that a short entry never covers the next one.
 * It is compact before the first and after the last event of the day.
 *
 * @param {LocalDay} day
 * @param {Interval[]} touchableIntervals
 * @param {number[]} eventTimes The instants of all other events.
 */
export const createTimelineScale = (day, touchableIntervals, eventTimes) => {
  const intervalsByEnd = group(touchableIntervals, ({ endAt }) => endAt);
  const bounds = [day, ...touchableIntervals].flatMap(({ startAt, endAt }) => [
    startAt,
    endAt,
  ]);
  const breakpoints = sort(new Set([...bounds, ...eventTimes]));
  const offsets = new Map([[day.startAt, AXIS_PADDING]]);

  for (let index = 1; index < breakpoints.length; index += 1) {
    const startAt = breakpoints[index - 1];
    const endAt = breakpoints[index];
    const isCompact = startAt === day.startAt || endAt === day.endAt;
    const hourHeight = isCompact ? COMPACT_HOUR_HEIGHT : HOUR_HEIGHT;
    const linearOffset =
      offsets.get(startAt) + ((endAt - startAt) / HOUR_MS) * hourHeight;
    const minOffsets = (intervalsByEnd.get(endAt) ?? []).map(
      interval =>
        offsets.get(interval.startAt) + MIN_TOUCH_TARGET + BLOCK_SPACING,
    );
    offsets.set(endAt, Math.max(Math.round(linearOffset), ...minOffsets));
  }

  return scaleLinear(breakpoints, [...offsets.values()]);
};
