import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useIsTopOverlay } from '../context/OverlayContext';
import { useAndroidBack } from '../hooks/useAndroidBack';

const FADE_DURATION_MS = 140;

/**
 * Draws `children` above the whole app on a dimmed backdrop while mounted.
 * `onClose` receives a backdrop tap, Android back and the VoiceOver escape
 * gesture. `children` render in a portal, outside the caller's own contexts.
 */
const Overlay = ({ label, onClose, children }) => {
  const { t } = useTranslation();
  const isTopOverlay = useIsTopOverlay();

  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-modal={isTopOverlay}
        aria-hidden={!isTopOverlay}
        accessibilityViewIsModal={isTopOverlay}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          className="absolute inset-0 bg-scrim/50"
          onPress={onClose}
        />
        {children}
      </Animated.View>
    </Portal>
  );
};

export default Overlay;
