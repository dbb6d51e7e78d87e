import { memo } from 'react';
import { SLEEP_METRIC_IDS } from '../../../domain/metrics/sleepSeries';
import { usePermission } from '../../../hooks/usePermission';
import i18n from '../../../localization/i18n';
import { healthSeriesEndpoint } from '../../../store/insightsApi';
import ChartMessageCard from '../chart/ChartMessageCard';
import { useExternalChartQuery } from '../hooks/useExternalChartQuery';
import ChartErrorCard from './ChartErrorCard';
import SeriesCard from './SeriesCard';

// iOS reports 'unknown' after its prompt, and answers a denied read with no data.
const READABLE_STATUSES = ['granted', 'unknown'];

const HealthChart = ({ metric, range }) => {
  const permission = usePermission('healthSource');
  const isReadable = READABLE_STATUSES.includes(permission.status);
  const dataType = SLEEP_METRIC_IDS.includes(metric.id) ? 'sleep' : metric.id;
  const query = useExternalChartQuery(
    healthSeriesEndpoint,
    { ...range, dataType },
    { isEnabled: isReadable },
  );
  const status = query.rangeData === 'denied' ? 'denied' : permission.status;
  const failedQuery = [permission.query, query].find(({ isError }) => isError);
  const cardProps = { metric, sourceName: i18n.t('insights.sources.health') };

  const getAccessMessage = () => ({
    title: i18n.t(`insights.health.${status}.title`),
    message: i18n.t(`insights.health.${status}.message`),
    action: status !== 'unavailable' && {
      title: i18n.t(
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
