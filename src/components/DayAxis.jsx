import { memo } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../context/DeviceContext';
import { TICK_HOURS } from '../domain/durations';
import AppText from './AppText';

/** The hour labels under a `DayBar` or another 24-hour chart. */
const DayAxis = () => {
  const { formatHour } = useFormatters();

  return (
    <View aria-hidden className="flex-row justify-between">
      {TICK_HOURS.map(hour => (
        <AppText key={hour} variant="axis" tone="muted">
          {formatHour(hour)}
        </AppText>
      ))}
    </View>
  );
};

export default memo(DayAxis);
