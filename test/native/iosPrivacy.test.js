import { readPlist } from './support/nativeFiles';
import { targets } from './support/xcodeProject';

const infoPlist = readPlist('ios/Hourgrove/Info.plist');
const privacyManifest = readPlist('ios/Hourgrove/PrivacyInfo.xcprivacy');

it('declares no collected data in the privacy manifest', () => {
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
});

it('declares no tracking in the privacy manifest', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

it('has entitlements only for HealthKit and Time Sensitive notifications', () => {
  const entitlements = targets
    .map(({ settings }) => settings.CODE_SIGN_ENTITLEMENTS)
    .filter(Boolean)
    .flatMap(filePath => Object.keys(readPlist(`ios/${filePath}`)));

  expect(entitlements).toEqual([
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.access',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

it.each([
  'NSCalendarsFullAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('has the usage string %s', key => {
  expect(infoPlist[key]).toMatch(/\w/);
});

it('requests approximate location by default', () => {
  expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

it('allows no cleartext request to an internet host', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
