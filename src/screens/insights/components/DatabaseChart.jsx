import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import i18n from '../../../localization/i18n';
import SeriesCard from './SeriesCard';

/** A log, focus, calendar or custom chart. */
const DatabaseChart = ({ metric, series }) => {
  const navigation = useNavigation();

  if (metric.source === 'calendar') {
    return (
      <SeriesCard
        metric={metric}
        series={series}
        sourceName={i18n.t('insights.sources.calendar')}
        emptyState={{
          message: i18n.t('insights.emptyCalendar'),
          action: {
            title: i18n.t('insights.chooseCalendars'),
            onPress: () => navigation.navigate('CalendarSettings'),
          },
        }}
      />
    );
  }
  if (metric.source === 'custom') {
    const sourceName =
      metric.kind === 'group'
        ? i18n.t('insights.wholeGroup')
        : metric.group.name;
    return (
      <SeriesCard metric={metric} series={series} sourceName={sourceName} />
    );
  }
  return <SeriesCard metric={metric} series={series} />;
};

export default memo(DatabaseChart);
