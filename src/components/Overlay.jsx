import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useIsTopOverlay } from '../context/OverlayContext';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';

const FADE_DURATION_MS = 140;
const ENTERING = FadeIn.duration(FADE_DURATION_MS);
const EXITING = FadeOut.duration(FADE_DURATION_MS);

/**
 * Draws `children` above the navigator on a dimmed backdrop while mounted.
 * `onClose` receives a backdrop tap, Android back and the VoiceOver escape
 * gesture. `children` render in a portal, outside the caller's own contexts.
 */
const Overlay = ({ label, onClose, children }) => {
  const { t } = useTranslation();
  const isTopOverlay = useIsTopOverlay();

  useAndroidBack(onClose);
  useAnnouncement(label);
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
        entering={ENTERING}
        exiting={EXITING}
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
