import { writePhotoFile } from '../photos/photoFiles';
import { removeJpegMetadata } from '../photos/removeJpegMetadata';
import { computeCrc32 } from '../utils/computeCrc32';
import { assertIntact } from './backupAssertions';
import { copyWithReadAhead } from './concurrency';
import { getPhotoName } from './format/archiveLayout';

/**
 * Resolves to the photo `records`, each with `hasMetadata`. That is true only in
 * an archive that was edited outside the app.
 */
export const verifyPhotos = async (archive, records) => {
  const photos = [];
  for (const record of records) {
    const { bytes } = await archive.readMember(getPhotoName(record.id));
    const jpeg = removeJpegMetadata(bytes);
    assertIntact(jpeg !== null, `Photo ${record.id} is not a complete JPEG`);
    photos.push({ ...record, hasMetadata: jpeg.length < bytes.length });
  }
  return photos;
};

const readPhoto = async (archive, { id, hasMetadata }) => {
  const member = await archive.readMember(getPhotoName(id));
  if (!hasMetadata) {
    return member;
  }
  const bytes = removeJpegMetadata(member.bytes);
  return { bytes, crc32: computeCrc32(bytes) };
};

/** Writes verified `photos` to files with new names, and resolves to their rows. */
export const restorePhotoFiles = async (services, archive, photos) => {
  const rows = [];
  await copyWithReadAhead(
    photos,
    photo => readPhoto(archive, photo),
    async (photo, { bytes, crc32 }) => {
      const fileName = await writePhotoFile(services, bytes);
      rows.push({ ...photo, fileName, byteCount: bytes.length, crc32 });
    },
  );
  return rows;
};
