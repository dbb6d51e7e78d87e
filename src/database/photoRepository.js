import {
  defineTable,
  findRecord,
  selectRecords,
  upsertRecords,
} from './records';

/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {string | null} entryId
 * @property {string | null} reflectionId
 * @property {string} fileName Not a path: the iOS container moves on update.
 * @property {number} width
 * @property {number} height
 * @property {number} byteCount Size of the JPEG before encryption.
 * @property {number} crc32 Signed checksum of the JPEG, for backup archives.
 */
export const PHOTO_TABLE = defineTable('photos', {
  id: 'scalar',
  entryId: 'scalar',
  reflectionId: 'scalar',
  fileName: 'scalar',
  width: 'scalar',
  height: 'scalar',
  byteCount: 'scalar',
  crc32: 'scalar',
});

const IS_OWNERLESS = 'entry_id IS NULL AND reflection_id IS NULL';

const replaceOwnedPhotos = async (
  transaction,
  ownerColumn,
  ownerId,
  photoIds,
) => {
  const parameters = [ownerId, JSON.stringify(photoIds)];
  await transaction.execute(
    `DELETE FROM photos
      WHERE ${ownerColumn} = ? AND id NOT IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  await transaction.execute(
    `UPDATE photos SET ${ownerColumn} = ?
      WHERE id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
};

/** Makes the entry own exactly `photoIds`, and deletes its other photos. */
export const replaceEntryPhotos = (transaction, entryId, photoIds) =>
  replaceOwnedPhotos(transaction, 'entry_id', entryId, photoIds);

export const replaceReflectionPhotos = (transaction, reflectionId, photoIds) =>
  replaceOwnedPhotos(transaction, 'reflection_id', reflectionId, photoIds);

export const upsertPhotos = (transaction, photos) =>
  upsertRecords(transaction, PHOTO_TABLE, photos);

export const findPhoto = (transaction, photoId) =>
  findRecord(transaction, PHOTO_TABLE, 'id = ?', [photoId]);

export const listOwnedPhotos = transaction =>
  selectRecords(
    transaction,
    PHOTO_TABLE,
    `SELECT * FROM photos WHERE NOT (${IS_OWNERLESS}) ORDER BY rowid`,
  );

/** Reads first, so that an ordinary launch needs no write lock. */
export const deleteOwnerlessPhotos = async transaction => {
  if (await findRecord(transaction, PHOTO_TABLE, IS_OWNERLESS)) {
    await transaction.execute(`DELETE FROM photos WHERE ${IS_OWNERLESS}`);
  }
};

const selectFileNames = async (transaction, sql, parameters) =>
  (await transaction.execute(sql, parameters)).map(row => row.fileName);

/** Returns those of `fileNames` that no photo row refers to. */
export const filterUnreferencedFileNames = (transaction, fileNames) =>
  selectFileNames(
    transaction,
    `SELECT value AS fileName FROM json_each(?)
      WHERE value NOT IN (SELECT file_name FROM photos)`,
    [JSON.stringify(fileNames)],
  );

export const listDeletedFileNames = transaction =>
  selectFileNames(
    transaction,
    'SELECT file_name AS fileName FROM deleted_photo_files',
  );

export const dequeueDeletedFileNames = (transaction, fileNames) =>
  transaction.execute(
    `DELETE FROM deleted_photo_files
      WHERE file_name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(fileNames)],
  );
