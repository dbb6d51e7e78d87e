import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends each new, non-empty `message` to the screen reader. `aria-live` does not
 * suffice: iOS has no live regions, and Text ignores the prop on Android.
 */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
