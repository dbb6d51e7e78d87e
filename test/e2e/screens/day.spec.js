import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  advanceClock,
  getButton,
  openApp,
  setServiceState,
  test,
} from '../support/fixtures';
import { scrollToTop } from '../support/scrolling';

const openTodayTimeline = async page => {
  await getButton(page, 'Open today’s timeline').click();
  await getButton(page, 'Previous day').waitFor();
};

test('an ordinary day is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openTodayTimeline(page);
  await expect(page.getByRole('button', { name: /Running$/ })).toBeInViewport();
  await captureScreen(page, 'day-today');

  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'day-past');

  await scrollToTop(page.getByText('12:00', { exact: true }));
  await captureScreen(page, 'day-pause');

  await scrollToTop(page.getByText('24:00', { exact: true }));
  await captureScreen(page, 'day-totals');
});

test('a day with auto-stopped, planned or other-zone entries is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Start Run').click();
  await getButton(page, 'Stop Run').waitFor();
  await advanceClock(page, 200);
  await openTodayTimeline(page);
  await captureScreen(page, 'day-auto-stopped');

  // Entries that end after the earlier clock time are drawn as planned.
  await advanceClock(page, -140);
  await captureScreen(page, 'day-planned');

  await setServiceState(page, 'clock', { timeZone: 'Asia/Dubai' });
  await setServiceState(page, 'locale', { uses24HourClock: false });
  await captureScreen(page, 'day-other-zone');
});

test('a crowded day is accessible', async ({ page }) => {
  await openApp(page, 'scenario=crowded');
  await openTodayTimeline(page);
  await captureScreen(page, 'day-crowded');

  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'day-60-entries');

  await page
    .getByRole('button', { name: /moments from/ })
    .first()
    .click();
  await captureScreen(page, 'day-cluster');
});

for (const [hourCount, nextDate] of [
  [23, '2027-03-29'],
  [25, '2026-10-26'],
]) {
  test(`a daylight-saving day of ${hourCount} hours is accessible`, async ({
    page,
  }) => {
    await openApp(page, 'scenario=sample', `${nextDate}T12:00Z`);
    await openTodayTimeline(page);
    await getButton(page, 'Previous day').click();
    await page.getByText(/^The clocks go/).waitFor();
    await page.getByText('00:00', { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(page, `day-${hourCount}-hours`);
  });
}
