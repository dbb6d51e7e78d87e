import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { compareDays } from '../../../domain/comparison/dayComparison';
import { createSeriesList } from '../createSeriesList';
import ActivityHeading from './ActivityHeading';
import CumulativeChart from './CumulativeChart';
import DateSide from './DateSide';

const DayComparisonCard = ({
  dayPair,
  dates,
  activity,
  catalog,
  onActivityChange,
  onDatesChange,
}) => {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const { formatRelativeDay } = useFormatters();
  const [dateA, dateB] = dates;
  const comparison = compareDays(dayPair, activity);
  const [seriesA, seriesB] = createSeriesList(comparison, {
    titles: dates.map(date => formatRelativeDay(date, 'short')),
    groupColor: catalog.groupsById[activity.groupId].color,
    getAccent,
  });

  return (
    <Card className="gap-3">
      <ActivityHeading
        activity={activity}
        catalog={catalog}
        onChange={onActivityChange}
      />
      <View className="flex-row gap-2">
        <DateSide
          sideName={t('compare.days.first')}
          series={seriesA}
          date={dateA}
          onChange={date => onDatesChange([date, dateB])}
        />
        <DateSide
          sideName={t('compare.days.second')}
          series={seriesB}
          date={dateB}
          onChange={date => onDatesChange([dateA, date])}
        />
      </View>
      <CumulativeChart
        seriesList={[seriesA, seriesB]}
        measure={comparison.measure}
        cutoffMinute={dayPair.cutoffMinute}
      />
    </Card>
  );
};

export default DayComparisonCard;
