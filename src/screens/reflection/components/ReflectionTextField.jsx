import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import TextField from '../../../components/TextField';
import { useFormatters } from '../../../context/DeviceContext';
import { MAX_REFLECTION_LENGTH } from '../../../domain/reflections';
import { countCodePoints } from '../../../domain/text';

// Longer text scrolls inside the input, which keeps the caret above the keyboard.
const WINDOW_HEIGHT_RATIO = 0.26;

const ReflectionTextField = ({ control, autoFocus }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'text' });

  return (
    <View className="gap-1.5">
      <TextField
        multiline
        isLabelHidden
        autoFocus={autoFocus}
        label={t('reflection.textLabel')}
        placeholder={t('reflection.placeholder')}
        value={field.value}
        error={fieldState.error && t(`errors.${fieldState.error.message}`)}
        style={{ height: windowHeight * WINDOW_HEIGHT_RATIO }}
        onChangeText={field.onChange}
      />
      <AppText
        isTabular
        variant="caption"
        tone="muted"
        className="px-1 text-right"
      >
        {t('reflection.length', {
          length: formatNumber(countCodePoints(field.value.trim())),
          max: formatNumber(MAX_REFLECTION_LENGTH),
        })}
      </AppText>
    </View>
  );
};

export default ReflectionTextField;
