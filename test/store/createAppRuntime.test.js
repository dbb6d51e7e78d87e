import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const RECORDS = {
  ...BASIC_CATALOG,
  entries: [buildEntry({ start: '14:20', end: null, autoStopMinutes: 30 })],
};

describe('openStore', () => {
  it('returns the same store to each caller', async () => {
    const { runtime } = await createTestContext();

    const [first, second] = await Promise.all([
      runtime.openStore(),
      runtime.openStore(),
    ]);

    expect(first.store).toBe(second.store);
  });

  it('refuses a database from a newer version without changing it', async () => {
    const testContext = await createTestContext({ records: RECORDS });
    const { connection } = testContext.services.storage.state;
    connection.run('PRAGMA user_version = 999');
    const initialBytes = Buffer.from(connection.export());

    await testContext.relaunchApp('16:00');

    expect(testContext.runtime.getState().error.code).toBe('STORAGE_TOO_NEW');
    expect(initialBytes.equals(connection.export())).toBe(true);
  });

  it('opens for reading when the disk is full', async () => {
    console.warn.mockImplementation(() => {});
    const testContext = await createTestContext({ records: RECORDS });
    testContext.services.storage.state.writeError = new Error('disk full');

    await testContext.relaunchApp('16:00');

    expect(await testContext.listEntries()).toHaveLength(1);
  });
});

describe('eraseEverything', () => {
  it('deletes the records', async () => {
    const testContext = await createTestContext({ records: RECORDS });

    await testContext.runStep(testContext.runtime.eraseEverything);

    expect(await testContext.listEntries()).toEqual([]);
  });

  it('resets the settings', async () => {
    const testContext = await createTestContext({
      settings: { calendarIds: ['work'] },
    });

    await testContext.runStep(testContext.runtime.eraseEverything);

    expect(testContext.getState().settings.calendarIds).toEqual([]);
  });

  it('cancels a notification that is already due', async () => {
    const testContext = await createTestContext({
      records: RECORDS,
      configureServices: ({ notifier }) => notifier.requestPermission(),
    });
    const { scheduled } = testContext.services.notifier.state;
    const initialCount = scheduled.size;
    testContext.setTime('14:50');

    await testContext.runStep(testContext.runtime.eraseEverything);

    expect([initialCount, scheduled.size]).toEqual([1, 0]);
  });

  it('reports a failure instead of opening a store', async () => {
    const testContext = await createTestContext();
    testContext.services.storage.eraseStorage = () =>
      Promise.reject(new Error('I/O error'));

    const state = await testContext.runStep(
      testContext.runtime.eraseEverything,
    );

    expect(state).toMatchObject({
      status: 'failed',
      error: { code: 'ERASE_INCOMPLETE' },
    });
  });
});
