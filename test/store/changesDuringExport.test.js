import { logMoment } from '../../src/commands/entryCommands';
import { createBackupFile, saveBackupFile } from '../../src/store/exportBackup';
import { createBackupContext, PASSPHRASE } from '../support/backupActions';
import { BASIC_CATALOG, parseTime } from '../support/builders';

let app;
let backup;

beforeEach(async () => {
  app = await createBackupContext({
    records: BASIC_CATALOG,
    settings: { firstChangeSinceBackupAt: parseTime('09:00') },
  });
  backup = await app.dispatchAction(
    createBackupFile({ passphrase: PASSPHRASE, reportProgress: () => {} }),
  );
});

describe('saving an exported backup', () => {
  it('clears the reminder when the file holds every change', async () => {
    await app.dispatchAction(saveBackupFile(backup));

    expect(app.getState().settings.firstChangeSinceBackupAt).toBeNull();
  });

  it('restarts the reminder for a change made after the snapshot', async () => {
    await app.runCommand(logMoment, { activityId: 'coffee' });

    await app.dispatchAction(saveBackupFile(backup));

    expect(app.getState().settings.firstChangeSinceBackupAt).toBe(
      parseTime('14:30'),
    );
  });
});
