import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteExportFiles } from '../../backup/exportFiles';
import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { createBackupFile, saveBackupFile } from '../../store/exportBackup';
import BackupProgress from './components/BackupProgress';
import ExportForm from './components/ExportForm';
import ExportResult from './components/ExportResult';
import { useBackupTask } from './hooks/useBackupTask';

const ExportBackupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { progress, error, runTask, cancelTask } =
    useBackupTask(deleteExportFiles);
  const [lastPassphrase, setLastPassphrase] = useState('');
  const [backup, setBackup] = useState(null);
  const [isSaved, setIsSaved] = useState(false);

  const handleSave = createdBackup =>
    runTask('saving', async () => {
      if (await dispatch(saveBackupFile(createdBackup))) {
        setIsSaved(true);
        haptics.playSuccess();
      }
    });

  const handleExport = async passphrase => {
    setLastPassphrase(passphrase);
    const createdBackup = await runTask('preparing', reportProgress =>
      dispatch(createBackupFile({ passphrase, reportProgress })),
    );
    if (createdBackup !== null) {
      setBackup(createdBackup);
      await handleSave(createdBackup);
    }
  };

  const renderStep = () => {
    if (progress !== null) {
      return <BackupProgress progress={progress} onCancel={cancelTask} />;
    }
    if (backup === null) {
      return (
        <ExportForm
          initialPassphrase={lastPassphrase}
          error={error}
          onSubmit={handleExport}
        />
      );
    }
    return (
      <ExportResult
        backup={backup}
        isSaved={isSaved}
        error={error}
        onSave={() => handleSave(backup)}
        onDone={() => navigation.goBack()}
      />
    );
  };

  return (
    <Screen header={<DetailHeader title={t('backup.export.screenTitle')} />}>
      {renderStep()}
    </Screen>
  );
};

export default ExportBackupScreen;
