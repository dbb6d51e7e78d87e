import { useRuntime } from '../../context/RuntimeContext';
import BackupImportFlow from '../backup/components/BackupImportFlow';

/** The unreadable storage is erased only after the backup has been verified. */
const RecoveryImportScreen = () => {
  const runtime = useRuntime();

  return (
    <BackupImportFlow
      currentCounts={null}
      dispatchImport={runtime.replaceFailedStorage}
    />
  );
};

export default RecoveryImportScreen;
