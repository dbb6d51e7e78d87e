import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import ConfirmDialog from './ConfirmDialog';
import SwitchRow from './SwitchRow';

const EraseDialog = ({ onCancel }) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <ConfirmDialog
      title={t('erase.title')}
      message={t('erase.message')}
      confirmTitle={t('erase.confirm')}
      isConfirmDisabled={!isAcknowledged}
      onConfirm={runtime.eraseEverything}
      onCancel={onCancel}
    >
      <SwitchRow
        title={t('erase.acknowledge')}
        isOn={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </ConfirmDialog>
  );
};

export default EraseDialog;
