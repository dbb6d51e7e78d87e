import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import { addDays } from '../../../domain/localTime';
import { RANGE_DAY_COUNTS } from '../../../domain/metrics/chartRanges';
import {
  END_POSITION,
  getCursorIndex,
  useChartCursor,
} from '../chart/ChartCursorContext';
import CursorTimeLabel from '../chart/CursorTimeLabel';

/** Takes the result of `useChartRange`. */
const RangeControls = ({
  rangeName,
  range,
  isLatest,
  selectRange,
  shiftRange,
}) => {
  const { t } = useTranslation();
  const { timeAxis, lastIndex, sharedPosition, moveCursor } = useChartCursor();

  // "Day" opens the day under the cursor. Other ranges keep their last day.
  const handleRangeChange = nextRangeName => {
    if (nextRangeName === rangeName) {
      return;
    }
    const cursorIndex = getCursorIndex(
      sharedPosition.get(),
      timeAxis.bucketCount,
      lastIndex,
    );
    selectRange(
      nextRangeName,
      nextRangeName === 'day'
        ? addDays(range.fromDate, cursorIndex)
        : range.toDate,
    );
    moveCursor(END_POSITION);
  };

  return (
    <View className="px-4 pt-1">
      <SegmentedControl
        label={t('insights.rangeLabel')}
        options={Object.keys(RANGE_DAY_COUNTS).map(value => ({
          value,
          title: t(`insights.ranges.${value}`),
        }))}
        value={rangeName}
        onChange={handleRangeChange}
      />
      <View className="mt-0.5 flex-row items-center justify-between">
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t(`insights.previous.${rangeName}`)}
          onPress={() => shiftRange(-1)}
        />
        <CursorTimeLabel />
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t(`insights.next.${rangeName}`)}
          disabled={isLatest}
          onPress={() => shiftRange(1)}
        />
      </View>
    </View>
  );
};

export default memo(RangeControls);
