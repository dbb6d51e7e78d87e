import { trigger } from 'react-native-haptic-feedback';

/** @returns {{ playImpact: () => void, playSuccess: () => void }} */
export const createHaptics = () => ({
  playImpact: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
});
