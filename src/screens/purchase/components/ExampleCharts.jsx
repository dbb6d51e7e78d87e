import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { getChartRange } from '../../../domain/metrics/chartRanges';
import ChartCard from '../../insights/chart/ChartCard';
import { ChartCursorProvider } from '../../insights/chart/ChartCursorContext';
import CursorTimeLabel from '../../insights/chart/CursorTimeLabel';
import { EXAMPLE_SERIES } from '../exampleSeries';

const ExampleCharts = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { todayDate } = useDevice();

  return (
    <ChartCursorProvider range={getChartRange('month', todayDate)}>
      <View className="flex-row items-center gap-2 pl-1">
        <Icon icon={faHandPointer} size={14} color={colors.primary} />
        {/* A second line beside a longer date would move the charts during a drag. */}
        <AppText
          variant="caption"
          weight="semibold"
          tone="secondary"
          numberOfLines={1}
          className="flex-1"
        >
          {t('purchase.dragHint')}
        </AppText>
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
