import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import MedicalDisclaimer from '../../../components/MedicalDisclaimer';
import { hasValues } from '../../../domain/metrics/aggregateValues';
import { useVisibleMetrics } from '../hooks/useVisibleMetrics';
import CardList from './CardList';
import DatabaseChart from './DatabaseChart';
import HealthChart from './HealthChart';
import NoChartsState from './NoChartsState';
import WeatherChart from './WeatherChart';

const EXTERNAL_CHARTS = { health: HealthChart, weather: WeatherChart };
const RECORD_SOURCES = ['logs', 'focus'];

// The list recycles a card only for a metric that renders the same component.
const getItemType = ({ source }) =>
  source in EXTERNAL_CHARTS ? source : 'database';

/** Takes the result of `readDatabaseSeries`. */
const ChartList = ({ catalog, range, seriesById }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const metrics = useVisibleMetrics(catalog);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const hasCharts = metrics.length > 0;
  const hasNoRecords =
    catalog.groups.length === 0 &&
    metrics.every(
      ({ id, source }) =>
        RECORD_SOURCES.includes(source) && !hasValues(seriesById[id]),
    );

  const openEditor = () => navigation.navigate('EditCharts');

  const renderChart = metric => {
    const ExternalChart = EXTERNAL_CHARTS[metric.source];
    return ExternalChart ? (
      <ExternalChart metric={metric} range={range} />
    ) : (
      <DatabaseChart metric={metric} series={seriesById[metric.id]} />
    );
  };

  const emptyState = hasCharts ? (
    <EmptyState
      icon={faChartLine}
      title={t('insights.noRecords.title')}
      message={t('insights.noRecords.message')}
    >
      <Button
        title={t('insights.noRecords.action')}
        onPress={() => navigation.navigate('TodayTab')}
      />
    </EmptyState>
  ) : (
    <NoChartsState onChoose={openEditor} />
  );

  return (
    <CardList
      ref={listRef}
      hasTabBar
      data={hasNoRecords ? [] : metrics}
      getItemType={getItemType}
      renderCard={renderChart}
      ListEmptyComponent={<View className="pb-3">{emptyState}</View>}
      ListFooterComponent={
        <View className="gap-3">
          {hasCharts && (
            <Button
              title={t('insights.addCharts')}
              icon={faPlus}
              variant="secondary"
              size="small"
              onPress={openEditor}
            />
          )}
          <MedicalDisclaimer />
        </View>
      }
    />
  );
};

export default memo(ChartList);
