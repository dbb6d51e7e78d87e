import {
  dequeueDeletedFileNames,
  listDeletedFileNames,
} from '../database/photoRepository';
import { deletePhotoFiles } from '../photos/photoFiles';

/** Deletes the files of deleted photo rows. A name stays queued until then. */
export const deleteQueuedPhotoFiles = async services => {
  const fileNames =
    await services.database.runTransaction(listDeletedFileNames);
  if (fileNames.length > 0) {
    await deletePhotoFiles(services, fileNames);
    await services.database.runTransaction(transaction =>
      dequeueDeletedFileNames(transaction, fileNames),
    );
  }
};
