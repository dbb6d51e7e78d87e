import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateEntry } from '../../../commands/entryCommands';
import DetailHeader from '../../../components/DetailHeader';
import ListCard from '../../../components/ListCard';
import Screen from '../../../components/Screen';
import { useDevice } from '../../../context/DeviceContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { getEntryChanges } from '../../../domain/entryValidation';
import { parseFieldInputs } from '../../../domain/fieldInputs';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEntryForm } from '../hooks/useEntryForm';
import DeleteEntryRow from './DeleteEntryRow';
import EntryBadges from './EntryBadges';
import EntryFormCards from './EntryFormCards';
import MoveEntryDialog from './MoveEntryDialog';
import SaveButton from './SaveButton';

const EntryEditor = ({ entry, catalog }) => {
  const { t } = useTranslation();
  const locale = useDevice();
  const runUpdateEntry = useCommand(updateEntry);
  const form = useEntryForm({ entry, catalog, isEditing: true });
  const { discardDialog, closeScreen } = useDiscardGuard(
    form.formState.isDirty,
  );
  const [pendingMove, setPendingMove] = useState(null);
  const { group } = getActivityWithGroup(catalog, entry.activityId);

  const saveEntry = async properties => {
    setPendingMove(null);
    const changes = getEntryChanges(entry, properties);
    const { isSuccess } = await runUpdateEntry({ entryId: entry.id, changes });
    if (isSuccess) {
      closeScreen();
    }
  };

  const handleSave = async properties => {
    const target = getActivityWithGroup(catalog, properties.activityId);
    const inputs = form.getValues('values');
    const values = {
      ...entry.values,
      ...parseFieldInputs(group.fields, inputs, locale).values,
    };

    if (target.group.id !== group.id && Object.keys(values).length > 0) {
      setPendingMove({ properties, values, targetGroup: target.group });
    } else {
      await saveEntry(properties);
    }
  };

  const header = (
    <DetailHeader title={t('entry.title')}>
      <SaveButton
        control={form.control}
        size="small"
        disabled={!form.formState.isDirty}
        onPress={form.handleSubmit(handleSave)}
      />
    </DetailHeader>
  );

  return (
    <Screen header={header}>
      <EntryBadges entry={entry} group={group} />
      <EntryFormCards control={form.control} entry={entry} catalog={catalog} />
      <ListCard>
        <DeleteEntryRow entryId={entry.id} onDeleted={closeScreen} />
      </ListCard>
      {pendingMove && (
        <MoveEntryDialog
          fields={group.fields}
          values={pendingMove.values}
          targetGroup={pendingMove.targetGroup}
          onConfirm={() => saveEntry(pendingMove.properties)}
          onCancel={() => setPendingMove(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
};

export default EntryEditor;
