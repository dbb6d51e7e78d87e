import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';

const LABEL_WIDTH = 64;

const getLabelStyle = position => {
  if (position === 0) {
    return { left: 0 };
  }
  if (position === 1) {
    return { right: 0 };
  }
  return {
    left: `${position * 100}%`,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  };
};

const TimeAxisLabels = ({ ticks }) => (
  <View className="mt-1.5 h-3.5">
    {ticks.map(({ position, label }) => (
      <AppText
        key={position}
        variant="axis"
        tone="muted"
        className="absolute"
        style={getLabelStyle(position)}
      >
        {label}
      </AppText>
    ))}
  </View>
);

export default memo(TimeAxisLabels);
