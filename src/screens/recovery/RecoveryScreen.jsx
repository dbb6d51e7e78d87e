import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EraseDialog from '../../components/EraseDialog';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { showErrorToast } from '../../utils/toasts';

const RecoveryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { error } = useSyncExternalStore(runtime.subscribe, runtime.getState);
  const [isErasing, setIsErasing] = useState(false);

  const getCauseText = name =>
    t([
      `recovery.causes.${error.code}.${name}`,
      `recovery.causes.OTHER.${name}`,
    ]);

  const handleRetry = async () => {
    const { status } = await runtime.openStore();
    if (status === 'failed') {
      showErrorToast({ code: 'STORAGE_RETRY_FAILED' });
    }
  };

  return (
    <Screen>
      <View className="grow justify-center py-6">
        <Hero
          icon={faTriangleExclamation}
          title={getCauseText('title')}
          message={getCauseText('message')}
          heightRatio={0.2}
        />
      </View>
      <Button title={t('common.retry')} onPress={handleRetry} />
      {/* In a build without encryption, both would delete records and then fail. */}
      {error.code !== 'STORAGE_NOT_ENCRYPTED' && (
        <>
          <Button
            title={t('recovery.restore')}
            variant="secondary"
            onPress={() => navigation.navigate('RecoveryImport')}
          />
          <Button
            title={t('erase.action')}
            variant="destructiveText"
            size="small"
            onPress={() => setIsErasing(true)}
          />
        </>
      )}
      {isErasing && <EraseDialog onCancel={() => setIsErasing(false)} />}
    </Screen>
  );
};

export default RecoveryScreen;
