import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { CARD_GAP } from '../../../constants/layout';

// Shorter blocks leave the viewport with their labels and need no animation.
const MIN_BLOCK_HEIGHT = 100;

const ScrollFollower = ({ frame: { top, height }, scrollOffset, children }) => {
  const labelHeight = useSharedValue(height);

  // As a derived value, it updates the view only while the label moves.
  const translateY = useDerivedValue(() => {
    const hiddenHeight = scrollOffset.get() - CARD_GAP - top;
    const maxOffset = Math.max(0, height - labelHeight.get());
    return clamp(hiddenHeight, 0, maxOffset);
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={event => labelHeight.set(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
};

/** Keeps `children` visible while the top of the block's `frame` is not. */
const StickyLabel = props =>
  props.frame.height < MIN_BLOCK_HEIGHT ? (
    props.children
  ) : (
    <ScrollFollower {...props} />
  );

export default StickyLabel;
