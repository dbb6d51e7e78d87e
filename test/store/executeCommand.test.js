import { upsertEntries } from '../../src/database/entryRepository';
import { applyDeadlines } from '../../src/store/executeCommand';
import { BASIC_CATALOG, buildEntry, parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const insertEntry = ({ transaction }, entry) =>
  upsertEntries(transaction, [entry]);

let testContext;

beforeEach(async () => {
  testContext = await createTestContext({ records: BASIC_CATALOG });
});

describe('executeCommand', () => {
  it('rolls back the writes of a command that rejects', async () => {
    const result = testContext.runCommand(async context => {
      await insertEntry(context, buildEntry());
      throw new Error('second write failed');
    });

    await expect(result).rejects.toThrow('second write failed');
    expect(await testContext.listEntries()).toEqual([]);
  });

  it('records the time of the first change since a backup', async () => {
    await testContext.runCommand(insertEntry, buildEntry({ id: 'first' }));
    testContext.setTime('16:00');

    await testContext.runCommand(insertEntry, buildEntry({ id: 'second' }));

    expect(testContext.getState().settings.firstChangeSinceBackupAt).toBe(
      parseTime('14:30'),
    );
  });

  it('records no change when nothing was written', async () => {
    await testContext.dispatchAction(applyDeadlines());

    expect(testContext.getState().settings.firstChangeSinceBackupAt).toBeNull();
  });
});
