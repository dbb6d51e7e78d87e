import { createFakeAppState } from './fakeAppState';
import { createFakeCalendarSource } from './fakeCalendarSource';
import { createFakeClock } from './fakeClock';
import { createFakeDeviceSecurity } from './fakeDeviceSecurity';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeLinking } from './fakeLinking';
import { createFakeLiveActivity } from './fakeLiveActivity';
import { createFakeLocale } from './fakeLocale';
import { createFakeLocationSource } from './fakeLocationSource';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePurchaseStore } from './fakePurchaseStore';
import { createFakeSplashScreen } from './fakeSplashScreen';
import { createFakeSystemAppearance } from './fakeSystemAppearance';
import { createFakeWatchConnection } from './fakeWatchConnection';
import { createFakeWeatherSource } from './fakeWeatherSource';

/** The fakes that tests and the preview share. Each exposes a mutable `state`. */
export const createFakeDeviceServices = timeZone => {
  const clock = createFakeClock(timeZone);

  return {
    clock,
    appState: createFakeAppState(),
    calendarSource: createFakeCalendarSource(clock),
    deviceSecurity: createFakeDeviceSecurity(),
    haptics: createFakeHaptics(),
    healthSource: createFakeHealthSource(clock),
    linking: createFakeLinking(),
    liveActivity: createFakeLiveActivity(),
    locale: createFakeLocale(),
    locationSource: createFakeLocationSource(),
    notifier: createFakeNotifier(clock),
    purchaseStore: createFakePurchaseStore(),
    splashScreen: createFakeSplashScreen(),
    systemAppearance: createFakeSystemAppearance(),
    watchConnection: createFakeWatchConnection(),
    weatherSource: createFakeWeatherSource(),
  };
};
