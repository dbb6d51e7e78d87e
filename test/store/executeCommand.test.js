import { upsertEntries } from '../../src/database/entryRepository';
import { applyDeadlines } from '../../src/store/executeCommand';
import { BASIC_CATALOG, buildEntry, parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const insertEntry = ({ transaction }, entry) =>
  upsertEntries(transaction, [entry]);

let app;

beforeEach(async () => {
  app = await createTestContext({ records: BASIC_CATALOG });
});

describe('executeCommand', () => {
  it('rolls back the writes of a command that rejects', async () => {
    const result = app.runCommand(async context => {
      await insertEntry(context, buildEntry());
      throw new Error('second write failed');
    });

    await expect(result).rejects.toThrow('second write failed');
    expect(await app.listEntries()).toEqual([]);
  });

  it('records the time of the first change since a backup', async () => {
    await app.runCommand(insertEntry, buildEntry({ id: 'first' }));
    app.setTime('16:00');

    await app.runCommand(insertEntry, buildEntry({ id: 'second' }));

    expect(app.getState().settings.firstChangeSinceBackupAt).toBe(
      parseTime('14:30'),
    );
  });

  it('records no change when nothing was written', async () => {
    await app.dispatchAction(applyDeadlines());

    expect(app.getState().settings.firstChangeSinceBackupAt).toBeNull();
  });
});

describe('entries table', () => {
  it.each([
    "'); DROP TABLE entries; --",
    '{"a": [1]}',
    '007',
    'null',
    '"\\\n\t',
    'Café 🌳 日本',
  ])('stores the note %j unchanged', async note => {
    await app.runCommand(insertEntry, buildEntry({ note }));

    expect(await app.listEntries()).toMatchObject([{ note }]);
  });

  it('refuses a second open timer for one activity', async () => {
    await app.runCommand(insertEntry, buildEntry({ id: 'first', end: null }));

    const result = app.runCommand(
      insertEntry,
      buildEntry({ id: 'second', end: null }),
    );

    await expect(result).rejects.toThrow('UNIQUE constraint failed');
  });

  it('refuses a timed entry without duration', async () => {
    const result = app.runCommand(
      insertEntry,
      buildEntry({ start: '09:00', end: '09:00' }),
    );

    await expect(result).rejects.toThrow('CHECK constraint failed');
  });
});
