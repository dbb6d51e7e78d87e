import { max, sum } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { HOUR_MS } from '../../../domain/durations';
import { createStackedBars } from '../../../domain/historySummaries';
import { useDaySlices } from '../../../hooks/useDaySlices';
import { formatDuration } from '../../../localization/formatDuration';
import { weekRowStyles } from '../weekRowStyles';
import GroupLegend from './GroupLegend';
import StackedDayBar from './StackedDayBar';

// Without a minimum, a week of a few minutes would fill the chart.
const MIN_SCALE_MS = HOUR_MS;

const WeekCard = ({ entryRange, onOpenDay }) => {
  const { t } = useTranslation();
  const { days } = useDaySlices(entryRange);
  const { groups, bars } = createStackedBars(days, entryRange.catalog);
  const totalMs = sum(bars, bar => bar.totalMs);
  const scaleMs = Math.max(
    MIN_SCALE_MS,
    max(bars, bar => bar.totalMs),
  );
  const isEmpty = totalMs === 0;

  return (
    <Card className="gap-3" style={weekRowStyles.card}>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant={isEmpty ? 'headline' : 'figure'}>
          {isEmpty ? t('history.emptyWeekTitle') : formatDuration(totalMs)}
        </AppText>
        <AppText variant="caption" tone="muted" className="shrink">
          {isEmpty
            ? t('history.emptyWeekMessage')
            : t('history.dailyAverage', {
                duration: formatDuration(totalMs / bars.length),
              })}
        </AppText>
      </View>
      <View className="flex-row" style={weekRowStyles.row}>
        {bars.map(bar => (
          <StackedDayBar
            key={bar.date}
            bar={bar}
            scaleMs={scaleMs}
            onPress={() => onOpenDay(bar.date)}
          />
        ))}
      </View>
      {!isEmpty && <GroupLegend groups={groups} />}
    </Card>
  );
};

export default memo(WeekCard);
