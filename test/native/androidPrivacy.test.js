import { listMergedPermissions } from './support/androidPermissions';
import {
  ANDROID_MANIFEST_PATH,
  KOTLIN_DIRECTORY,
  readXml,
} from './support/nativeFiles';
import { readFunction } from './support/readFunction';

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_DISTANCE',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_FLOORS_CLIMBED',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_OXYGEN_SATURATION',
  'android.permission.health.READ_RESPIRATORY_RATE',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_WEIGHT',
  'com.android.vending.BILLING',
];

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const { application } = readXml(ANDROID_MANIFEST_PATH).manifest;

it('requests exactly the allowed permissions, including those of libraries', () => {
  expect(listMergedPermissions()).toEqual(ALLOWED_PERMISSIONS);
});

it('turns off Android backup', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    fullBackupContent: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  transferMode => {
    const rules = readXml(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );

    expect(rules['data-extraction-rules'][transferMode]).toEqual({
      exclude: BACKUP_DOMAINS.map(domain => ({ domain, path: '.' })),
    });
  },
);

it("removes the service that uploads Play Billing's logs", () => {
  expect(application.service).toContainEqual({
    name: 'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    node: 'remove',
  });
});

describe('the app switcher thumbnail', () => {
  const ACTIVITY_PATH = `${KOTLIN_DIRECTORY}/MainActivity.kt`;

  it('is hidden when the activity is created', () => {
    expect(readFunction(ACTIVITY_PATH, 'onCreate')).toContain(
      'hideContentFromAppSwitcher()',
    );
  });

  it.each([
    ['from Android 13', 'setRecentsScreenshotEnabled(false)'],
    ['before Android 13', 'addFlags(WindowManager.LayoutParams.FLAG_SECURE)'],
  ])('is hidden %s by %s', (_versions, expectedSource) => {
    expect(readFunction(ACTIVITY_PATH, 'hideContentFromAppSwitcher')).toContain(
      expectedSource,
    );
  });
});

describe('the HTTP client', () => {
  it('is installed before React Native loads', () => {
    expect(
      readFunction(`${KOTLIN_DIRECTORY}/MainApplication.kt`, 'onCreate'),
    ).toMatch(
      /setOkHttpClientFactory { createStatelessHttpClient\(\) }[^]*loadReactNative/,
    );
  });

  it.each([
    ['cache', '.cache(null)'],
    ['cookie storage', '.cookieJar(EmptyCookieJar)'],
  ])('has no %s', (_storageName, expectedSource) => {
    expect(
      readFunction(
        `${KOTLIN_DIRECTORY}/StatelessHttpClient.kt`,
        'createStatelessHttpClient',
      ),
    ).toContain(expectedSource);
  });
});
