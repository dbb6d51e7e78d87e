import { writeEntriesCsv } from '../backup/csv/writeEntriesCsv';
import {
  deleteExportFiles,
  prepareExportFile,
  saveExportFile,
} from '../backup/exportFiles';
import { runCleanupTask, runFileTask } from './runFileTask';
import { runInTransaction } from './runInTransaction';

const CSV_FILE_TYPE = { extension: 'csv', mimeType: 'text/csv' };

/**
 * Offers all entries in the save dialog, unless `signal` is aborted by then.
 * Resolves to whether they were saved.
 */
export const exportCsv = signal => async (dispatch, _getState, services) => {
  const { fileSystem, locale } = services;

  const writeAndSave = async () => {
    const file = await prepareExportFile(services, CSV_FILE_TYPE);
    await dispatch(
      runInTransaction(context =>
        writeEntriesCsv(context, {
          decimalSeparator: locale.getLocaleSettings().decimalSeparator,
          writeBytes: bytes => fileSystem.appendFile(file.path, bytes),
        }),
      ),
    );
    return !signal.aborted && saveExportFile(services, file);
  };

  try {
    return await runFileTask(services, writeAndSave);
  } finally {
    await runCleanupTask(services, deleteExportFiles);
  }
};
