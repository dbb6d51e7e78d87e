import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  advanceClock,
  getButton,
  getControl,
  openApp,
  setServiceState,
  test,
} from '../support/fixtures';
import { scrollToCenter } from '../support/scrolling';

const BACKDROP_POSITION = { position: { x: 10, y: 10 } };

const closeSheet = page => getButton(page, 'Close').click(BACKDROP_POSITION);

test('Today with timers and menus is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Log Coffee').waitFor();
  await captureScreen(page, 'today-sample');

  await getButton(page, 'Pause Deep work').click();
  await getButton(page, 'Resume Deep work').waitFor();
  await captureScreen(page, 'today-paused');

  await getButton(page, 'Switch from Deep work').click();
  await captureScreen(page, 'today-switch');

  await getControl(page, 'radio', 'Meeting').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'today-sheet-stopped');

  await closeSheet(page);
  await getButton(page, 'Options for Work').click();
  await captureScreen(page, 'today-group-menu');
});

test('the entry sheet is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Flat white').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'today-sheet');

  await getControl(page, 'textbox', 'Amount').fill('1,200');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreen(page, 'today-sheet-invalid');

  await getControl(page, 'textbox', 'Amount').fill('300');
  await setServiceState(page, 'storage', {
    writeError: { message: 'disk full' },
  });
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'today-sheet-write-error');
});

test('an entry that needs details is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Log Walk').click();
  await getButton(page, 'Start a timer instead').waitFor();
  await captureScreen(page, 'today-sheet-required');

  await closeSheet(page);
  await getButton(page, 'Start Run').click();
  await getButton(page, 'Stop Run').waitFor();
  await advanceClock(page, 125);
  await page.getByText('2 entries today').waitFor();
  await getButton(page, 'Open today’s timeline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-needs-details');

  await getButton(page, 'Needs details').click();
  await captureScreen(page, 'today-needs-details-list');

  await page.getByRole('button', { name: /^Run at/ }).click();
  await page.getByText('Stopped automatically').waitFor();
  await captureScreen(page, 'entry-auto-stopped');
});

test('a crowded Today is accessible', async ({ page }) => {
  await openApp(page, 'scenario=crowded');
  await getButton(page, 'Log Coffee').waitFor();
  await captureScreen(page, 'today-crowded');

  await scrollToCenter(getButton(page, 'Log Weeding'));
  await captureScreen(page, 'today-crowded-groups');
});
