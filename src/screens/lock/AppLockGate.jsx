import { BackHandler, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppLock } from './hooks/useAppLock';
import LockScreen from './LockScreen';

/** `children` stay mounted under the lock, so that unsaved input survives it. */
const AppLockGate = ({ children }) => {
  const { isLocked, unlockApp } = useAppLock();

  // Otherwise back would close the screens and sheets under the lock.
  useAndroidBack(() => BackHandler.exitApp(), isLocked);

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={isLocked}>
        {children}
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen onUnlock={unlockApp} />
        </View>
      )}
    </>
  );
};

export default AppLockGate;
