import { readFileSync } from 'node:fs';
import { MINUTES_PER_DAY } from '../../../src/domain/durations';
import { BASELINE_JPEG } from '../../support/jpegFixtures';
import {
  fillPassphrase,
  openYourDataRow,
  PASSPHRASE,
  submitExportForm,
  unlockBackup,
} from '../support/backupActions';
import { captureScreen } from '../support/captureScreen';
import { chooseFiles, suspendFileOperation } from '../support/fileActions';
import {
  advanceClock,
  getButton,
  openApp,
  setServiceState,
  test,
} from '../support/fixtures';

test('each step of an export is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openYourDataRow(page, 'Export entries as CSV');
  await captureScreen(page, 'backup-csv-warning');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Export a backup').click();
  await captureScreen(page, 'backup-export-form');

  await fillPassphrase(page, 'short');
  await getButton(page, 'Create backup').click();
  await captureScreen(page, 'backup-export-invalid');

  await setServiceState(page, 'documentPicker', {
    saveError: { message: 'Drive removed' },
  });
  const resumeExport = await suspendFileOperation(page, 'listFileNames');
  await submitExportForm(page);
  await page.getByText('Encrypting your records').waitFor();
  await captureScreen(page, 'backup-export-progress');

  await resumeExport();
  await page.getByText('Not saved yet').waitFor();
  await captureScreen(page, 'backup-export-unsaved');

  await setServiceState(page, 'documentPicker', { saveError: null });
  await getButton(page, 'Choose where to save').click();
  await page.getByText('Backup saved').waitFor();
  await captureScreen(page, 'backup-export-saved');
});

test('each step of an import is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openYourDataRow(page, 'Restore from a backup');
  await captureScreen(page, 'backup-import-intro');

  await chooseFiles(page, 'Choose a backup file', {
    'photo.jpg': BASELINE_JPEG,
  });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-import-foreign-file');

  await chooseFiles(page, 'Choose a backup file', {
    'hourgrove-2027-01-14.zip.age': readFileSync(
      'test/fixtures/version-1.zip.age',
    ),
  });
  await getButton(page, 'Unlock backup').waitFor();
  await captureScreen(page, 'backup-import-passphrase');

  await unlockBackup(page, 'wrong horse battery');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-import-wrong-passphrase');

  await unlockBackup(page, PASSPHRASE);
  await getButton(page, 'Replace everything').waitFor();
  await captureScreen(page, 'backup-import-confirmation');
});

test('the backup reminder is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Log Coffee').click();
  await getButton(page, 'Save').click();
  await advanceClock(page, 15 * MINUTES_PER_DAY);
  await getButton(page, 'Back up now').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-reminder');
});
