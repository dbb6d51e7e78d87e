import { Text } from 'react-native';

// Large styles and chart labels scale less, as in the platforms' type ramps.
const VARIANTS = {
  countdown: {
    classes: 'text-[68px] leading-[78px]',
    weight: 'semibold',
    maxScale: 1,
  },
  screenTitle: {
    classes: 'text-[30px] leading-[36px] tracking-[-0.5px]',
    weight: 'bold',
    maxScale: 1.3,
  },
  figure: {
    classes: 'text-[26px] leading-[32px] tracking-[-0.4px]',
    weight: 'bold',
    maxScale: 1.3,
  },
  headline: {
    classes: 'text-[22px] leading-[28px] tracking-[-0.3px]',
    weight: 'bold',
    maxScale: 1.4,
  },
  title: {
    classes: 'text-[18px] leading-[23px]',
    weight: 'bold',
    maxScale: 1.6,
  },
  button: {
    classes: 'text-[17px] leading-[22px]',
    weight: 'semibold',
    maxScale: 1.6,
  },
  label: {
    classes: 'text-[15px] leading-[20px]',
    weight: 'semibold',
    maxScale: 2,
  },
  body: {
    classes: 'text-[15px] leading-[22px]',
    weight: 'regular',
    maxScale: 2,
  },
  caption: {
    classes: 'text-[13px] leading-[18px]',
    weight: 'medium',
    maxScale: 2,
  },
  axis: {
    classes: 'text-[11px] leading-[14px]',
    weight: 'medium',
    maxScale: 1.2,
  },
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-foregroundSecondary',
  muted: 'text-foregroundMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  error: 'text-error',
};

// NativeWind's tabular-nums class has no effect on iOS and Android.
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

const AppText = ({
  variant = 'body',
  tone = 'foreground',
  weight = VARIANTS[variant].weight,
  isTabular = false,
  className = '',
  style,
  ...textProps
}) => (
  <Text
    className={`${VARIANTS[variant].classes} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
    maxFontSizeMultiplier={VARIANTS[variant].maxScale}
    // NativeWind resolves the classes again whenever `style` is a new array.
    style={isTabular ? [TABULAR_STYLE, style] : style}
    {...textProps}
  />
);

export default AppText;
