import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntry } from '../../../commands/entryCommands';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import { useCommand } from '../../../hooks/useCommand';

const DeleteEntryRow = ({ entryId, onDeleted }) => {
  const { t } = useTranslation();
  const runDeleteEntry = useCommand(deleteEntry);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(false);
    const { isSuccess } = await runDeleteEntry({ entryId });
    if (isSuccess) {
      onDeleted();
    }
  };

  return (
    <>
      <ListRow
        icon={faTrash}
        color="error"
        title={t('entry.delete.action')}
        titleTone="error"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('entry.delete.title')}
          message={t('entry.delete.message')}
          confirmTitle={t('common.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteEntryRow;
