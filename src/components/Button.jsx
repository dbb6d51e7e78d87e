import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', tone: 'onPrimary' },
  secondary: { classes: 'bg-surfaceVariant', tone: 'foreground' },
  tonal: { classes: 'bg-primaryContainer', tone: 'primary' },
  destructive: { classes: 'bg-error', tone: 'onPrimary' },
  text: { classes: '', tone: 'primary' },
  destructiveText: { classes: '', tone: 'error' },
};

const SIZES = {
  large: { classes: 'min-h-[54px] px-5', textVariant: 'button', iconSize: 16 },
  small: { classes: 'min-h-[44px] px-4', textVariant: 'label', iconSize: 14 },
};

/** `label` replaces `title` as the accessible name where it needs context. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled = false,
  className = '',
  onPress,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { tone } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${VARIANTS[variant].classes} ${SIZES[size].classes} ${className}`}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={iconSize} color={colors[tone]} />
      )}
      <AppText variant={textVariant} tone={tone} className="shrink text-center">
        {title}
      </AppText>
    </Touchable>
  );
};

export default Button;
