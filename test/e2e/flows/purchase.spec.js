import { expect } from '@playwright/test';
import { getButton, openApp, openTab, test } from '../support/fixtures';

test('keeps Insights unlocked after a purchase and a relaunch', async ({
  page,
}) => {
  await openApp(page, 'scenario=empty');
  await openTab(page, 'Insights');
  await getButton(page, 'Buy Pro for €14.99').click();
  await getButton(page, 'Edit charts').waitFor();

  await page.reload();
  await openTab(page, 'Insights');

  await expect(getButton(page, 'Edit charts')).toBeVisible();
});
