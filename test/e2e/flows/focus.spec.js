import { expect } from '@playwright/test';
import { getButton, openApp, openTab, test } from '../support/fixtures';

const SHORT_PRESS_MS = 200;

test.beforeEach(async ({ page }) => {
  await openApp(page, 'scenario=empty');
  await openTab(page, 'Focus');
  await getButton(page, 'Start focus').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

const startSecondSession = async page => {
  await page.clock.fastForward('25:00');
  await getButton(page, 'Skip break').click();
  await page.getByText('Session 2 of 4').waitFor();
  // The double-tap guard ignores the next press until the clock has advanced.
  await page.clock.fastForward('01:00');
  await getButton(page, 'Start focus').click();
};

test('continues and completes a focus session across a reload', async ({
  page,
}) => {
  await page.clock.fastForward('10:00');

  await page.reload();
  await openTab(page, 'Focus');
  await expect(page.getByRole('timer')).toContainText(/14:\d\d/);

  await page.clock.fastForward('15:00');
  await getButton(page, 'Skip break').click();
  await expect(page.getByText('Session 2 of 4')).toBeVisible();
});

test('keeps a session running after a short press of Hold to end', async ({
  page,
}) => {
  await getButton(page, 'Hold to end').click({ delay: SHORT_PRESS_MS });
  await page.clock.fastForward('00:02');

  await expect(page.getByTestId('hold-progress')).toBeHidden();
  await expect(getButton(page, 'Pause')).toBeVisible();
  // Commands are serial, so a pause fails if the press has queued an end.
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('ends a session with a hold, without counting it', async ({ page }) => {
  await startSecondSession(page);

  await getButton(page, 'Hold to end').hover();
  await page.mouse.down();
  await expect(page.getByTestId('hold-progress')).toBeVisible();
  await expect(getButton(page, 'Start focus')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('timer')).toContainText('Ready');
  await expect(page.getByText('1 of 4', { exact: true })).toBeVisible();
});
