import { readPlist } from './support/nativeFiles';
import { readFunction } from './support/readFunction';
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
  // Upload validation finds requestAlwaysAuthorization in the geolocation package.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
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

it.each([
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
  'UIBackgroundModes',
])('does not declare %s', key => {
  expect(infoPlist).not.toHaveProperty(key);
});

describe('the app switcher cover', () => {
  const SCENE_DELEGATE_PATH = 'ios/Hourgrove/SceneDelegate.swift';

  it('belongs to the delegate of the only scene', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
    ).toMatchObject({
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    });
  });

  it('is shown when the scene resigns active', () => {
    expect(
      readFunction(SCENE_DELEGATE_PATH, 'sceneWillResignActive'),
    ).toContain('cover.isHidden = false');
  });

  it('is above alerts', () => {
    expect(
      readFunction(SCENE_DELEGATE_PATH, 'sceneWillResignActive'),
    ).toContain('cover.windowLevel = .alert + 1');
  });

  it('is hidden when the scene becomes active', () => {
    expect(readFunction(SCENE_DELEGATE_PATH, 'sceneDidBecomeActive')).toContain(
      'coverWindow?.isHidden = true',
    );
  });
});

describe('the URL session', () => {
  const APP_DELEGATE_PATH = 'ios/Hourgrove/AppDelegate.swift';

  it('is configured on launch', () => {
    expect(readFunction(APP_DELEGATE_PATH, 'application')).toContain(
      'disableUrlStorage()',
    );
  });

  it.each([
    [
      "replaces React Native's default",
      'RCTSetCustomNSURLSessionConfigurationProvider',
    ],
    ['is ephemeral', 'URLSessionConfiguration.ephemeral'],
    ['has no cache', 'configuration.urlCache = nil'],
    ['has no cookie storage', 'configuration.httpCookieStorage = nil'],
    [
      'has no shared cache to fall back on',
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0,',
    ],
  ])('%s', (_description, expectedSource) => {
    expect(readFunction(APP_DELEGATE_PATH, 'disableUrlStorage')).toContain(
      expectedSource,
    );
  });
});
