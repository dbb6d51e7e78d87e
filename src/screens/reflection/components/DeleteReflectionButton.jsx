import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteReflection } from '../../../commands/reflectionCommands';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { useCommand } from '../../../hooks/useCommand';

const DeleteReflectionButton = ({ reflectionId, onDeleted }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runDelete = useCommand(deleteReflection);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(false);
    const { isSuccess } = await runDelete({ reflectionId });
    if (isSuccess) {
      onDeleted();
    }
  };

  return (
    <>
      <IconButton
        icon={faTrashCan}
        iconColor={colors.error}
        label={t('reflection.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('reflection.deleteTitle')}
          message={t('reflection.deleteMessage')}
          confirmTitle={t('common.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteReflectionButton;
