import { deleteExportFiles } from '../backup/exportFiles';
import { deleteAbandonedBackupCopy } from '../backup/pickBackupFile';
import { deleteOwnerlessPhotos } from '../database/photoRepository';
import { deleteUnreferencedPhotoFiles } from '../photos/photoFiles';
import { deleteTemporaryImages } from '../photos/savePickedImage';
import { runFileTask } from './runFileTask';

/**
 * Deletes what an unsaved form or a terminated process left behind. Runs on
 * launch, before any form can hold a photo. The first screen's queries enter the
 * transaction queue while this waits for the file system.
 */
export const deleteUnusedFiles = () => (_dispatch, _getState, services) =>
  runFileTask(services, async () => {
    await Promise.all([
      deleteTemporaryImages(services),
      deleteExportFiles(services),
      deleteAbandonedBackupCopy(services),
    ]);
    await services.database.runTransaction(deleteOwnerlessPhotos);
    await deleteUnreferencedPhotoFiles(services);
  });
