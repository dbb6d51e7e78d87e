import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/FormTextField';
import SwitchRow from '../../../components/SwitchRow';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { isActive } from '../../../domain/catalog';
import { mergeItems, NEW_FIELD } from '../../../domain/groupDraft';
import { formatNumberInput } from '../../../domain/parseNumber';
import { createFieldFormSchema } from '../formSchemas';
import DraftItemSheet from './DraftItemSheet';
import FieldKindInput from './FieldKindInput';
import NumberFieldInputs from './NumberFieldInputs';
import OptionInputs from './OptionInputs';

const BLANK_OPTIONS = [
  { id: 1, label: '' },
  { id: 2, label: '' },
];

const getDefaultValues = (field, locale) => {
  const { kind, label, unit, required } = field;
  const formatBound = bound =>
    bound === null ? '' : formatNumberInput(bound, locale);
  const options =
    kind === 'choice' ? field.options.filter(isActive) : BLANK_OPTIONS;

  return {
    kind,
    label,
    unit,
    required,
    min: formatBound(field.min),
    max: formatBound(field.max),
    optionRows: options.map(option => ({
      optionId: option.id,
      label: option.label,
    })),
  };
};

const FieldSheet = ({ editor }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const locale = useDevice();
  const { item: field, otherItems, isNew } = editor;
  const otherNames = otherItems.map(({ label }) => label);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(field, locale),
    mode: 'onChange',
    resolver: zodResolver(createFieldFormSchema({ otherNames, locale })),
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: required } = useController({ control, name: 'required' });

  const mergeOptions = optionRows =>
    mergeItems(
      field.options,
      optionRows.map(({ optionId, label }) => ({ id: optionId, label })),
      clock.getCurrentTime(),
    );

  const handleValid = ({ optionRows, ...properties }) =>
    editor.applyChanges({
      ...NEW_FIELD,
      ...properties,
      options: optionRows ? mergeOptions(optionRows) : [],
    });

  return (
    <DraftItemSheet
      title={t(isNew ? 'fieldEditor.newTitle' : 'fieldEditor.editTitle')}
      editor={editor}
      isDirty={formState.isDirty}
      removeHint={t('fieldEditor.removeHint')}
      onSubmit={handleSubmit(handleValid)}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('fieldEditor.name')}
        placeholder={t(`fieldEditor.namePlaceholders.${kind.value}`)}
      />
      <FieldKindInput
        value={kind.value}
        isLocked={!isNew}
        onChange={kind.onChange}
      />
      {kind.value === 'number' && <NumberFieldInputs control={control} />}
      {kind.value === 'choice' && (
        <OptionInputs control={control} initialOptions={field.options} />
      )}
      <SwitchRow
        title={t('fieldEditor.required')}
        subtitle={t('fieldEditor.requiredHint')}
        isOn={required.value}
        onChange={required.onChange}
      />
    </DraftItemSheet>
  );
};

export default FieldSheet;
