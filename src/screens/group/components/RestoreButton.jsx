import { useTranslation } from 'react-i18next';
import { restoreArchivedItem } from '../../../commands/groupCommands';
import Button from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { showSuccessToast } from '../../../utils/toasts';

const RestoreButton = ({ type, id, name }) => {
  const { t } = useTranslation();
  const runRestoreItem = useCommand(restoreArchivedItem);

  const handlePress = async () => {
    const { isSuccess } = await runRestoreItem({ type, id });
    if (isSuccess) {
      showSuccessToast(t('archive.restored', { name }));
    }
  };

  return (
    <Button
      title={t('archive.restore')}
      label={t('archive.restoreLabel', { name })}
      variant="secondary"
      size="small"
      onPress={handlePress}
    />
  );
};

export default RestoreButton;
