import { createContext, useContext, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { createTimeAxis } from './createTimeAxis';
import { useCurrentHour } from '../hooks/useCurrentHour';

const ChartCursorContext = createContext(null);
const SelectedBucketContext = createContext(null);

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
 * The position is held twice. `sharedPosition` moves the drawn cursors on the UI
 * thread. React state follows it for the texts that show the selected values, in
 * a separate context, so that a drag re-renders only those texts.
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
  // All plots are equally wide, so a chart that mounts later is drawn at once.
  const [plotWidth, setPlotWidth] = useState(0);

  const timeAxis = useMemo(
    () => createTimeAxis({ fromDate, toDate }, formatters),
    [fromDate, toDate, formatters],
  );
  const { bucketCount } = timeAxis;
  const lastIndex = fromDate === todayDate ? currentHour : bucketCount - 1;

  const cursor = useMemo(
    () => ({
      timeAxis,
      lastIndex,
      plotWidth,
      setPlotWidth,
      sharedPosition,
      setPosition,
      moveCursor: nextPosition => {
        sharedPosition.set(nextPosition);
        setPosition(nextPosition);
      },
    }),
    [timeAxis, lastIndex, plotWidth, sharedPosition],
  );

  const index = getCursorIndex(position, bucketCount, lastIndex);
  const selectedBucket = useMemo(
    () => ({ index, label: timeAxis.formatBucket(index) }),
    [index, timeAxis],
  );

  return (
    <ChartCursorContext value={cursor}>
      <SelectedBucketContext value={selectedBucket}>
        {children}
      </SelectedBucketContext>
    </ChartCursorContext>
  );
};

/** The result does not change during a drag. */
export const useChartCursor = () => useContext(ChartCursorContext);

/** Returns `{ index, label }`, and re-renders the caller on each cursor step. */
export const useSelectedBucket = () => useContext(SelectedBucketContext);

export const useCursorIndex = () => useSelectedBucket().index;
