import { useState } from 'react';
import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const REDUCED_MOTION_PRESSED_STYLE = { opacity: 0.7 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control. `label` is its accessible name. */
const Touchable = ({
  label,
  role = 'button',
  disabled = false,
  style,
  pressedStyle,
  onPressIn,
  onPressOut,
  ...pressableProps
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const defaultPressedStyle = useReducedMotion()
    ? REDUCED_MOTION_PRESSED_STYLE
    : PRESSED_STYLE;

  const getStyle = () => {
    if (disabled) {
      return [style, DISABLED_STYLE];
    }
    return isPressed ? [style, pressedStyle ?? defaultPressedStyle] : style;
  };

  const handlePressIn = event => {
    setIsPressed(true);
    onPressIn?.(event);
  };

  const handlePressOut = event => {
    setIsPressed(false);
    onPressOut?.(event);
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={getStyle()}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      {...pressableProps}
    />
  );
};

export default Touchable;
