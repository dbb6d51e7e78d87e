import { expect } from '@playwright/test';
import exifr from 'exifr';
import {
  listPhotoMembers,
  unpackIndependently,
} from '../../support/independentAge';
import { JPEG_WITH_LOCATION } from '../../support/jpegFixtures';
import {
  chooseFiles,
  logCoffeeWithPhoto,
  openYourDataRow,
  PASSPHRASE,
  readDownload,
  submitExportForm,
  unlockBackup,
} from '../support/fileActions';
import { getButton, openApp, test } from '../support/fixtures';

test('moves a photo without its location to a new installation', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await logCoffeeWithPhoto(page, JPEG_WITH_LOCATION);

  await openYourDataRow(page, 'Export a backup');
  const backup = await readDownload(page, () => submitExportForm(page));
  const photos = listPhotoMembers(
    await unpackIndependently(backup, PASSPHRASE),
  );
  expect(photos).toHaveLength(1);
  expect(
    await exifr.parse(photos[0], { gps: true, xmp: true }),
  ).toBeUndefined();

  await page.goto('/?scenario=fresh');
  await getButton(page, 'I have a backup').click();
  await chooseFiles(page, 'Choose a backup file', { 'backup.zip.age': backup });
  await unlockBackup(page, PASSPHRASE);
  await expect(page.getByLabel('Photos: 1')).toBeVisible();
  await getButton(page, 'Restore backup').click();
  await expect(getButton(page, 'Log Coffee')).toBeVisible();
});
