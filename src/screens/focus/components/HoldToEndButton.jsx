import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';

const HOLD_DURATION_MS = 1500;

// The fill reports the remaining hold time, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: 180 };

const HoldToEndButton = ({ style, onEnd }) => {
  const { t } = useTranslation();
  const timeoutIdRef = useRef(null);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  // onLongPress is not used, because a finger that moves 10 points cancels it.
  const handlePressIn = () => {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(onEnd, HOLD_DURATION_MS);
    progress.set(withTiming(1, FILL_TIMING));
  };

  const handlePressOut = () => {
    clearTimeout(timeoutIdRef.current);
    progress.set(withTiming(0, RELEASE_TIMING));
  };

  return (
    <Touchable
      label={t('focus.controls.holdToEnd')}
      accessibilityHint={t('focus.controls.holdHint')}
      accessibilityActions={[
        { name: 'endSession', label: t('focus.controls.endAction') },
      ]}
      className="min-h-[54px] flex-row items-center justify-center gap-2 overflow-hidden rounded-full bg-surfaceVariant py-2"
      style={style}
      onAccessibilityAction={onEnd}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
    >
      <Animated.View
        testID="hold-progress"
        style={[
          StyleSheet.absoluteFill,
          { transformOrigin: 'left' },
          fillStyle,
        ]}
      >
        <View className="flex-1 bg-error/30" />
      </Animated.View>
      <Icon icon={faStop} />
      <AppText variant="button" className="shrink text-center">
        {t('focus.controls.holdToEnd')}
      </AppText>
    </Touchable>
  );
};

export default HoldToEndButton;
