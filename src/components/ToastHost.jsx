import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useServices } from '../context/ServicesContext';
import { InverseTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import ToastCard from './ToastCard';

// The height of ScreenHeader, the taller of the two headers.
const HEADER_HEIGHT = 74;
// A screen that closes after a save shows its toast during that navigation.
const NAVIGATION_GRACE_PERIOD_MS = 1000;

// The library keeps a hidden toast mounted, where a screen reader would find it.
const renderToast = ({ isVisible, type, text1, props, hide }) =>
  isVisible && (
    <InverseTheme className="mx-4 self-stretch">
      <ToastCard
        type={type}
        message={text1}
        actions={props.actions}
        onHide={hide}
      />
    </InverseTheme>
  );

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

/** Shows toasts between the header and the tab bar, until the user navigates. */
const ToastHost = () => {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset({ hasTabBar: true });
  const shownAtRef = useRef(0);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        const visibleMs = clock.getCurrentTime() - shownAtRef.current;
        if (visibleMs > NAVIGATION_GRACE_PERIOD_MS) {
          Toast.hide();
        }
      }),
    [clock, navigation],
  );

  const handleShow = () => {
    shownAtRef.current = clock.getCurrentTime();
  };

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + HEADER_HEIGHT}
      bottomOffset={bottomInset}
      onShow={handleShow}
    />
  );
};

export default ToastHost;
