import { chooseFiles, readDownload } from './fileActions';
import { getButton, openTab } from './fixtures';

export const PASSPHRASE = 'correct horse battery';

export const openYourDataRow = async (page, rowName) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Your data').click();
  await getButton(page, rowName).click();
};

export const fillPassphrase = (page, passphrase) =>
  page.getByLabel('Passphrase', { exact: true }).fill(passphrase);

export const submitExportForm = async page => {
  await fillPassphrase(page, PASSPHRASE);
  await page.getByLabel('Repeat passphrase', { exact: true }).fill(PASSPHRASE);
  await getButton(page, 'Create backup').click();
};

/** Submits the open export form, and resolves to the bytes of the backup. */
export const downloadBackup = page =>
  readDownload(page, () => submitExportForm(page));

export const unlockBackup = async (page, passphrase) => {
  await fillPassphrase(page, passphrase);
  await getButton(page, 'Unlock backup').click();
};

/** Erases the preview, and stops at the confirmation of restoring `backup`. */
export const openBackupOnNewInstallation = async (page, backup) => {
  await page.goto('/?scenario=fresh');
  await getButton(page, 'I have a backup').click();
  await chooseFiles(page, 'Choose a backup file', { 'backup.zip.age': backup });
  await unlockBackup(page, PASSPHRASE);
};
