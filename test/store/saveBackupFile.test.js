import { saveBackupFile } from '../../src/store/exportBackup';
import { parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const BACKUP = {
  file: { path: '/backup', fileName: 'backup.zip.age' },
  manifest: { createdAt: parseTime('14:00') },
};

/** Resolves to the settings after the save dialog has closed. */
const runSaveDialog = async ({ isSaveCancelled }) => {
  const { services, dispatchAction, getState } = await createTestContext({
    settings: { firstChangeSinceBackupAt: parseTime('09:00') },
  });
  await services.fileSystem.writeFile(BACKUP.file.path, new Uint8Array(1));
  services.documentPicker.state.isSaveCancelled = isSaveCancelled;
  await dispatchAction(saveBackupFile(BACKUP));
  return getState().settings;
};

describe('saveBackupFile', () => {
  it('records a backup that was saved', async () => {
    expect(await runSaveDialog({ isSaveCancelled: false })).toMatchObject({
      lastBackupAt: parseTime('14:00'),
      firstChangeSinceBackupAt: null,
    });
  });

  it('records no backup when the dialog is cancelled', async () => {
    expect(await runSaveDialog({ isSaveCancelled: true })).toMatchObject({
      lastBackupAt: null,
      firstChangeSinceBackupAt: parseTime('09:00'),
    });
  });
});
