import {
  deleteExportFiles,
  prepareExportFile,
  saveExportFile,
} from '../backup/exportFiles';
import { verifyBackup } from '../backup/verifyBackup';
import { writeBackup } from '../backup/writeBackup';
import { readChangeCount } from '../database/readChangeCount';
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
 * Resolves to `{ file, byteCount, manifest, skippedPhotoCount, changeCount }`.
 */
export const createBackupFile =
  ({ passphrase, reportProgress }) =>
  async (dispatch, _getState, services) => {
    let changeCount;
    const runSnapshot = callback =>
      dispatch(
        runInTransaction(async context => {
          const result = await callback(context);
          changeCount = await readChangeCount(context.transaction);
          return result;
        }),
      );

    const writeAndVerify = async () => {
      const file = await prepareExportFile(services, BACKUP_FILE_TYPE);
      const options = { path: file.path, passphrase, reportProgress };
      const { skippedPhotoCount } = await writeBackup(services, {
        ...options,
        runInTransaction: runSnapshot,
      });
      const { archive, manifest } = await verifyBackup(services, options).catch(
        rethrowAsUnverified,
      );
      return {
        file,
        byteCount: archive.byteCount,
        manifest,
        skippedPhotoCount,
        changeCount,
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
  ({ file, manifest, changeCount }) =>
  async (dispatch, _getState, services) => {
    const isSaved = await saveExportFile(services, file);
    if (isSaved) {
      // The watch or a notification action can write while the dialog is open.
      const currentCount =
        await services.database.runTransaction(readChangeCount);
      dispatch(
        updateSettings({
          ...getBackedUpSettings(manifest.createdAt),
          firstChangeSinceBackupAt:
            currentCount > changeCount ? manifest.createdAt : null,
        }),
      );
    }
    return isSaved;
  };
