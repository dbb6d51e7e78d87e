import { upsertPhotos } from '../database/photoRepository';
import { AppError } from '../domain/AppError';
import { computeCrc32 } from '../utils/computeCrc32';
import { writePhotoFile } from './photoFiles';
import { removeJpegMetadata } from './removeJpegMetadata';

const RESIZE_OPTIONS = { maxSide: 2048, quality: 80 };

/**
 * Re-encodes the image at `pickedPath` and stores it, without metadata and
 * without an owner. Resolves to the photo's id.
 */
export const savePickedImage = async (services, pickedPath) => {
  const { crypto, database, fileSystem, imageResizer } = services;

  const { path, width, height } = await imageResizer
    .resizeImage(pickedPath, RESIZE_OPTIONS)
    .catch(error => {
      throw new AppError(
        'PHOTO_UNREADABLE',
        `resizeImage failed: ${error.message}`,
      );
    });
  // Platform encoders can write an EXIF segment of their own.
  const jpeg = removeJpegMetadata(await fileSystem.readFile(path));
  if (jpeg === null) {
    throw new AppError(
      'PHOTO_UNREADABLE',
      'The output of resizeImage is not a complete JPEG',
    );
  }

  const photo = {
    id: crypto.randomUUID(),
    entryId: null,
    reflectionId: null,
    fileName: await writePhotoFile(services, jpeg),
    width: Math.round(width),
    height: Math.round(height),
    byteCount: jpeg.length,
    crc32: computeCrc32(jpeg),
  };
  await database.runTransaction(transaction =>
    upsertPhotos(transaction, [photo]),
  );
  return photo.id;
};

/** Each deletion runs even if the other fails. */
export const deleteTemporaryImages = ({ imagePicker, imageResizer }) =>
  Promise.all([
    imagePicker.deleteTemporaryFiles(),
    imageResizer.deleteTemporaryFiles(),
  ]);
