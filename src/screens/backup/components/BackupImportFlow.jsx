import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteBackupCopy,
  pickBackupFile,
} from '../../../backup/pickBackupFile';
import { verifyBackup } from '../../../backup/verifyBackup';
import DetailHeader from '../../../components/DetailHeader';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { importBackup } from '../../../store/importBackup';
import { runFileTask } from '../../../store/runFileTask';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import { useBackupTask } from '../hooks/useBackupTask';
import BackupError from './BackupError';
import BackupProgress from './BackupProgress';
import ImportConfirmation from './ImportConfirmation';
import ImportIntro from './ImportIntro';
import UnlockForm from './UnlockForm';

/**
 * A screen that needs no Redux store, so that recovery can use it too. After
 * the confirmation it awaits `dispatchImport(thunk)`, which returns the thunk's
 * result. `currentCounts` is a storage summary, or null if that is unknown.
 */
const BackupImportFlow = ({ currentCounts, dispatchImport }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { progress, error, runTask, cancelTask } =
    useBackupTask(deleteBackupCopy);
  const [file, setFile] = useState(null);
  const [lastPassphrase, setLastPassphrase] = useState('');
  const [backup, setBackup] = useState(null);
  const isPassphraseWrong = error?.code === 'BAD_PASSPHRASE';
  const hasFailed = error !== null && !isPassphraseWrong;

  const handlePickFile = () =>
    runTask('picking', async () => {
      setFile(null);
      setFile(await runFileTask(services, pickBackupFile));
    });

  const handleUnlock = passphrase =>
    runTask('unlocking', async reportProgress => {
      setLastPassphrase(passphrase);
      setBackup(
        await verifyBackup(services, {
          path: file.path,
          passphrase,
          reportProgress,
        }),
      );
    });

  const handleConfirm = () =>
    runTask('restoring', async reportProgress => {
      const { areSettingsApplied } = await dispatchImport(
        importBackup({ backup, reportProgress }),
      );
      if (areSettingsApplied) {
        services.haptics.playSuccess();
        showSuccessToast(t('backup.import.restored'));
      } else {
        showErrorToast({ code: 'SETTINGS_NOT_RESTORED' });
      }
    });

  const renderStep = () => {
    if (progress !== null) {
      return <BackupProgress progress={progress} onCancel={cancelTask} />;
    }
    if (file === null || (hasFailed && backup === null)) {
      return <ImportIntro onPickFile={handlePickFile} />;
    }
    if (backup === null) {
      return (
        <UnlockForm
          file={file}
          initialPassphrase={lastPassphrase}
          isPassphraseWrong={isPassphraseWrong}
          onSubmit={handleUnlock}
          onPickFile={handlePickFile}
        />
      );
    }
    return (
      <ImportConfirmation
        manifest={backup.manifest}
        currentCounts={currentCounts}
        onConfirm={handleConfirm}
      />
    );
  };

  return (
    <Screen header={<DetailHeader title={t('backup.import.screenTitle')} />}>
      {hasFailed && (
        <BackupError title={t('backup.import.failed')} error={error} />
      )}
      {renderStep()}
    </Screen>
  );
};

export default BackupImportFlow;
