import { max } from 'd3-array';
import { curveLinear, curveStepAfter } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DayAxis from '../../../components/DayAxis';
import { useFormatters } from '../../../context/DeviceContext';
import { MINUTES_PER_HOUR } from '../../../domain/durations';
import { getDayPercentage } from '../../../utils/getDayPercentage';
import OverlayPlot from '../components/OverlayPlot';
import { describeTimeline } from './dayTexts';
import SeriesTimeline from './SeriesTimeline';

const CURVES = { duration: curveLinear, count: curveStepAfter };
// After this cut-off, the excluded area is too narrow for its label.
const MAX_INLINE_LABEL_MINUTE = 15 * MINUTES_PER_HOUR;

/** The running totals of two days above their timelines, on one time axis. */
const CumulativeChart = ({ seriesList, measure, cutoffMinute }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const hasCutoff = cutoffMinute !== null;
  const maximumValue = max(seriesList, series => series.total);
  // An empty plot displays a message, which the excluded area would overlap.
  const hasExcludedArea = hasCutoff && maximumValue > 0;
  const isLabelInline =
    hasExcludedArea && cutoffMinute <= MAX_INLINE_LABEL_MINUTE;
  const cutoffText =
    hasCutoff &&
    t('compare.days.cutoff', { time: formatMinuteOfDay(cutoffMinute) });
  const sentences = [
    t('compare.days.chartLabel'),
    ...seriesList.map(series => describeTimeline(series, formatMinuteOfDay)),
    cutoffText,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={sentences.filter(Boolean).join(' ')}
      className="gap-1.5"
    >
      <View className="gap-1.5 pt-2.5">
        {hasExcludedArea && (
          <View
            className="absolute bottom-0 right-0 top-0 items-center justify-center rounded-lg bg-surfaceVariant pb-6"
            style={{ left: getDayPercentage(cutoffMinute) }}
          >
            {isLabelInline && (
              <AppText
                variant="axis"
                tone="muted"
                className="max-w-[92px] text-center"
              >
                {cutoffText}
              </AppText>
            )}
          </View>
        )}
        <OverlayPlot
          seriesList={seriesList}
          getPoints={series => series.cumulativePoints}
          maximumValue={maximumValue}
          curve={CURVES[measure]}
        />
        <View className="mt-1 gap-1">
          {seriesList.map((series, sideIndex) => (
            <SeriesTimeline key={sideIndex} series={series} />
          ))}
        </View>
      </View>
      <DayAxis />
      {hasCutoff && !isLabelInline && (
        <AppText variant="caption" tone="muted" className="text-center">
          {cutoffText}
        </AppText>
      )}
    </View>
  );
};

export default CumulativeChart;
