import './global.css';
import { useEffect, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceProvider } from './src/context/DeviceContext';
import { RuntimeContext } from './src/context/RuntimeContext';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useSetting } from './src/hooks/useSettings';
import i18n from './src/localization/i18n';
import AppLockGate from './src/screens/lock/AppLockGate';
import NavigationRoot from './src/stacks/components/NavigationRoot';
import RecoveryStack from './src/stacks/RecoveryStack';
import RootNavigator from './src/stacks/RootNavigator';

const MainApp = () => {
  const { systemAppearance } = useServices();
  const appearance = useSetting('appearance');

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppLockGate>
        <NavigationRoot>
          <RootNavigator />
        </NavigationRoot>
      </AppLockGate>
    </ThemeProvider>
  );
};

const RecoveryApp = () => (
  <ThemeProvider appearance="system">
    <NavigationRoot>
      <RecoveryStack />
    </NavigationRoot>
  </ThemeProvider>
);

const App = ({ runtime }) => {
  const { status, store } = useSyncExternalStore(
    runtime.subscribe,
    runtime.getState,
  );

  useEffect(() => {
    runtime.openStore();
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <ServicesContext value={runtime.services}>
              <DeviceProvider>
                {status === 'closed' && <ThemeProvider appearance="system" />}
                {status === 'failed' && <RecoveryApp />}
                {status === 'ready' && (
                  <Provider store={store}>
                    <MainApp />
                  </Provider>
                )}
              </DeviceProvider>
            </ServicesContext>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
