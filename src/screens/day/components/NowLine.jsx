import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';
import { HOUR_ROW_HEIGHT } from '../timelineDimensions';

const NowLine = ({ top, now }) => {
  const { formatTime } = useFormatters();

  return (
    <View
      aria-hidden
      className="absolute inset-x-0 flex-row items-center gap-1.5"
      style={{
        top: top - HOUR_ROW_HEIGHT / 2,
        height: HOUR_ROW_HEIGHT,
        pointerEvents: 'none',
      }}
    >
      <AppText variant="axis" weight="bold" tone="primary">
        {formatTime(now)}
      </AppText>
      <View className="h-0.5 flex-1 rounded-full bg-primary" />
    </View>
  );
};

export default NowLine;
