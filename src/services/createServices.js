import { createAppState } from './appState';
import { createCalendarSource } from './calendarSource';
import { createClock } from './clock';
import { createCrypto } from './crypto';
import { createDateTimePicker } from './dateTimePicker';
import { createDeviceSecurity } from './deviceSecurity';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createHealthSource } from './healthSource';
import { createImagePicker } from './imagePicker';
import { createImageResizer } from './imageResizer';
import { createLinking } from './linking';
import { createLiveActivity } from './liveActivity';
import { createLocale } from './locale';
import { createLocationSource } from './locationSource';
import { createNotifier } from './notifier';
import { createPurchaseStore } from './purchaseStore';
import { createSplashScreen } from './splashScreen';
import { createStorage } from './storage';
import { createSystemAppearance } from './systemAppearance';
import { createWatchConnection } from './watchConnection';
import { createWeatherSource } from './weatherSource';

/** Returns the phone's implementation of every service. */
export const createServices = () => ({
  appState: createAppState(),
  calendarSource: createCalendarSource(),
  clock: createClock(),
  crypto: createCrypto(),
  dateTimePicker: createDateTimePicker(),
  deviceSecurity: createDeviceSecurity(),
  documentPicker: createDocumentPicker(),
  fileSystem: createFileSystem(),
  haptics: createHaptics(),
  healthSource: createHealthSource(),
  imagePicker: createImagePicker(),
  imageResizer: createImageResizer(),
  linking: createLinking(),
  liveActivity: createLiveActivity(),
  locale: createLocale(),
  locationSource: createLocationSource(),
  notifier: createNotifier(),
  purchaseStore: createPurchaseStore(),
  splashScreen: createSplashScreen(),
  storage: createStorage(),
  systemAppearance: createSystemAppearance(),
  watchConnection: createWatchConnection(),
  weatherSource: createWeatherSource(),
});
