import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../../context/ServicesContext';

const RING_DELAYS_MS = [0, 500, 1000];
const RING_TIMING = { duration: 1800, easing: Easing.out(Easing.quad) };
const RING_SCALES = [0.98, 1.16];

const ExpandingRing = ({ delayMs }) => {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], RING_SCALES) }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, RING_TIMING)));
  }, [delayMs, progress]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: 'none' },
        animatedStyle,
      ]}
    >
      <View className="flex-1 rounded-full border-[3px] border-primary" />
    </Animated.View>
  );
};

/**
 * Plays once on mount: rings expand from behind the dial and fade out. With
 * reduced motion, Reanimated skips to the end and only the haptic remains.
 */
const GoalCelebration = () => {
  const { haptics } = useServices();

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return RING_DELAYS_MS.map(delayMs => (
    <ExpandingRing key={delayMs} delayMs={delayMs} />
  ));
};

export default GoalCelebration;
