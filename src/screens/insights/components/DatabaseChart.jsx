import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import SeriesCard from './SeriesCard';

/** A log, focus, calendar or custom chart. */
const DatabaseChart = ({ metric, series }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (metric.source === 'calendar') {
    return (
      <SeriesCard
        metric={metric}
        series={series}
        sourceName={t('insights.sources.calendar')}
        emptyState={{
          message: t('insights.emptyCalendar'),
          action: {
            title: t('insights.chooseCalendars'),
            onPress: () => navigation.navigate('CalendarSettings'),
          },
        }}
      />
    );
  }
  if (metric.source === 'custom') {
    const sourceName =
      metric.kind === 'group' ? t('insights.wholeGroup') : metric.group.name;
    return (
      <SeriesCard metric={metric} series={series} sourceName={sourceName} />
    );
  }
  return <SeriesCard metric={metric} series={series} />;
};

export default memo(DatabaseChart);
