import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import FormTextField from '../../../components/FormTextField';
import { useDevice } from '../../../context/DeviceContext';
import { findById } from '../../../domain/catalogItems';
import { getFieldInputs } from '../../../domain/fieldInputs';
import FieldValueInput from '../../entry/components/FieldValueInput';
import { createQuickActionFormSchema } from '../formSchemas';
import DraftItemSheet from './DraftItemSheet';

// A photo belongs to one entry, and a required value can be added after logging.
const getPresetFields = fields =>
  fields
    .filter(field => field.kind !== 'photo')
    .map(field => ({ ...field, required: false }));

const QuickActionSheet = ({ editor, activities, groupFields }) => {
  const { t } = useTranslation();
  const locale = useDevice();
  const { item: quickAction, otherItems, isNew } = editor;
  const otherNames = otherItems.map(({ label }) => label);
  const fields = getPresetFields(groupFields);
  const { control, formState, handleSubmit, trigger } = useForm({
    defaultValues: {
      label: quickAction.label,
      activityId: quickAction.activityId,
      presetValues: getFieldInputs(fields, quickAction.presetValues, locale),
    },
    mode: 'onChange',
    resolver: zodResolver(
      createQuickActionFormSchema({ otherNames, activities, fields, locale }),
    ),
  });
  const activityInput = useController({ control, name: 'activityId' });

  // Marks the inputs that an edit to the group has invalidated.
  useEffect(() => {
    trigger(['activityId', 'presetValues']);
  }, [trigger]);

  const handleValid = values => {
    const removedFieldPresets = Object.entries(quickAction.presetValues).filter(
      ([fieldId]) => !findById(groupFields, fieldId),
    );
    editor.applyChanges({
      ...values,
      presetValues: {
        ...Object.fromEntries(removedFieldPresets),
        ...values.presetValues,
      },
    });
  };

  return (
    <DraftItemSheet
      title={t(
        isNew ? 'quickActionEditor.newTitle' : 'quickActionEditor.editTitle',
      )}
      editor={editor}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(handleValid)}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('quickActionEditor.name')}
        placeholder={t('quickActionEditor.namePlaceholder')}
      />
      <ChipGroup
        label={t('quickActionEditor.activity')}
        error={activityInput.fieldState.error?.message}
      >
        {activities.length === 0 && (
          <AppText tone="secondary" className="px-1">
            {t('groupValidation.noActivities')}
          </AppText>
        )}
        {activities.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={id === activityInput.field.value}
            onPress={() => activityInput.field.onChange(id)}
          />
        ))}
      </ChipGroup>
      {fields.map(field => (
        <FieldValueInput
          key={field.id}
          control={control}
          name={`presetValues.${field.id}`}
          field={field}
        />
      ))}
    </DraftItemSheet>
  );
};

export default QuickActionSheet;
