import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FormTextField from '../../../components/FormTextField';
import TextField from '../../../components/TextField';
import { SIGNED_KEYBOARD_TYPE } from '../../../constants/keyboardTypes';

// The range error is shown at `max`, and a change to either bound affects it.
const BOUND_RULES = { deps: ['max'] };

const BoundInput = ({ control, name }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: BOUND_RULES,
  });

  return (
    <TextField
      label={t(`fieldEditor.${name}`)}
      placeholder={t('fieldEditor.boundPlaceholder')}
      value={field.value}
      error={fieldState.error?.message}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      className="flex-1"
      onChangeText={field.onChange}
    />
  );
};

const NumberFieldInputs = ({ control }) => {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="unit"
        label={t('fieldEditor.unit')}
        placeholder={t('fieldEditor.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View className="flex-row gap-2">
        <BoundInput control={control} name="min" />
        <BoundInput control={control} name="max" />
      </View>
    </>
  );
};

export default NumberFieldInputs;
