import {
  createContext,
  startTransition,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { createTimeAxis } from './createTimeAxis';
import { usePlotWidth } from './usePlotWidth';

const ChartCursorContext = createContext(null);
const CursorIndexContext = createContext(null);
const ReleasedIndexContext = createContext(null);

// A position is a fraction of the time axis, so it stays valid in another range.
export const END_POSITION = 1;

/** The cursor stops at `lastIndex`, the latest bucket that has started. */
export const getCursorIndex = (position, bucketCount, lastIndex) => {
  'worklet';
  return Math.max(0, Math.min(Math.floor(position * bucketCount), lastIndex));
};

/**
 * Links the charts in `children` to one cursor on the ChartRange `range`.
 *
 * `sharedPosition` moves the drawn cursors on the UI thread. `position` follows it
 * for the texts that show the selected values, and `releasedPosition` follows it
 * after a drag for screen readers. Each has its own context, so that a drag
 * re-renders only those texts.
 */
export const ChartCursorProvider = ({
  range: { fromDate, toDate },
  children,
}) => {
  const formatters = useFormatters();
  const { todayDate } = useDevice();
  const currentHour = useCurrentHour();
  const sharedPosition = useSharedValue(END_POSITION);
  const [position, setPosition] = useState(END_POSITION);
  const [releasedPosition, setReleasedPosition] = useState(END_POSITION);
  const { plotWidth, reportPlotWidth } = usePlotWidth();

  const timeAxis = useMemo(
    () => createTimeAxis({ fromDate, toDate }, formatters),
    [fromDate, toDate, formatters],
  );
  const { bucketCount } = timeAxis;
  const lastIndex = fromDate === todayDate ? currentHour : bucketCount - 1;

  const cursor = useMemo(() => {
    const reportRelease = nextPosition => {
      setPosition(nextPosition);
      setReleasedPosition(nextPosition);
    };

    return {
      timeAxis,
      lastIndex,
      plotWidth,
      reportPlotWidth,
      sharedPosition,
      // As a transition, the texts skip positions instead of lagging a drag.
      reportDrag: nextPosition =>
        startTransition(() => setPosition(nextPosition)),
      reportRelease,
      moveCursor: nextPosition => {
        sharedPosition.set(nextPosition);
        reportRelease(nextPosition);
      },
    };
  }, [timeAxis, lastIndex, plotWidth, reportPlotWidth, sharedPosition]);

  const index = getCursorIndex(position, bucketCount, lastIndex);
  const releasedIndex = getCursorIndex(
    releasedPosition,
    bucketCount,
    lastIndex,
  );

  return (
    <ChartCursorContext value={cursor}>
      <ReleasedIndexContext value={releasedIndex}>
        <CursorIndexContext value={index}>{children}</CursorIndexContext>
      </ReleasedIndexContext>
    </ChartCursorContext>
  );
};

/** The result does not change during a drag. */
export const useChartCursor = () => useContext(ChartCursorContext);

/** Re-renders the caller on each cursor step. */
export const useCursorIndex = () => useContext(CursorIndexContext);

/** Returns the cursor's index as of the end of the latest drag. */
export const useReleasedCursorIndex = () => useContext(ReleasedIndexContext);
