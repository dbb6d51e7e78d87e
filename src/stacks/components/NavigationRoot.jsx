import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import ErrorBoundary from '../../components/ErrorBoundary';
import ToastHost from '../../components/ToastHost';
import { OverlayProvider } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

/** Surrounds a navigator with overlays, toasts and render-error recovery. */
const NavigationRoot = ({ children }) => {
  const { splashScreen } = useServices();
  const { colors, colorScheme } = useTheme();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);

  return (
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme}>
        <OverlayProvider>{children}</OverlayProvider>
        <ToastHost />
      </NavigationContainer>
    </ErrorBoundary>
  );
};

export default NavigationRoot;
