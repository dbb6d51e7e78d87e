import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import StepButton from '../../../components/StepButton';
import TextField from '../../../components/TextField';
import { SIGNED_KEYBOARD_TYPE } from '../../../constants/keyboardTypes';
import { useDevice } from '../../../context/DeviceContext';
import { stepNumberInput } from '../../../domain/fieldInputs';

const STEP_BUTTONS = [
  { direction: -1, icon: faMinus, labelKey: 'entry.decrease' },
  { direction: 1, icon: faPlus, labelKey: 'entry.increase' },
];

const NumberInput = ({ field, input, error, onChange }) => {
  const { t } = useTranslation();
  const locale = useDevice();
  const allowsNegative = field.min === null || field.min < 0;

  const unit = field.unit !== '' && (
    <AppText
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      className="max-w-[50%]"
    >
      {field.unit}
    </AppText>
  );

  const stepButtons = STEP_BUTTONS.map(({ direction, icon, labelKey }) => (
    <StepButton
      key={direction}
      label={t(labelKey, { label: field.label })}
      icon={icon}
      onPress={() =>
        onChange(stepNumberInput({ field, input, direction, locale }))
      }
    />
  ));

  return (
    <TextField
      label={field.label}
      value={input}
      error={error}
      keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      trailing={unit}
      accessory={stepButtons}
      onChangeText={onChange}
    />
  );
};

export default NumberInput;
