import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';
import RangeSelector from '../../insights/components/RangeSelector';
import { formatChartRange } from '../../insights/formatChartRange';

// Day counts and medians need more than one day, so there is no 'day' range.
const RANGE_NAMES = ['week', 'month', 'threeMonths'];

/** Changes `chartRange`, the result of `useChartRange`, and then calls `onChange`. */
const RangePicker = ({ chartRange, onChange }) => {
  const formatters = useFormatters();
  const { rangeName, range, isLatest } = chartRange;

  const handleSelect = nextRangeName => {
    chartRange.selectRange(nextRangeName, range.toDate);
    onChange();
  };

  const handleShift = direction => {
    chartRange.shiftRange(direction);
    onChange();
  };

  return (
    <RangeSelector
      rangeNames={RANGE_NAMES}
      rangeName={rangeName}
      isLatest={isLatest}
      className="-mb-2"
      onSelect={handleSelect}
      onShift={handleShift}
    >
      <AppText variant="label" className="flex-1 text-center">
        {formatChartRange(range, formatters)}
      </AppText>
    </RangeSelector>
  );
};

export default RangePicker;
