import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getControl,
  openApp,
  openTab,
  test,
} from '../support/fixtures';

test('History with records and its search is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openTab(page, 'History');
  await getButton(page, 'Previous month').waitFor();
  await captureScreen(page, 'history-sample');

  await getButton(page, 'January 2027, choose a month').click();
  await captureScreen(page, 'history-month-picker');

  await getControl(page, 'radio', 'October 2026').click();
  await page
    .getByRole('button', { name: /^Saturday 31 October/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-past-month');

  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-prompt');

  await page.getByLabel('Search your records').fill('CAFE');
  await expect(page.getByText('café', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByLabel('Search your records').fill('zeppelin');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'search-empty');
});

test('History without records is accessible', async ({ page }) => {
  await openApp(page, 'scenario=empty');
  await openTab(page, 'History');
  await page.getByText('No hours logged').waitFor();
  await captureScreen(page, 'history-empty');

  await getButton(page, 'Wed, nothing logged').click();
  await getButton(page, 'Fill in this day').waitFor();
  await captureScreen(page, 'day-empty');
});
