import { useTranslation } from 'react-i18next';
import { deleteGroup } from '../../../commands/groupCommands';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useFormatters } from '../../../context/DeviceContext';
import { useGetGroupRecordCountsQuery } from '../../../store/groupApi';
import { useGroupRemoval } from '../hooks/useGroupRemoval';

/** Offers Delete only once the counts are known. `children` precede that button. */
const DeleteGroupDialog = ({ group, onDeleted, onCancel, children }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const {
    data: counts,
    isError,
    refetch,
  } = useGetGroupRecordCountsQuery(group.id);
  const { isPending, removeGroup } = useGroupRemoval(deleteGroup, {
    group,
    successMessage: t('deleteGroup.done', { name: group.name }),
    onRemoved: onDeleted,
  });

  if (isError) {
    return (
      <ConfirmDialog
        title={t('errorState.title')}
        message={t('errorState.message')}
        confirmTitle={t('common.retry')}
        confirmVariant="primary"
        onConfirm={refetch}
        onCancel={onCancel}
      />
    );
  }
  if (!counts) {
    return null;
  }

  const formatCount = (key, count) =>
    t(key, { count, formattedCount: formatNumber(count) });
  const messageKey =
    counts.photoCount > 0
      ? 'deleteGroup.message'
      : 'deleteGroup.messageWithoutPhotos';
  const message =
    counts.entryCount === 0
      ? t('deleteGroup.emptyMessage')
      : t(messageKey, {
          entries: formatCount('deleteGroup.entries', counts.entryCount),
          photos: formatCount('deleteGroup.photos', counts.photoCount),
        });

  return (
    <ConfirmDialog
      title={t('deleteGroup.title', { name: group.name })}
      message={message}
      confirmTitle={t('common.delete')}
      isBusy={isPending}
      onConfirm={removeGroup}
      onCancel={onCancel}
    >
      {children}
    </ConfirmDialog>
  );
};

export default DeleteGroupDialog;
