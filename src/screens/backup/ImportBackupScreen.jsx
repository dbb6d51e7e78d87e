import { useDispatch } from 'react-redux';
import { useSetting } from '../../hooks/useSettings';
import { useGetStorageSummaryQuery } from '../../store/storageApi';
import BackupImportFlow from './components/BackupImportFlow';

const ImportBackupScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { data: currentCounts = null } = useGetStorageSummaryQuery();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');

  const dispatchImport = async thunk => {
    const result = await dispatch(thunk);
    // During onboarding, the navigator replaces this screen by itself.
    if (hasCompletedOnboarding && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'TodayTab' });
    }
    return result;
  };

  return (
    <BackupImportFlow
      currentCounts={currentCounts}
      dispatchImport={dispatchImport}
    />
  );
};

export default ImportBackupScreen;
