import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { exportCsv } from '../../../store/exportCsv';
import { runWithErrorToast, showSuccessToast } from '../../../utils/toasts';

const CsvExportDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [abortController] = useState(() => new AbortController());

  const handleConfirm = async () => {
    const { signal } = abortController;
    setIsBusy(true);
    const { value: isSaved } = await runWithErrorToast(() =>
      dispatch(exportCsv(signal)),
    );
    if (isSaved) {
      showSuccessToast(t('csv.saved'));
    }
    if (!signal.aborted) {
      onClose();
    }
  };

  const handleCancel = () => {
    abortController.abort();
    onClose();
  };

  return (
    <ConfirmDialog
      title={t('csv.warningTitle')}
      message={t('csv.warning')}
      confirmTitle={t('csv.confirm')}
      confirmVariant="primary"
      isBusy={isBusy}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
};

export default CsvExportDialog;
