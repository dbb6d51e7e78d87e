import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { FONT_FAMILIES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import FormField from './FormField';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});

/**
 * `leading` and `trailing` are drawn inside the input's border, and `accessory`
 * beside it. With `isLabelHidden`, `label` is only the accessible name.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  accessory,
  className,
  style,
  onBlur,
  ...inputProps
}) => {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;
  const validBorderColor = isFocused ? colors.primary : colors.surfaceVariant;

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FormField
      label={isLabelHidden ? null : label}
      hint={hint}
      error={error}
      className={className}
    >
      <View className="flex-row items-center gap-2">
        <View
          className="flex-1 flex-row items-center gap-2 rounded-2xl border bg-surfaceVariant px-4"
          style={{ borderColor: error ? colors.error : validBorderColor }}
        >
          {leading}
          <Input
            aria-label={label}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.foregroundMuted}
            cursorColor={colors.primary}
            // iOS ignores cursorColor. Android would draw this colour opaque.
            selectionColor={Platform.select({ ios: colors.primary })}
            // Without it, a number pad on iOS has no key that closes it.
            returnKeyType={inputProps.multiline ? undefined : 'done'}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { color: colors.foreground },
              style,
            ]}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
          />
          {trailing}
        </View>
        {accessory}
      </View>
    </FormField>
  );
};

export default TextField;
