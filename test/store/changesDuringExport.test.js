import { logMoment } from '../../src/commands/entryCommands';
import { createBackupFile, saveBackupFile } from '../../src/store/exportBackup';
import { createBackupContext, PASSPHRASE } from '../support/backupActions';
import { BASIC_CATALOG, parseTime } from '../support/builders';

let testContext;
let backup;

beforeEach(async () => {
  testContext = await createBackupContext({
    records: BASIC_CATALOG,
    settings: { firstChangeSinceBackupAt: parseTime('09:00') },
  });
  backup = await testContext.dispatchAction(
    createBackupFile({ passphrase: PASSPHRASE, reportProgress: () => {} }),
  );
});

describe('saving an exported backup', () => {
  it('clears the reminder when the file holds every change', async () => {
    await testContext.dispatchAction(saveBackupFile(backup));

    expect(testContext.getState().settings.firstChangeSinceBackupAt).toBeNull();
  });

  it('restarts the reminder for a change made after the snapshot', async () => {
    await testContext.runCommand(logMoment, { activityId: 'coffee' });

    await testContext.dispatchAction(saveBackupFile(backup));

    expect(testContext.getState().settings.firstChangeSinceBackupAt).toBe(
      parseTime('14:30'),
    );
  });
});
