import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { HOUR_MS, SECOND_MS } from '../../../domain/durations';
import { formatTimerDigits } from '../../../localization/formatDuration';
import { useDialSize } from '../hooks/useDialSize';
import DialFace, { TICK_COUNT } from './DialFace';

// Ratios are relative to the dial's diameter.
const RING_WIDTH_RATIO = 0.054;
const DIGITS_RATIO = 0.23;
const DIGITS_WITH_HOURS_RATIO = 0.18;
const TEXT_INSET_RATIO = 0.12;
const DIGITS_LINE_HEIGHT = 1.15;
const MAX_FONT_SCALE = 1.25;

/**
 * The ring animates from the `remainingMs` that it was mounted with and never
 * reads the clock. Changing `ringKey` remounts it with the current value.
 */
const Dial = ({
  title,
  detail,
  color,
  durationMs,
  remainingMs,
  isPlaying,
  ringKey,
}) => {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const size = useDialSize();
  const isMotionReduced = useReducedMotion();

  const accent = getAccent(color);
  const ringWidth = Math.round(size * RING_WIDTH_RATIO);
  const durationSec = durationMs / SECOND_MS;
  const digits = formatTimerDigits(remainingMs);
  const fontSize =
    size * (remainingMs < HOUR_MS ? DIGITS_RATIO : DIGITS_WITH_HOURS_RATIO);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('focus.dial.label', { title, digits, detail })}
    >
      <DialFace size={size} ringWidth={ringWidth} />
      <CountdownCircleTimer
        key={ringKey}
        size={size}
        strokeWidth={ringWidth}
        rotation="counterclockwise"
        colors={accent.color}
        trailColor={color === 'primary' ? colors.primaryContainer : accent.tint}
        duration={durationSec}
        initialRemainingTime={remainingMs / SECOND_MS}
        updateInterval={isMotionReduced ? durationSec / TICK_COUNT : 1}
        isPlaying={isPlaying}
      />
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingHorizontal: size * TEXT_INSET_RATIO }}
      >
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: accent.color }}
        >
          {title}
        </AppText>
        <AppText
          isTabular
          variant="countdown"
          style={{ fontSize, lineHeight: fontSize * DIGITS_LINE_HEIGHT }}
        >
          {digits}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          className="text-center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
    </View>
  );
};

export default Dial;
