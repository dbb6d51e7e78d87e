import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/FormTextField';
import { isActive } from '../../../domain/catalog';
import PhotoInput from '../../photos/components/PhotoInput';
import FieldValueInput from './FieldValueInput';

/** Values, note and photos. A removed field is shown if it has a saved value. */
const EntryContentInputs = ({ control, fields, savedValues }) => {
  const { t } = useTranslation();
  const { field: photos } = useController({ control, name: 'photoIds' });

  return (
    <>
      {fields
        .filter(field => isActive(field) || field.id in savedValues)
        .map(field => (
          <FieldValueInput
            key={field.id}
            control={control}
            name={`values.${field.id}`}
            field={field}
          />
        ))}
      <PhotoInput
        label={t('entry.noteAndPhotos')}
        photoIds={photos.value}
        onChange={photos.onChange}
      >
        <FormTextField
          multiline
          isLabelHidden
          control={control}
          name="note"
          label={t('entry.note')}
          placeholder={t('entry.notePlaceholder')}
        />
      </PhotoInput>
    </>
  );
};

export default memo(EntryContentInputs);
