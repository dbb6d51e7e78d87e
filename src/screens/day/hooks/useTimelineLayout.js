import { useMemo } from 'react';
import { MIN_TOUCH_TARGET } from '../../../constants/layout';
import { isMomentSlice } from '../../../domain/dayTotals';
import { createTimelineLayout } from '../../../domain/timelineLayout';
import {
  COLUMN_GAP,
  FOCUS_COLUMN_WIDTH,
  HOUR_COLUMN_WIDTH,
  TIMELINE_PADDING,
} from '../timelineDimensions';

const MIN_LANE_WIDTH = 50;
const NAMED_MARKER_WIDTH = 86;
const MIN_LANE_WIDTH_BESIDE_NAMES = 84;

/**
 * Returns the TimelineLayout with the frames of its columns. Moment markers
 * show their names only where that leaves the lanes enough width.
 */
export const useTimelineLayout = (dayModel, cardWidth) =>
  useMemo(() => {
    const { slices, focusSlices } = dayModel;
    const laneAreaLeft =
      HOUR_COLUMN_WIDTH +
      (focusSlices.length > 0 ? FOCUS_COLUMN_WIDTH + COLUMN_GAP : 0);
    const getLaneAreaWidth = markerWidth =>
      cardWidth -
      2 * TIMELINE_PADDING -
      laneAreaLeft -
      (slices.some(isMomentSlice) ? markerWidth : 0);

    const layout = createTimelineLayout({
      ...dayModel,
      maxLaneCount: Math.max(
        1,
        Math.floor(getLaneAreaWidth(MIN_TOUCH_TARGET) / MIN_LANE_WIDTH),
      ),
    });
    const hasNamedMarkers = layout.blocks.every(
      ({ laneCount }) =>
        getLaneAreaWidth(NAMED_MARKER_WIDTH) / laneCount >=
        MIN_LANE_WIDTH_BESIDE_NAMES,
    );
    const markerWidth = hasNamedMarkers ? NAMED_MARKER_WIDTH : MIN_TOUCH_TARGET;

    return {
      ...layout,
      laneAreaLeft,
      laneAreaWidth: getLaneAreaWidth(markerWidth),
      markerWidth,
      hasNamedMarkers,
    };
  }, [dayModel, cardWidth]);
