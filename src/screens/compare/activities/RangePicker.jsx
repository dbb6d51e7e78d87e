import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import { useFormatters } from '../../../context/DeviceContext';

// Day counts and medians need more than one day, so there is no 'day' range.
const RANGE_NAMES = ['week', 'month', 'threeMonths'];

/** Changes `chartRange`, the result of `useChartRange`, and then calls `onChange`. */
const RangePicker = ({ chartRange, onChange }) => {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatters();
  const { rangeName, range, isLatest } = chartRange;
  const start = formatDate(range.fromDate, 'short');
  const end = formatDay(range.toDate, 'short');

  const handleSelect = nextRangeName => {
    chartRange.selectRange(nextRangeName, range.toDate);
    onChange();
  };

  const handleShift = direction => {
    chartRange.shiftRange(direction);
    onChange();
  };

  return (
    <View className="-mb-2">
      <SegmentedControl
        label={t('insights.rangeLabel')}
        options={RANGE_NAMES.map(value => ({
          value,
          title: t(`insights.ranges.${value}`),
        }))}
        value={rangeName}
        onChange={handleSelect}
      />
      <View className="flex-row items-center">
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t(`insights.previous.${rangeName}`)}
          onPress={() => handleShift(-1)}
        />
        <AppText variant="label" className="flex-1 text-center">
          {t('insights.interval', { start, end })}
        </AppText>
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t(`insights.next.${rangeName}`)}
          disabled={isLatest}
          onPress={() => handleShift(1)}
        />
      </View>
    </View>
  );
};

export default RangePicker;
