import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../context/DeviceContext';
import { getChartRange } from '../../../domain/metrics/chartRanges';
import ChartCard from '../../insights/chart/ChartCard';
import { ChartCursorProvider } from '../../insights/chart/ChartCursorContext';
import CursorTimeLabel from '../../insights/chart/CursorTimeLabel';
import { EXAMPLE_SERIES } from '../exampleSeries';
import DragHint from './DragHint';

const ExampleCharts = () => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();

  return (
    <ChartCursorProvider range={getChartRange('month', todayDate)}>
      <View className="flex-row items-center justify-end gap-2 pl-1">
        <DragHint />
        <CursorTimeLabel />
      </View>
      {EXAMPLE_SERIES.map(({ metric, series }) => (
        <ChartCard
          key={metric.id}
          metric={metric}
          series={series}
          sourceName={t('purchase.example')}
        />
      ))}
    </ChartCursorProvider>
  );
};

export default ExampleCharts;
