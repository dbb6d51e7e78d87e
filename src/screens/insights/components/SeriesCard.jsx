import { hasValues } from '../../../domain/metrics/aggregateValues';
import i18n from '../../../localization/i18n';
import ChartCard from '../chart/ChartCard';
import ChartMessageCard from '../chart/ChartMessageCard';

/**
 * Shows a ChartCard, or a message if `series` has loaded without a value.
 * `emptyState` holds props of ChartMessageCard.
 */
const SeriesCard = ({ metric, series, sourceName, emptyState, children }) => {
  if (series !== undefined && !hasValues(series)) {
    return (
      <ChartMessageCard
        metric={metric}
        sourceName={sourceName}
        title={i18n.t('insights.emptyRange')}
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
