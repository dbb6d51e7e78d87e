import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Skeleton from '../../../components/Skeleton';
import { hasValues } from '../../../domain/metrics/aggregateValues';
import ChartCard from '../chart/ChartCard';
import ChartFrame from '../chart/ChartFrame';
import ChartMessageCard from '../chart/ChartMessageCard';

const SKELETON_HEIGHTS = [84];

/**
 * Shows a chart, its skeleton while `series` is undefined, or a message if
 * `series` has no value. `emptyState` holds props of ChartMessageCard.
 */
const SeriesCard = ({ metric, series, sourceName, emptyState, children }) => {
  const { t } = useTranslation();

  if (series === undefined) {
    return (
      <ChartFrame metric={metric} caption={sourceName ?? t('common.loading')}>
        <View className="mb-1 mt-2">
          <Skeleton heights={SKELETON_HEIGHTS} />
        </View>
        {children}
      </ChartFrame>
    );
  }
  if (!hasValues(series)) {
    return (
      <ChartMessageCard
        metric={metric}
        sourceName={sourceName}
        title={t('insights.emptyRange')}
        {...emptyState}
      />
    );
  }
  return (
    <ChartCard metric={metric} series={series} sourceName={sourceName}>
      {children}
    </ChartCard>
  );
};

export default SeriesCard;
