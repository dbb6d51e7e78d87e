import { expect } from '@playwright/test';
import {
  getButton,
  getControl,
  openApp,
  openTab,
  test,
} from '../support/fixtures';

test('fills a gap of a past day in three taps', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openTab(page, 'History');
  await page.getByRole('button', { name: /^Wed, / }).click();
  const gap = page.getByRole('button', { name: /not logged/ }).first();
  const gapLabel = await gap.getAttribute('aria-label');
  const [duration, timeRange] = gapLabel.split(' not logged, ');

  await gap.click();
  await getControl(page, 'radio', 'Read').click();
  await getButton(page, 'Save').click();

  await expect(
    getButton(page, `Read, ${timeRange}, ${duration}`),
  ).toBeVisible();
  await expect(getButton(page, gapLabel)).toBeHidden();
});
