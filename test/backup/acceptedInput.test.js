import { addEntry } from '../../src/commands/entryCommands';
import {
  createBackupContext,
  exportBackup,
  importFile,
} from '../support/backupActions';
import { BASIC_CATALOG, parseTime } from '../support/builders';

// One record that fails verification would prevent every later backup.
describe('an entry that addEntry accepts', () => {
  it.each([
    ['the earliest start', { startAt: parseTime('1971-01-01T00:00') }],
    ['a lone surrogate', { note: 'Cut \ud83c off' }],
    ['a NUL character', { note: 'Pasted\u0000text' }],
  ])('is restored from a backup with %s', async (_input, properties) => {
    const testContext = await createBackupContext({ records: BASIC_CATALOG });
    await testContext.runCommand(addEntry, {
      activityId: 'coffee',
      startAt: parseTime('09:00'),
      ...properties,
    });
    const initialEntries = await testContext.listEntries();
    const { bytes } = await exportBackup(testContext);

    await importFile(testContext, bytes);

    expect(await testContext.listEntries()).toEqual(initialEntries);
  });
});
