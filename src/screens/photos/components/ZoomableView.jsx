import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/**
 * Zooms `children` on a pinch or a double tap. At scale 1, a horizontal swipe
 * calls `onSwipe` with 1 (leftwards) or -1.
 */
const ZoomableView = ({ label, onSwipe, children }) => {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateToScale = targetScale => {
    'worklet';
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(scale.get() * scaleChange);
    })
    .onEnd(() => animateToScale(clamp(scale.get(), 1, MAX_SCALE)));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) {
        offsetY.set(offsetY.get() + changeY);
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        isCompleted &&
        scale.get() === 1 &&
        Math.abs(translationX) > SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      animateToScale(clamp(scale.get(), 1, MAX_SCALE));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default ZoomableView;
