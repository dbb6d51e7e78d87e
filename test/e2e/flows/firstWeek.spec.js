import { expect } from '@playwright/test';
import {
  downloadBackup,
  openBackupOnNewInstallation,
} from '../support/backupActions';
import { saveEntrySheet } from '../support/entryActions';
import {
  fillInput,
  getButton,
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';
import { openGroupEditor } from '../support/groupActions';

/** Fixes the clock at `time`, so that durations do not depend on the test's speed. */
const setClock = async (page, time, timeZone = 'Europe/Berlin') => {
  await page.clock.setFixedTime(time);
  await setServiceState(page, 'clock', { timeZone });
};

/** Runs a timer until 06:50 on Tuesday, and leaves its entry sheet open. */
const runOvernightTimer = async (page, activityName, startTime) => {
  await setClock(page, `2027-01-11T${startTime}+01:00`);
  await getButton(page, `Start ${activityName}`).click();
  await getButton(page, `Stop ${activityName}`).waitFor();
  await setClock(page, '2027-01-12T06:50+01:00');
  await getButton(page, `Stop ${activityName}`).click();
};

test.beforeEach(async ({ page }) => {
  await openApp(page, 'scenario=fresh', '2027-01-11T08:00+01:00');
  await getButton(page, 'Skip').click();
});

test('ends a forgotten timer on the previous day at the picked time', async ({
  page,
}) => {
  await getButton(page, 'Add Work').click();
  await runOvernightTimer(page, 'Deep work', '09:00');

  await getControl(page, 'radio', 'Another time').click();
  await fillInput(page, 'Time', '17:30');
  await getButton(page, 'Done').click();
  await saveEntrySheet(page);

  await openTab(page, 'History');
  await expect(getButton(page, 'Mon, 8h 30m logged')).toBeVisible();
  await expect(getButton(page, 'Today, nothing logged')).toBeVisible();
});

test('keeps the local date and time of an entry from another time zone', async ({
  page,
}) => {
  await getButton(page, 'Add Food and drink').click();
  await setClock(page, '2027-01-13T19:30-05:00', 'America/New_York');
  await getButton(page, 'Log Meal').click();
  await saveEntrySheet(page);

  await setClock(page, '2027-01-15T10:00+01:00');
  await openTab(page, 'History');
  await getButton(page, 'Wed, 1 moment').click();

  await expect(getButton(page, 'Meal, 19:30, New York time')).toBeVisible();
});

test('removes the hours of a deleted group from a mounted History tab', async ({
  page,
}) => {
  await getButton(page, 'Add Rest').click();
  await runOvernightTimer(page, 'Sleep', '22:45');
  await saveEntrySheet(page);
  await openTab(page, 'History');
  await getButton(page, 'Today, 6h 50m logged').waitFor();

  await openTab(page, 'Today');
  await openGroupEditor(page, 'Rest');
  await getButton(page, 'Delete group').click();
  await getButton(page, 'Delete').click();

  await openTab(page, 'History');
  await expect(page.getByText('No hours logged')).toBeVisible();
});

test('restores an overnight entry on a new installation after the backup reminder', async ({
  page,
}) => {
  await getButton(page, 'Add Rest').click();
  await runOvernightTimer(page, 'Sleep', '22:45');
  await saveEntrySheet(page);
  await setClock(page, '2027-01-26T09:00+01:00');
  await getButton(page, 'Back up now').click();
  const backup = await downloadBackup(page);

  await openBackupOnNewInstallation(page, backup);
  await getButton(page, 'Restore backup').click();

  await openTab(page, 'History');
  await expect(
    getButton(page, 'Monday 11 January, 1h 15m logged'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Tuesday 12 January, 6h 50m logged'),
  ).toBeVisible();
});
