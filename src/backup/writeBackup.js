import packageInfo from '../../package.json';
import { countRows } from '../database/backupRepository';
import { ENTRY_TABLE } from '../database/entryRepository';
import { listOwnedPhotos } from '../database/photoRepository';
import { readPhotoFile } from '../photos/photoFiles';
import { encodeUtf8 } from '../utils/bytes';
import { assertBackupSize, assertFreeSpace } from './backupAssertions';
import { createBackupCodec } from './backupCodec';
import { copyWithReadAhead } from './concurrency';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getPageName,
  getPhotoName,
  MANIFEST_NAME,
  SETTINGS_NAME,
} from './format/archiveLayout';
import { RECORD_SCHEMAS } from './format/recordSchemas';
import { settingsSchema } from './format/settingsSchema';
import { trackWrites } from './trackProgress';
import { writeRecords } from './writeRecords';

const TYPICAL_ENTRY_SIZE = 380;

const addJsonMember = (archive, name, value) =>
  archive.addMember(name, encodeUtf8(JSON.stringify(value)));

const estimateByteCount = async (transaction, photos) =>
  photos.reduce(
    (byteCount, photo) => byteCount + photo.byteCount,
    (await countRows(transaction, ENTRY_TABLE)) * TYPICAL_ENTRY_SIZE,
  );

/**
 * Resolves to the number of photos written. A missing or damaged file is skipped,
 * because it must not prevent a backup of everything else.
 */
const writePhotos = async (services, archive, photos) => {
  const fileNames = new Set(
    await services.fileSystem.listFileNames(services.photoDirectory),
  );
  const existingPhotos = photos.filter(({ fileName }) =>
    fileNames.has(fileName),
  );
  const records = [];

  const readPhoto = ({ fileName }) => readPhotoFile(services, fileName);

  const addPhoto = async (photo, jpeg) => {
    if (jpeg !== null) {
      await archive.addMember(getPhotoName(photo.id), jpeg, photo.crc32);
      records.push(RECORD_SCHEMAS.photos.parse(photo));
    }
  };

  await copyWithReadAhead(existingPhotos, readPhoto, addPhoto);
  await addJsonMember(archive, getPageName('photos', 1), records);
  return records.length;
};

const addMembers = async (
  services,
  writer,
  { runInTransaction, reportProgress },
) => {
  const writeSnapshot = async context => {
    const photos = await listOwnedPhotos(context.transaction);
    const totalByteCount = await estimateByteCount(context.transaction, photos);
    assertBackupSize(totalByteCount, 'EXPORT_TOO_LARGE');
    await assertFreeSpace(services.fileSystem, totalByteCount);

    const archive = trackWrites(writer, {
      reportProgress,
      stage: 'encrypting',
      totalByteCount,
    });
    await addJsonMember(
      archive,
      SETTINGS_NAME,
      settingsSchema.parse(context.settings),
    );
    const recordCounts = await writeRecords(context, archive);
    return { archive, photos, recordCounts, createdAt: context.now };
  };

  const { archive, photos, recordCounts, createdAt } =
    await runInTransaction(writeSnapshot);
  const photoCount = await writePhotos(services, archive, photos);
  await addJsonMember(archive, MANIFEST_NAME, {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    appVersion: packageInfo.version,
    entryCount: recordCounts.entries,
    recordCounts: { ...recordCounts, photos: photoCount },
  });
  return { skippedPhotoCount: photos.length - photoCount };
};

/**
 * Writes a backup to `path`. `runInTransaction(callback)` supplies a
 * TransactionContext. Photos are copied after that transaction, so that they do
 * not delay other commands.
 *
 * @param {{ path, passphrase, runInTransaction, reportProgress }} options
 * @returns {Promise<{ skippedPhotoCount: number }>}
 */
export const writeBackup = (services, options) =>
  createBackupCodec(services).writeArchive(
    options.path,
    options.passphrase,
    writer => addMembers(services, writer, options),
  );
