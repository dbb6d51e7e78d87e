import { expect } from '@playwright/test';
import exifr from 'exifr';
import {
  listPhotoMembers,
  unpackIndependently,
} from '../../support/independentAge';
import { JPEG_WITH_LOCATION } from '../../support/jpegFixtures';
import {
  downloadBackup,
  openBackupOnNewInstallation,
  openYourDataRow,
  PASSPHRASE,
} from '../support/backupActions';
import { logCoffeeWithPhoto } from '../support/entryActions';
import { getButton, openApp, test } from '../support/fixtures';

let backup;

test.beforeEach(async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await logCoffeeWithPhoto(page, JPEG_WITH_LOCATION);
  await openYourDataRow(page, 'Export a backup');
  backup = await downloadBackup(page);
});

test('exports a photo without its location', async () => {
  const photos = listPhotoMembers(
    await unpackIndependently(backup, PASSPHRASE),
  );

  expect(photos).toHaveLength(1);
  expect(
    await exifr.parse(photos[0], { gps: true, xmp: true }),
  ).toBeUndefined();
});

test('restores a backup with a photo on a new installation', async ({
  page,
}) => {
  await openBackupOnNewInstallation(page, backup);
  await expect(page.getByLabel('Photos: 1')).toBeVisible();

  await getButton(page, 'Restore backup').click();

  await expect(getButton(page, 'Log Coffee')).toBeVisible();
});
