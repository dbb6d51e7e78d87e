import { expect } from '@playwright/test';
import { JPEG_WITH_LOCATION } from '../../support/jpegFixtures';
import { downloadBackup, openYourDataRow } from '../support/backupActions';
import { logCoffeeWithPhoto } from '../support/entryActions';
import {
  fillInput,
  getButton,
  openApp,
  openTab,
  test,
} from '../support/fixtures';

test('the free features make no request outside their own origin', async ({
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  page.on('request', request =>
    requestedOrigins.add(new URL(request.url()).origin),
  );

  await openApp(page, 'scenario=fresh');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  for (const name of ['Health', 'Calendar', 'Location', 'Notifications']) {
    await getButton(page, `Allow ${name}`).click();
  }
  await getButton(page, 'Get started').click();

  await getButton(page, 'Add Food and drink').click();
  await logCoffeeWithPhoto(page, JPEG_WITH_LOCATION);

  await openTab(page, 'Focus');
  await getButton(page, 'Start focus').click();
  await openTab(page, 'History');
  await getButton(page, 'Search').click();
  await fillInput(page, 'Search your records', 'coffee');
  await getButton(page, /^Today, Coffee, /).waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Insights');
  await openYourDataRow(page, 'Export a backup');
  await downloadBackup(page);
  await getButton(page, 'Done').click();

  expect([...requestedOrigins]).toEqual([baseURL]);
  // The preview's weather source is a fake, so its calls appear only in the app's
  // network log.
  await expect(getButton(page, 'Nothing this week')).toBeVisible();
});
