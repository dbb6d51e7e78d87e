import { Appearance } from 'react-native';

/**
 * Themes what the system draws for the app, such as pickers and alerts.
 *
 * @returns {{ setAppearance: (appearance: 'system' | 'light' | 'dark') => void }}
 */
export const createSystemAppearance = () => ({
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
});
