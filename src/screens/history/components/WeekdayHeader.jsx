import { range } from 'd3-array';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';
import { DAYS_PER_WEEK } from '../../../domain/calendarMonths';
import { addDays } from '../../../domain/localTime';

const REFERENCE_SUNDAY = '2023-01-01';

const WeekdayHeader = ({ firstDay }) => {
  const { formatDate } = useFormatters();

  return (
    <View aria-hidden className="flex-row pb-1">
      {range(firstDay, firstDay + DAYS_PER_WEEK).map(dayIndex => (
        <AppText
          key={dayIndex}
          variant="caption"
          tone="muted"
          className="flex-1 text-center"
        >
          {formatDate(addDays(REFERENCE_SUNDAY, dayIndex), 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
};

export default WeekdayHeader;
