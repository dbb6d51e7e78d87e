import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { HOUR_MS } from '../../../domain/durations';
import i18n from '../../../localization/i18n';
import { formatDayLabel } from '../formatDayLabel';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 6;
const SEGMENT_RADIUS = 6;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 2;

const StackedDayBar = ({ bar, scaleMs, onPress }) => {
  const { getAccent } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const isToday = bar.date === useDevice().todayDate;
  const dayName = isToday
    ? i18n.t('time.today')
    : formatDate(bar.date, 'weekday');
  const height = Math.max(
    (bar.totalMs / scaleMs) * MAX_BAR_HEIGHT,
    bar.segments.length * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP),
    MIN_BAR_HEIGHT,
  );

  return (
    <Touchable
      label={formatDayLabel(dayName, bar)}
      className="min-h-[44px] flex-1 items-center justify-end"
      onPress={onPress}
    >
      <AppText variant="axis" tone="secondary" className="mb-1">
        {formatNumber(bar.totalMs / HOUR_MS, 1)}
      </AppText>
      <View
        className="w-7 flex-col-reverse"
        style={{ height, gap: SEGMENT_GAP }}
      >
        {bar.segments.map(({ group, share }) => (
          <View
            key={group.id}
            style={{
              height: share * height,
              flexShrink: 1,
              minHeight: MIN_SEGMENT_HEIGHT,
              borderRadius: SEGMENT_RADIUS,
              backgroundColor: getAccent(group.color).color,
            }}
          />
        ))}
        {bar.totalMs === 0 && (
          <View className="flex-1 rounded-full bg-outline" />
        )}
      </View>
      <AppText
        variant="axis"
        weight={isToday ? 'bold' : 'medium'}
        tone={isToday ? 'primary' : 'muted'}
        className="mt-2"
      >
        {dayName}
      </AppText>
    </Touchable>
  );
};

export default StackedDayBar;
