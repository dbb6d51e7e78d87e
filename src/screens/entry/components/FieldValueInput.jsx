import { useController } from 'react-hook-form';
import TextField from '../../../components/TextField';
import { isEmptyInput } from '../../../domain/fieldInputs';
import { isRequiredField } from '../../../domain/fieldValidation';
import i18n from '../../../localization/i18n';
import PhotoInput from '../../photos/components/PhotoInput';
import ChoiceInput from './ChoiceInput';
import NumberInput from './NumberInput';

const TextValueInput = ({ field, input, error, onChange }) => (
  <TextField
    label={field.label}
    value={input}
    error={error}
    onChangeText={onChange}
  />
);

const PhotoValueInput = ({ field, input, ...inputProps }) => (
  <PhotoInput
    label={field.label}
    addLabel={i18n.t('photos.addTo', { label: field.label })}
    photoIds={input}
    {...inputProps}
  />
);

const INPUT_COMPONENTS = {
  number: NumberInput,
  choice: ChoiceInput,
  text: TextValueInput,
  photo: PhotoValueInput,
};

/**
 * The control for one Field, bound to the react-hook-form field `name`. Its value
 * is an input as `getFieldInputs` returns it.
 */
const FieldValueInput = ({ control, name, field }) => {
  const {
    field: { value: input, onChange },
    fieldState,
  } = useController({ control, name });
  const Input = INPUT_COMPONENTS[field.kind];

  // The form reports errors after a change, but Save is disabled before one.
  const error =
    isRequiredField(field) && isEmptyInput(input)
      ? i18n.t('errors.FIELD_REQUIRED', { label: field.label })
      : fieldState.error?.message;

  return (
    <Input field={field} input={input} error={error} onChange={onChange} />
  );
};

export default FieldValueInput;
