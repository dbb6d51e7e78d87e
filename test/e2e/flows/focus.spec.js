import { expect } from '@playwright/test';
import { getButton, openApp, openTab, test } from '../support/fixtures';

test('completes a focus session across a reload, and ends the next with a hold', async ({
  page,
}) => {
  await openApp(page, 'scenario=empty');
  await openTab(page, 'Focus');
  await getButton(page, 'Start focus').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('10:00');

  await page.reload();
  await openTab(page, 'Focus');
  await expect(page.getByRole('timer')).toContainText(/14:\d\d/);

  await page.clock.fastForward('15:00');
  await getButton(page, 'Skip break').click();
  await expect(page.getByText('Session 2 of 4')).toBeVisible();
  await page.clock.fastForward('01:00');
  await getButton(page, 'Start focus').click();

  const holdProgress = page.getByTestId('hold-progress');
  await getButton(page, 'Hold to end').click({ delay: 200 });
  await page.clock.fastForward('00:02');
  await expect(holdProgress).toBeHidden();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await page.mouse.down();
  await expect(holdProgress).toBeVisible();
  await expect(getButton(page, 'Start focus')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('timer')).toContainText('Ready');
  await expect(page.getByText('1 of 4', { exact: true })).toBeVisible();
});
