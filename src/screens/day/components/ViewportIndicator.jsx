import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { MINUTES_PER_DAY } from '../../../domain/durations';

const FRAME_STYLE = { position: 'absolute', top: 0, bottom: 0 };

/** Outlines, on the overview bar, the hours that the timeline is scrolled to. */
const ViewportIndicator = ({ ticks, scrollOffset, viewportHeight }) => {
  const tickOffsets = ticks.map(tick => tick.top);
  const tickPercentages = ticks.map(
    tick => (100 * tick.minuteOfDay) / MINUTES_PER_DAY,
  );

  const animatedStyle = useAnimatedStyle(() => {
    const top = scrollOffset.get();
    const bottom = top + viewportHeight.get();
    const start = interpolate(top, tickOffsets, tickPercentages, 'clamp');
    const end = interpolate(bottom, tickOffsets, tickPercentages, 'clamp');
    return {
      left: `${start}%`,
      right: `${100 - end}%`,
      opacity: end > start ? 1 : 0,
    };
  });

  return (
    <Animated.View style={[FRAME_STYLE, animatedStyle]}>
      <View className="-mx-0.5 -my-1 flex-1 rounded-lg border-[1.5px] border-foreground" />
    </Animated.View>
  );
};

export default ViewportIndicator;
