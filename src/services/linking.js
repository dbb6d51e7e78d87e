import { Linking } from 'react-native';

/**
 * @typedef {object} LinkingService
 * @property {() => Promise<void>} openSystemSettings Opens this app's page.
 * @property {(url: string) => Promise<void>} openUrl Opens the system browser.
 */

/** @returns {LinkingService} */
export const createLinking = () => ({
  openSystemSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
});
