import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = ({ onDiscard, onCancel }) => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmTitle={t('discard.confirm')}
      cancelTitle={t('discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
};

export default DiscardDialog;
