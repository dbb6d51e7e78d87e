import { scryptSync } from 'node:crypto';
import exifr from 'exifr';
import { addPhotosToForm } from '../support/addPhotosToForm';
import { PASSPHRASE, readPortableData } from '../support/backupActions';
import {
  chooseBackupFile,
  openYourData,
  renderYourData,
  submitExportForm,
  unlockBackup,
} from '../support/backupScreenActions';
import { BASIC_CATALOG } from '../support/builders';
import {
  listPhotoMembers,
  unpackIndependently,
} from '../support/independentAge';
import { BASELINE_JPEG, JPEG_WITH_LOCATION } from '../support/jpegFixtures';
import { attachPhotos } from '../support/photoActions';
import { expectAlert, pressButton, renderApp } from '../support/renderApp';

const readMetadata = jpeg =>
  exifr.parse(jpeg, { gps: true, xmp: true, mergeOutput: false });

// Keeps the production cost. scryptSync returns the key before `runStep` resolves.
const deriveKeysSynchronously = ({ crypto }) => {
  crypto.deriveScryptKey = async (password, salt, cost) =>
    scryptSync(password, salt, 32, { ...cost, maxmem: 2 ** 28 });
};

describe('backups', () => {
  it('has a fixture with a location in both EXIF and XMP', async () => {
    expect(await readMetadata(JPEG_WITH_LOCATION)).toMatchObject({
      gps: { latitude: 38.5, longitude: -9.25 },
      exif: { GPSLatitude: '38,30.0N' },
    });
  });

  it('exports an attached photo without its location', async () => {
    const testContext = await renderApp({
      records: BASIC_CATALOG,
      configureServices: deriveKeysSynchronously,
    });

    await pressButton('Log Coffee');
    await addPhotosToForm(testContext, [JPEG_WITH_LOCATION]);
    await pressButton('Save');
    await openYourData();
    await submitExportForm();

    const [{ bytes }] =
      testContext.services.documentPicker.state.savedDocuments;
    const [jpeg] = listPhotoMembers(
      await unpackIndependently(bytes, PASSPHRASE),
    );
    expect(await readMetadata(jpeg)).toBeUndefined();
    expect(jpeg.equals(BASELINE_JPEG)).toBe(true);
  });

  it('shows an error and changes nothing after a wrong passphrase', async () => {
    const testContext = await renderYourData();
    await submitExportForm();
    await pressButton('Done');
    const [{ bytes }] =
      testContext.services.documentPicker.state.savedDocuments;
    await attachPhotos(testContext, 'coffee-09:00', [BASELINE_JPEG]);
    const dataBefore = await readPortableData(testContext);

    await pressButton('Restore from a backup');
    await chooseBackupFile(testContext, bytes);
    await unlockBackup('wrong horse battery');

    expectAlert(/That passphrase doesn’t open this backup/);
    expect(await readPortableData(testContext)).toEqual(dataBefore);
  });
});
