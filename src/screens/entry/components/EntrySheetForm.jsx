import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateEntry } from '../../../commands/entryCommands';
import { convertMomentToTimer } from '../../../commands/timerCommands';
import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import { getActivityWithGroup } from '../../../domain/catalog';
import { getEntryChanges } from '../../../domain/entryValidation';
import { useCommand } from '../../../hooks/useCommand';
import { getLogStatus } from '../getLogStatus';
import EntryContentInputs from './EntryContentInputs';
import EntrySheetHeader from './EntrySheetHeader';
import EntrySheetTimeInputs from './EntrySheetTimeInputs';
import SaveButton from './SaveButton';

/** `hasOpenTimer` refers to the activity of `entry`. */
const EntrySheetForm = ({
  entry,
  catalog,
  control,
  isDirty,
  handleSubmit,
  hasOpenTimer,
  onUndo,
  onClose,
}) => {
  const { t } = useTranslation();
  const runUpdateEntry = useCommand(updateEntry);
  const runConvertMomentToTimer = useCommand(convertMomentToTimer);
  const [displayedEntry, setDisplayedEntry] = useState(entry);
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
    if (result.isSuccess && isDirty) {
      setDisplayedEntry(result.value);
    } else {
      closeOnSuccess(result);
    }
  };

  return (
    <FormSheet label={activity.name} isDirty={isDirty} onClose={onClose}>
      <EntrySheetHeader
        control={control}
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

export default memo(EntrySheetForm);
