import { skipToken } from '@reduxjs/toolkit/query/react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SLEEP_METRIC_IDS } from '../../../domain/metrics/sleepSeries';
import { usePermission } from '../../../hooks/usePermission';
import { useGetHealthSeriesQuery } from '../../../store/insightsApi';
import ChartMessageCard from '../chart/ChartMessageCard';
import { useChartQuery } from '../hooks/useChartQuery';
import ChartErrorCard from './ChartErrorCard';
import SeriesCard from './SeriesCard';

// iOS reports 'unknown' after its prompt, and answers a denied read with no data.
const READABLE_STATUSES = ['granted', 'unknown'];

const HealthChart = ({ metric, range }) => {
  const { t } = useTranslation();
  const permission = usePermission('healthSource');
  const isReadable = READABLE_STATUSES.includes(permission.status);
  const dataType = SLEEP_METRIC_IDS.includes(metric.id) ? 'sleep' : metric.id;
  const query = useChartQuery(
    useGetHealthSeriesQuery,
    isReadable ? { ...range, dataType } : skipToken,
  );
  const status = query.rangeData === 'denied' ? 'denied' : permission.status;
  const failedQuery = [permission.query, query].find(({ isError }) => isError);
  const cardProps = { metric, sourceName: t('insights.sources.health') };

  const getAccessMessage = () => ({
    title: t(`insights.health.${status}.title`),
    message: t(`insights.health.${status}.message`),
    action: status !== 'unavailable' && {
      title: t(
        status === 'undetermined'
          ? 'insights.health.allow'
          : 'common.openSettings',
      ),
      onPress: permission.requestAccess,
    },
  });

  if (failedQuery) {
    return <ChartErrorCard {...cardProps} onRetry={failedQuery.refetch} />;
  }
  if (status !== undefined && !READABLE_STATUSES.includes(status)) {
    return <ChartMessageCard {...cardProps} {...getAccessMessage()} />;
  }
  return (
    <SeriesCard
      {...cardProps}
      series={query.rangeData?.[metric.id]}
      emptyState={status === 'unknown' && getAccessMessage()}
    />
  );
};

export default memo(HealthChart);
