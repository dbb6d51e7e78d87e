import { findEntry, upsertEntries } from '../../src/database/entryRepository';
import {
  replaceEntryPhotos,
  upsertPhotos,
} from '../../src/database/photoRepository';
import { addPhotos } from '../../src/store/addPhotos';

/** Inserts rows without files. Each of `photos` has an `id`, and can have an owner. */
export const insertPhotoRows = ({ runCommand }, photos) => {
  const rows = photos.map(photo => ({
    fileName: photo.id,
    width: 1,
    height: 1,
    byteCount: 1,
    crc32: 0,
    ...photo,
  }));
  return runCommand(({ transaction }) => upsertPhotos(transaction, rows));
};

/** Resolves to the result of `addPhotos`. The photos have no owner. */
export const pickPhotos = (testContext, images, maxCount = 10) => {
  testContext.services.imagePicker.state.images = images;
  return testContext.dispatchAction(addPhotos({ source: 'library', maxCount }));
};

export const attachPhotos = async (testContext, entryId, images) => {
  const { photoIds } = await pickPhotos(testContext, images);
  await testContext.runCommand(async ({ transaction }) => {
    const entry = await findEntry(transaction, entryId);
    await upsertEntries(transaction, [{ ...entry, photoIds }]);
    await replaceEntryPhotos(transaction, entryId, photoIds);
  });
  return photoIds;
};
