import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormTextField from '../../../components/FormTextField';
import StepButton from '../../../components/StepButton';
import { FOCUS_SETTING_RANGES } from '../../../domain/focusSettings';

/** The integer setting `name`, typed or moved to the adjacent multiple of `step`. */
const StepperField = ({ control, name, unit, step = 1 }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const { min, max } = FOCUS_SETTING_RANGES[name];
  const label = t(`focusSettings.fields.${name}`);
  const value = Number(field.value) || 0;

  const setValue = nextValue =>
    field.onChange(String(Math.min(max, Math.max(min, nextValue))));

  return (
    <FormTextField
      selectTextOnFocus
      control={control}
      name={name}
      label={label}
      inputMode="numeric"
      trailing={
        <AppText variant="caption" tone="muted">
          {t(`focusSettings.units.${unit}`)}
        </AppText>
      }
      accessory={
        <>
          <StepButton
            icon={faMinus}
            label={t('focusSettings.decrease', { label })}
            disabled={value <= min}
            onPress={() => setValue((Math.ceil(value / step) - 1) * step)}
          />
          <StepButton
            icon={faPlus}
            label={t('focusSettings.increase', { label })}
            disabled={value >= max}
            onPress={() => setValue((Math.floor(value / step) + 1) * step)}
          />
        </>
      }
    />
  );
};

export default StepperField;
