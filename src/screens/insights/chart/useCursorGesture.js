import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { getCursorIndex, useChartCursor } from './ChartCursorContext';

// The first threshold that a drag crosses decides between cursor and scrolling.
const HORIZONTAL_THRESHOLDS = [-6, 6];
const VERTICAL_THRESHOLDS = [-10, 10];

/** Returns the gesture that moves the shared cursor on a tap or a horizontal drag. */
export const useCursorGesture = chartId => {
  const {
    timeAxis,
    lastIndex,
    plotWidth,
    sharedPosition,
    reportDrag,
    reportRelease,
  } = useChartCursor();
  const { bucketCount } = timeAxis;

  return useMemo(() => {
    const handleMove = ({ x }) => {
      'worklet';
      const index = getCursorIndex(x / plotWidth, bucketCount, lastIndex);
      const position = (index + 0.5) / bucketCount;
      if (position !== sharedPosition.get()) {
        sharedPosition.set(position);
        scheduleOnRN(reportDrag, position);
      }
    };

    const handleEnd = () => {
      'worklet';
      scheduleOnRN(reportRelease, sharedPosition.get());
    };

    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX(HORIZONTAL_THRESHOLDS)
        .failOffsetY(VERTICAL_THRESHOLDS)
        .onStart(handleMove)
        .onUpdate(handleMove)
        .onEnd(handleEnd)
        .withTestId(`chart-drag-${chartId}`),
      Gesture.Tap()
        .maxDistance(VERTICAL_THRESHOLDS[1])
        .onStart(handleMove)
        .onEnd(handleEnd),
    );
  }, [
    bucketCount,
    chartId,
    lastIndex,
    plotWidth,
    reportDrag,
    reportRelease,
    sharedPosition,
  ]);
};
