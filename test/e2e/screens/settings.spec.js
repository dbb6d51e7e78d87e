import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';

test('each onboarding page is accessible', async ({ page }) => {
  await openApp(page, 'scenario=fresh');
  await captureScreen(page, 'onboarding-privacy');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-backup');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow Notifications').click();
  await captureScreen(page, 'onboarding-permissions');
});

test('Settings with its information screens is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await setServiceState(page, 'healthSource', {
    permissionStatus: 'unavailable',
  });
  await setServiceState(page, 'locationSource', { permissionStatus: 'denied' });
  await getButton(page, 'Permissions').click();
  await captureScreen(page, 'settings-permissions');
  await getButton(page, 'Back').click();

  await getButton(page, 'Disclaimer').click();
  await captureScreen(page, 'settings-disclaimer');
  await getButton(page, 'Back').click();

  await getButton(page, 'About').click();
  await captureScreen(page, 'settings-about');
  await getButton(page, 'Licences').click();
  await captureScreen(page, 'settings-licences');
  await getButton(page, '@babel/runtime').click();
  await captureScreen(page, 'settings-licence-text');
});

test('Your data with erasing and the app lock is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await openTab(page, 'Settings');
  await getButton(page, 'Your data').click();
  await captureScreen(page, 'your-data');
  await getButton(page, 'Nothing this week').click();
  await captureScreen(page, 'your-data-network-log-empty');
  await getButton(page, 'Back').click();

  await getControl(page, 'switch', 'Lock the app').click();
  await getButton(page, 'Erase everything').click();
  await captureScreen(page, 'your-data-erase');

  await setServiceState(page, 'deviceSecurity', { outcome: 'cancelled' });
  await page.reload();
  await getButton(page, 'Unlock').waitFor();
  await captureScreen(page, 'your-data-locked');
});

test('choosing a weather source is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await setServiceState(page, 'locationSource', { permissionStatus: 'denied' });
  await openTab(page, 'Settings');
  await getButton(page, 'Weather').click();
  await captureScreen(page, 'weather-location-denied');
  await getControl(page, 'radio', 'A city').click();
  await captureScreen(page, 'weather-city-empty');
  await page.getByLabel('City name').fill('port');
  await captureScreen(page, 'weather-city-results');
});

test('the network log is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample&pro=1');
  await openTab(page, 'Insights');
  await page.getByText('Lisbon').first().waitFor();
  await openTab(page, 'Settings');
  await getButton(page, 'Your data').click();
  await getButton(page, /weather request/).click();
  await captureScreen(page, 'your-data-network-log');
});

test('the recovery screen is accessible', async ({ page }) => {
  await openApp(page, 'scenario=empty');
  await setServiceState(page, 'storage', {
    openError: { code: 'STORAGE_KEY_MISSING' },
  });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recovery');
});
