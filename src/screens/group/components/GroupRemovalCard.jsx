import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { archiveGroup } from '../../../commands/groupCommands';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { useGroupRemoval } from '../hooks/useGroupRemoval';
import DeleteGroupDialog from './DeleteGroupDialog';

const GroupRemovalCard = ({ group, hasUnsavedChanges, onRemoved }) => {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const archival = useGroupRemoval(archiveGroup, {
    group,
    successMessage: t('archiveGroup.done', { name: group.name }),
    onRemoved,
  });

  const handleCancel = () => setDialogName(null);

  return (
    <>
      <ListCard className="mt-2">
        <ListRow
          icon={faBoxArchive}
          color="slate"
          title={t('archiveGroup.action')}
          subtitle={t('archiveGroup.subtitle')}
          trailing={null}
          onPress={() => setDialogName('archive')}
        />
        <ListRow
          icon={faTrash}
          color="error"
          title={t('deleteGroup.action')}
          titleTone="error"
          trailing={null}
          onPress={() => setDialogName('delete')}
        />
      </ListCard>
      {dialogName === 'archive' && (
        <ConfirmDialog
          title={t('archiveGroup.title', { name: group.name })}
          message={t(
            hasUnsavedChanges
              ? 'archiveGroup.unsavedMessage'
              : 'archiveGroup.message',
          )}
          confirmTitle={t('archiveGroup.confirm')}
          confirmVariant="primary"
          isBusy={archival.isPending}
          onConfirm={archival.removeGroup}
          onCancel={handleCancel}
        />
      )}
      {dialogName === 'delete' && (
        <DeleteGroupDialog
          group={group}
          onDeleted={onRemoved}
          onCancel={handleCancel}
        >
          <Button
            title={t('deleteGroup.archiveInstead')}
            isBusy={archival.isPending}
            onPress={archival.removeGroup}
          />
        </DeleteGroupDialog>
      )}
    </>
  );
};

export default GroupRemovalCard;
