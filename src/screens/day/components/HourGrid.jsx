import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { AXIS_LINE_HEIGHT } from '../../../constants/layout';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { MINUTES_PER_HOUR } from '../../../domain/durations';
import { HOUR_COLUMN_WIDTH, HOUR_ROW_HEIGHT } from '../timelineDimensions';

const LINE_WIDTH = 1;

const HourLine = memo(({ minuteOfDay, top }) => {
  const { uses24HourClock } = useDevice();
  const { formatHour, formatMinuteOfDay } = useFormatters();
  const { colors } = useTheme();

  return (
    <>
      <AppText
        variant="axis"
        tone="muted"
        style={{ position: 'absolute', top: top - AXIS_LINE_HEIGHT / 2 }}
      >
        {uses24HourClock
          ? formatMinuteOfDay(minuteOfDay)
          : formatHour(minuteOfDay / MINUTES_PER_HOUR)}
      </AppText>
      <View
        style={{
          position: 'absolute',
          top: top - LINE_WIDTH / 2,
          left: HOUR_COLUMN_WIDTH,
          right: 0,
          height: LINE_WIDTH,
          backgroundColor: colors.outline,
        }}
      />
    </>
  );
});

const HourGrid = ({ ticks, nowTop }) => {
  const isClearOfNowLine = ({ top }) =>
    nowTop === null || Math.abs(top - nowTop) >= HOUR_ROW_HEIGHT;

  return (
    <View aria-hidden className="absolute inset-0">
      {ticks.filter(isClearOfNowLine).map(({ minuteOfDay, top }) => (
        <HourLine key={top} minuteOfDay={minuteOfDay} top={top} />
      ))}
    </View>
  );
};

export default HourGrid;
