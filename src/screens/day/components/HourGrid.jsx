import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { MINUTES_PER_HOUR } from '../../../domain/durations';
import { HOUR_COLUMN_WIDTH, HOUR_ROW_HEIGHT } from '../timelineDimensions';

const HourGrid = ({ ticks, nowTop }) => {
  const { uses24HourClock } = useDevice();
  const { formatHour, formatMinuteOfDay } = useFormatters();
  const isClearOfNowLine = ({ top }) =>
    nowTop === null || Math.abs(top - nowTop) >= HOUR_ROW_HEIGHT;

  return ticks.filter(isClearOfNowLine).map(({ minuteOfDay, top }) => (
    <View
      key={top}
      aria-hidden
      className="absolute inset-x-0 flex-row items-center"
      style={{ top: top - HOUR_ROW_HEIGHT / 2, height: HOUR_ROW_HEIGHT }}
    >
      <AppText variant="axis" tone="muted" style={{ width: HOUR_COLUMN_WIDTH }}>
        {uses24HourClock
          ? formatMinuteOfDay(minuteOfDay)
          : formatHour(minuteOfDay / MINUTES_PER_HOUR)}
      </AppText>
      <View className="h-px flex-1 bg-outline" />
    </View>
  ));
};

export default HourGrid;
