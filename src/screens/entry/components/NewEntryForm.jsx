import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addEntry } from '../../../commands/entryCommands';
import DetailHeader from '../../../components/DetailHeader';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useServices } from '../../../context/ServicesContext';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { createDraftEntry } from '../createDraftEntry';
import { useEntryForm } from '../hooks/useEntryForm';
import EntryFormCards from './EntryFormCards';
import SaveButton from './SaveButton';

const KINDS = ['timed', 'moment'];

const NewEntryForm = ({ catalog, date, startAt, endAt }) => {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const runAddEntry = useCommand(addEntry);
  const [entry] = useState(() =>
    createDraftEntry(clock, { date, startAt, endAt }),
  );
  // The kind follows the activity's mode, unless a gap or the user has set it.
  const [isKindChosen, setIsKindChosen] = useState(endAt !== undefined);
  const { control, formState, handleSubmit } = useEntryForm({ entry, catalog });
  const { field: kind } = useController({ control, name: 'kind' });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const handleActivitySelect = activity => {
    if (!isKindChosen) {
      kind.onChange(activity.mode);
    }
  };

  const handleKindChange = value => {
    setIsKindChosen(true);
    kind.onChange(value);
  };

  const handleSave = handleSubmit(async properties => {
    const { isSuccess } = await runAddEntry(properties);
    if (isSuccess) {
      haptics.playImpact();
      closeScreen();
    }
  });

  return (
    <Screen
      header={
        <DetailHeader title={t('entry.newTitle')}>
          <SaveButton control={control} size="small" onPress={handleSave} />
        </DetailHeader>
      }
    >
      <EntryFormCards
        control={control}
        entry={entry}
        catalog={catalog}
        kindInput={
          <SegmentedControl
            label={t('entry.kind.label')}
            options={KINDS}
            getTitle={option => t(`entry.kind.${option}`)}
            value={kind.value}
            onChange={handleKindChange}
          />
        }
        onActivitySelect={handleActivitySelect}
      />
      {discardDialog}
    </Screen>
  );
};

export default NewEntryForm;
