import { GROUP_ICONS } from '../constants/groupIcons';
import { countRows, deleteAllRecords } from '../database/backupRepository';
import { upsertEntries } from '../database/entryRepository';
import { updateDatasetId } from '../database/installationRepository';
import { PHOTO_TABLE, upsertPhotos } from '../database/photoRepository';
import { upsertRecords } from '../database/records';
import { upsertReflections } from '../database/reflectionRepository';
import {
  assertFreeSpace,
  assertIntact,
  createDamageError,
} from './backupAssertions';
import { COLLECTION_TABLES } from './collectionTables';
import { restorePhotoFiles } from './photoMembers';
import { forEachRecordPage } from './readMembers';
import { trackReads } from './trackProgress';

const FALLBACK_ICON = 'star';
const CONSTRAINT_MESSAGE = /constraint failed/i;

// A later release can add icons without a new format version.
const replaceUnknownIcon = group =>
  Object.hasOwn(GROUP_ICONS, group.icon)
    ? group
    : { ...group, icon: FALLBACK_ICON };

const insertPage = ({ transaction, deviceId }, collectionName, records) => {
  const table = COLLECTION_TABLES[collectionName];
  switch (collectionName) {
    case 'groups':
      return upsertRecords(transaction, table, records.map(replaceUnknownIcon));
    case 'entries':
      return upsertEntries(
        transaction,
        records.map(entry => Object.assign(entry, { deviceId })),
      );
    case 'reflections':
      return upsertReflections(transaction, records);
    default:
      return upsertRecords(transaction, table, records);
  }
};

const insertCollections = async (
  { crypto, deviceId },
  { transaction, archive },
) => {
  for (const collectionName of Object.keys(COLLECTION_TABLES)) {
    await forEachRecordPage({ crypto, archive, collectionName }, records =>
      insertPage({ transaction, deviceId }, collectionName, records),
    );
  }
};

// An upsert merges records that have the same id, which lowers the row count.
const assertUniqueIds = async (transaction, { recordCounts }) => {
  const tables = { ...COLLECTION_TABLES, photos: PHOTO_TABLE };
  for (const [collectionName, table] of Object.entries(tables)) {
    assertIntact(
      (await countRows(transaction, table)) === recordCounts[collectionName],
      `${collectionName} has a duplicate id`,
    );
  }
};

/**
 * Replaces every record with those of a VerifiedBackup. No existing file changes
 * and one transaction replaces the rows, so an interruption at any point leaves
 * either all old or all new records, and at worst some unreferenced files.
 */
export const restoreRecords = async (services, backup, reportProgress) => {
  const { crypto, database, fileSystem } = services;
  await assertFreeSpace(fileSystem, backup.archive.byteCount);
  const archive = trackReads(backup.archive, {
    reportProgress,
    stage: 'restoring',
  });
  const photoRows = await restorePhotoFiles(services, archive, backup.photos);

  try {
    await database.runTransaction(async transaction => {
      await deleteAllRecords(transaction);
      await insertCollections(services, { transaction, archive });
      await upsertPhotos(transaction, photoRows);
      await assertUniqueIds(transaction, backup.manifest);
      await updateDatasetId(transaction, crypto.randomUUID());
    });
  } catch (error) {
    throw CONSTRAINT_MESSAGE.test(error.message)
      ? createDamageError(error.message)
      : error;
  }
};
