import { upsertEntries } from '../../src/database/entryRepository';
import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

/** Resolves to `entries` as they are read back. */
const storeEntries = async entries => {
  const { runCommand, listEntries } = await createTestContext({
    records: BASIC_CATALOG,
  });
  await runCommand(({ transaction }) => upsertEntries(transaction, entries));
  return listEntries();
};

describe('entries table', () => {
  it.each([
    "'); DROP TABLE entries; --",
    '{"a": [1]}',
    '007',
    'null',
    '"\\\n\t',
    'Café 🌳 日本',
  ])('stores the note %j unchanged', async note => {
    expect(await storeEntries([buildEntry({ note })])).toMatchObject([
      { note },
    ]);
  });

  it('refuses a second open timer for one activity', async () => {
    const entries = ['first', 'second'].map(id =>
      buildEntry({ id, end: null }),
    );

    await expect(storeEntries(entries)).rejects.toThrow(
      'UNIQUE constraint failed',
    );
  });

  it('refuses a timed entry without duration', async () => {
    const entry = buildEntry({ start: '09:00', end: '09:00' });

    await expect(storeEntries([entry])).rejects.toThrow(
      'CHECK constraint failed',
    );
  });
});
