import { maxIndex } from 'd3-array';
import { curveMonotoneX } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DayAxis from '../../../components/DayAxis';
import { useFormatters } from '../../../context/DeviceContext';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../domain/durations';
import { getValueDomain } from '../../insights/chart/chartGeometry';
import OverlayPlot from '../components/OverlayPlot';
import { formatAmount } from '../formatAmount';

/** A value is at the centre of its hour. The first and last extend to midnight. */
const getHourlyPoints = ({ hourlyValues }) => [
  { minute: 0, value: hourlyValues[0] },
  ...hourlyValues.map((value, hour) => ({
    minute: (hour + 0.5) * MINUTES_PER_HOUR,
    value,
  })),
  { minute: MINUTES_PER_DAY, value: hourlyValues.at(-1) },
];

const HourlyChart = ({ seriesList, measure }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const chartTitle = t(`compare.activities.chartTitle.${measure}`);
  const hasValues = seriesList.some(series => series.total > 0);
  const [, maximumValue] = getValueDomain({
    series: seriesList.flatMap(series => series.hourlyValues),
    chartType: 'bar',
    displayUnit: { name: measure, fractionDigits: 0 },
  });

  const describePeak = ({ title, total, hourlyValues }) => {
    if (total === 0) {
      return t('compare.emptySeries', { title });
    }
    const peakHour = maxIndex(hourlyValues);
    return t('compare.activities.peak', {
      title,
      time: formatMinuteOfDay(peakHour * MINUTES_PER_HOUR),
      amount: formatAmount(hourlyValues[peakHour], measure),
    });
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('compare.activities.chartLabel', {
        chartTitle,
        peaks: seriesList.map(describePeak).join(' '),
      })}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-2">
        <AppText variant="axis" tone="muted">
          {chartTitle}
        </AppText>
        {hasValues && (
          <AppText variant="axis" tone="muted">
            {formatAmount(maximumValue, measure)}
          </AppText>
        )}
      </View>
      <View className="border-t border-outline">
        <OverlayPlot
          isFilled
          seriesList={seriesList}
          getPoints={getHourlyPoints}
          maximumValue={maximumValue}
          curve={curveMonotoneX}
        />
      </View>
      <DayAxis />
    </View>
  );
};

export default HourlyChart;
