import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
} from 'react-native-reanimated';

const DURATION_MS = 200;
const ENTERING = FadeIn.duration(DURATION_MS);
const EXITING = FadeOut.duration(DURATION_MS);
const LAYOUT = LinearTransition.duration(DURATION_MS);

/** Fades a card in and out, and slides it when another card appears above it. */
const CardTransition = ({ children }) => (
  <Animated.View entering={ENTERING} exiting={EXITING} layout={LAYOUT}>
    {children}
  </Animated.View>
);

export default CardTransition;
