import BootSplash from 'react-native-bootsplash';

/** @returns {{ hideSplash: () => Promise<void> }} */
export const createSplashScreen = () => ({
  hideSplash: () => BootSplash.hide({ fade: true }),
});
