import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import ReorderButtons from '../../../components/ReorderButtons';
import { moveChart } from '../../../domain/metrics/chartPrefs';
import { useUpdateChartPrefs } from '../hooks/useUpdateChartPrefs';
import { useVisibleMetrics } from '../hooks/useVisibleMetrics';
import { getMetricTitle, getSourceTitle } from '../metricTitles';
import CardList from './CardList';
import NoChartsState from './NoChartsState';

const ChartOrderList = ({ catalog, onChoose }) => {
  const metrics = useVisibleMetrics(catalog);
  const updateChartPrefs = useUpdateChartPrefs();

  const handleMove = (fromIndex, toIndex) =>
    updateChartPrefs(chartPrefs =>
      moveChart(chartPrefs, metrics[fromIndex].id, metrics[toIndex].id),
    );

  const renderRow = (metric, index) => {
    const title = getMetricTitle(metric);
    return (
      <ListCard>
        <ListRow
          icon={metric.icon}
          color={metric.color}
          title={title}
          subtitle={getSourceTitle(metric)}
          trailing={
            <ReorderButtons
              name={title}
              index={index}
              itemCount={metrics.length}
              onMove={handleMove}
            />
          }
        />
      </ListCard>
    );
  };

  return (
    <CardList
      data={metrics}
      renderCard={renderRow}
      ListEmptyComponent={<NoChartsState onChoose={onChoose} />}
    />
  );
};

export default ChartOrderList;
