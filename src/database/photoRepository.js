import { defineTable } from './records';

/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {string | null} entryId
 * @property {string | null} reflectionId
 * @property {string} fileName Not a path: the iOS container moves on update.
 * @property {number} width
 * @property {number} height
 * @property {number} byteCount Size of the JPEG before encryption.
 * @property {number} crc32 Checksum of the JPEG, for backup archives.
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
