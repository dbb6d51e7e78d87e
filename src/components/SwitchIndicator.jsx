import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_OFFSET_X = 20;
const TIMING_CONFIG = { duration: 150 };

/** Draws a switch. The control that contains it has the role and the state. */
const SwitchIndicator = ({ isOn }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET_X : 0, TIMING_CONFIG) },
    ],
  }));

  return (
    <View
      className={`h-[30px] w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-foregroundMuted/40'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
};

export default SwitchIndicator;
