import { memo } from 'react';
import { addDays } from '../../../domain/localTime';
import { RANGE_DAY_COUNTS } from '../../../domain/metrics/chartRanges';
import {
  END_POSITION,
  getCursorIndex,
  useChartCursor,
} from '../chart/ChartCursorContext';
import CursorTimeLabel from '../chart/CursorTimeLabel';
import RangeSelector from './RangeSelector';

const RANGE_NAMES = Object.keys(RANGE_DAY_COUNTS);

/** Takes the result of `useChartRange`. */
const RangeControls = ({
  rangeName,
  range,
  isLatest,
  selectRange,
  shiftRange,
}) => {
  const { timeAxis, lastIndex, sharedPosition, moveCursor } = useChartCursor();

  // `timeAxis` is that of the plotted range, which follows `range` after a read.
  const getCursorDate = () => {
    const { isHourly, fromDate, bucketCount } = timeAxis;
    const cursorIndex = getCursorIndex(
      sharedPosition.get(),
      bucketCount,
      lastIndex,
    );
    return isHourly ? fromDate : addDays(fromDate, cursorIndex);
  };

  // "Day" opens the day under the cursor. Other ranges keep their last day.
  const handleRangeChange = nextRangeName => {
    if (nextRangeName === rangeName) {
      return;
    }
    selectRange(
      nextRangeName,
      nextRangeName === 'day' ? getCursorDate() : range.toDate,
    );
    moveCursor(END_POSITION);
  };

  return (
    <RangeSelector
      rangeNames={RANGE_NAMES}
      rangeName={rangeName}
      isLatest={isLatest}
      className="px-4 pt-1"
      onSelect={handleRangeChange}
      onShift={shiftRange}
    >
      <CursorTimeLabel />
    </RangeSelector>
  );
};

export default memo(RangeControls);
