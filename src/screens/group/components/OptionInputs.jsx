import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import ReorderButtons from '../../../components/ReorderButtons';
import Section from '../../../components/Section';
import ReorderToggle from './ReorderToggle';

/** Edits `optionRows`. `initialOptions` includes the archived options. */
const OptionInputs = ({ control, initialOptions }) => {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const {
    fields: rows,
    append,
    move,
    remove,
  } = useFieldArray({ control, name: 'optionRows' });

  const rowIds = rows.map(row => row.optionId);
  const removedOptions = initialOptions.filter(
    ({ id }) => !rowIds.includes(id),
  );
  const nextOptionId =
    Math.max(...rowIds, ...removedOptions.map(({ id }) => id)) + 1;

  const renderRow = (row, index) => {
    const name = t('fieldEditor.option', { number: index + 1 });
    const accessory = isReordering ? (
      <ReorderButtons
        name={name}
        index={index}
        itemCount={rows.length}
        onMove={move}
      />
    ) : (
      <IconButton
        icon={faXmark}
        variant="plain"
        label={t('fieldEditor.removeOption', { name })}
        disabled={rows.length === 1}
        onPress={() => remove(index)}
      />
    );

    return (
      <FormTextField
        key={row.id}
        control={control}
        name={`optionRows.${index}.label`}
        label={name}
        isLabelHidden
        placeholder={name}
        accessory={accessory}
      />
    );
  };

  const reorderToggle = rows.length > 1 && (
    <ReorderToggle
      listName={t('fieldEditor.options')}
      isReordering={isReordering}
      onChange={setIsReordering}
    />
  );

  return (
    <Section title={t('fieldEditor.options')} action={reorderToggle}>
      {rows.map(renderRow)}
      <View className="flex-row flex-wrap">
        <Button
          title={t('fieldEditor.addOption')}
          icon={faPlus}
          variant="text"
          size="small"
          onPress={() => append({ optionId: nextOptionId, label: '' })}
        />
        {removedOptions.map(({ id, label }) => (
          <Button
            key={id}
            title={t('archive.restoreLabel', { name: label })}
            icon={faRotateLeft}
            variant="text"
            size="small"
            className="max-w-full"
            onPress={() =>
              append({ optionId: id, label }, { shouldFocus: false })
            }
          />
        ))}
      </View>
    </Section>
  );
};

export default OptionInputs;
