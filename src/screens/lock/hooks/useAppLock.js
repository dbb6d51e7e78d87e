import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useSetting } from '../../../hooks/useSettings';

/** Locks on launch and in the background, and prompts once on each return. */
export const useAppLock = () => {
  const { t } = useTranslation();
  const { appState, deviceSecurity } = useServices();
  const isEnabled = useSetting('isAppLockEnabled');
  const [isLocked, setIsLocked] = useState(isEnabled);

  // The system prompt itself causes app state events: a foreground event on
  // iOS, and also a background event for Android's passcode screen.
  const shouldPromptRef = useRef(isEnabled);
  const isPromptOpenRef = useRef(false);

  const unlockApp = async () => {
    if (isPromptOpenRef.current) {
      return;
    }
    isPromptOpenRef.current = true;
    try {
      const outcome = await deviceSecurity.authenticateUser(t('lock.reason'));
      // Removing the device passcode requires it, so 'unavailable' also unlocks.
      setIsLocked(outcome === 'cancelled');
    } finally {
      isPromptOpenRef.current = false;
    }
  };

  const handleForeground = useEffectEvent(() => {
    if (shouldPromptRef.current) {
      shouldPromptRef.current = false;
      unlockApp();
    }
  });

  const handleBackground = useEffectEvent(() => {
    if (isEnabled && !isPromptOpenRef.current) {
      shouldPromptRef.current = true;
      setIsLocked(true);
      Keyboard.dismiss();
    }
  });

  useEffect(() => {
    handleForeground();
    const removeForegroundListener =
      appState.subscribeToForeground(handleForeground);
    const removeBackgroundListener =
      appState.subscribeToBackground(handleBackground);
    return () => {
      removeForegroundListener();
      removeBackgroundListener();
    };
  }, [appState]);

  return { isLocked, unlockApp };
};
