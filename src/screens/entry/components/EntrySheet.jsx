import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateEntry } from '../../../commands/entryCommands';
import { convertMomentToTimer } from '../../../commands/timerCommands';
import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import { getActivityWithGroup } from '../../../domain/catalog';
import { getEntryChanges } from '../../../domain/entryValidation';
import { useCommand } from '../../../hooks/useCommand';
import { getLogStatus } from '../getLogStatus';
import { useEntryForm } from '../hooks/useEntryForm';
import EntryContentInputs from './EntryContentInputs';
import EntrySheetHeader from './EntrySheetHeader';
import EntrySheetTimeInputs from './EntrySheetTimeInputs';
import SaveButton from './SaveButton';

/**
 * Asks for the details of `entry`, which is already committed. `hasOpenTimer`
 * refers to its activity.
 */
const EntrySheet = ({ entry, catalog, hasOpenTimer, onUndo, onClose }) => {
  const { t } = useTranslation();
  const runUpdateEntry = useCommand(updateEntry);
  const runConvertMomentToTimer = useCommand(convertMomentToTimer);
  const [displayedEntry, setDisplayedEntry] = useState(entry);
  const { control, formState, handleSubmit } = useEntryForm({ entry, catalog });
  const { activity, group } = getActivityWithGroup(catalog, entry.activityId);
  const canStartTimer =
    activity.mode === 'timed' &&
    getLogStatus(displayedEntry) === 'logged' &&
    !hasOpenTimer;

  const closeOnSuccess = ({ isSuccess }) => {
    if (isSuccess) {
      onClose();
    }
  };

  const handleSave = async properties => {
    const changes = getEntryChanges(entry, properties);
    closeOnSuccess(await runUpdateEntry({ entryId: entry.id, changes }));
  };

  const handleStartTimer = async () => {
    const result = await runConvertMomentToTimer({ entryId: entry.id });
    if (result.isSuccess && formState.isDirty) {
      setDisplayedEntry(result.value);
    } else {
      closeOnSuccess(result);
    }
  };

  return (
    <FormSheet
      label={activity.name}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <EntrySheetHeader
        entry={displayedEntry}
        activity={activity}
        group={group}
        onUndo={async () => closeOnSuccess(await onUndo())}
      />
      {canStartTimer && (
        <Button
          title={t('entry.startTimerInstead')}
          icon={faPlay}
          variant="secondary"
          size="small"
          onPress={handleStartTimer}
        />
      )}
      <EntrySheetTimeInputs control={control} entry={displayedEntry} />
      <EntryContentInputs
        control={control}
        fields={group.fields}
        savedValues={entry.values}
      />
      <SaveButton control={control} onPress={handleSubmit(handleSave)} />
    </FormSheet>
  );
};

export default EntrySheet;
