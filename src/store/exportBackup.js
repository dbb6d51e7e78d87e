import {
  deleteExportFiles,
  prepareExportFile,
  saveExportFile,
} from '../backup/exportFiles';
import { verifyBackup } from '../backup/verifyBackup';
import { writeBackup } from '../backup/writeBackup';
import { AppError } from '../domain/AppError';
import { getBackedUpSettings } from '../domain/backupReminder';
import { assertNewPassphrase } from '../domain/passphrase';
import { runCleanupTask, runFileTask } from './runFileTask';
import { runInTransaction } from './runInTransaction';
import { updateSettings } from './settingsSlice';

const BACKUP_FILE_TYPE = {
  extension: 'zip.age',
  mimeType: 'application/octet-stream',
};

// The messages of verification errors describe a file that the user picked.
const rethrowAsUnverified = error => {
  throw error.code === 'CANCELLED'
    ? error
    : new AppError('EXPORT_NOT_VERIFIED', error.message);
};

/**
 * Writes a backup to a temporary file, and reads it back as an import would.
 * Resolves to `{ file, byteCount, manifest, skippedPhotoCount }`.
 */
export const createBackupFile =
  ({ passphrase, reportProgress }) =>
  async (dispatch, _getState, services) => {
    const writeAndVerify = async () => {
      const file = await prepareExportFile(services, BACKUP_FILE_TYPE);
      const options = { path: file.path, passphrase, reportProgress };
      const { skippedPhotoCount } = await writeBackup(services, {
        ...options,
        runInTransaction: callback => dispatch(runInTransaction(callback)),
      });
      const { archive, manifest } = await verifyBackup(services, options).catch(
        rethrowAsUnverified,
      );
      return {
        file,
        byteCount: archive.byteCount,
        manifest,
        skippedPhotoCount,
      };
    };

    try {
      assertNewPassphrase(passphrase);
      return await runFileTask(services, writeAndVerify);
    } catch (error) {
      await runCleanupTask(services, deleteExportFiles);
      throw error;
    }
  };

/** Offers the result of `createBackupFile`. Resolves to whether it was saved. */
export const saveBackupFile =
  ({ file, manifest }) =>
  async (dispatch, _getState, services) => {
    const isSaved = await saveExportFile(services, file);
    if (isSaved) {
      dispatch(updateSettings(getBackedUpSettings(manifest.createdAt)));
    }
    return isSaved;
  };
