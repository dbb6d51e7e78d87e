import { buildInterval } from '../support/builders';
import {
  buildWatchMessage,
  buildWatchRecord,
  createWatchTestContext,
} from '../support/createWatchTestContext';

const VALID_MESSAGE = buildWatchMessage([buildWatchRecord()]);

const buildMessageWithRecord = properties =>
  buildWatchMessage([
    buildWatchRecord(),
    buildWatchRecord({ id: 'invalid', ...properties }),
  ]);

const suppressWarnings = () => console.warn.mockImplementation(() => {});

describe('processWatchInbox', () => {
  it('deletes a message after it is merged', async () => {
    const { receiveMessages, connectionState } = await createWatchTestContext();

    await receiveMessages(VALID_MESSAGE);

    expect(connectionState.messages).toEqual([]);
  });

  it('merges on launch the messages that arrived while the app was closed', async () => {
    const { connectionState, relaunchApp, listEntries } =
      await createWatchTestContext();
    connectionState.messages = [VALID_MESSAGE];

    await relaunchApp('15:00');

    expect(await listEntries()).toHaveLength(1);
  });

  it('publishes the acknowledgement and the merged timer in one snapshot', async () => {
    const { receiveRecords, connectionState } = await createWatchTestContext();
    const snapshots = [];
    connectionState.subscribeToSnapshots(snapshot => snapshots.push(snapshot));

    await receiveRecords(buildWatchRecord({ id: 'timer', end: null }));

    expect(snapshots).toMatchObject([
      { acknowledgedBatchIds: ['batch-1'], openEntries: [{ id: 'timer' }] },
    ]);
  });

  it('keeps an acknowledgement across a relaunch', async () => {
    const { receiveMessages, relaunchApp, connectionState } =
      await createWatchTestContext();
    await receiveMessages(VALID_MESSAGE);
    connectionState.snapshot = null;

    await relaunchApp('15:00');

    expect(connectionState.snapshot.acknowledgedBatchIds).toEqual(['batch-1']);
  });

  it('acknowledges the 20 most recent batches', async () => {
    const { receiveMessages, connectionState } = await createWatchTestContext();
    const messages = Array.from({ length: 25 }, (_, index) =>
      buildWatchMessage([], { batchId: `batch-${index}` }),
    );

    await receiveMessages(...messages);

    const { acknowledgedBatchIds } = connectionState.snapshot;
    expect(acknowledgedBatchIds).toHaveLength(20);
    expect(acknowledgedBatchIds).toContain('batch-24');
  });

  it('drops a batch of another dataset', async () => {
    const { receiveMessages, listEntries } = await createWatchTestContext();

    await receiveMessages(
      buildWatchMessage([buildWatchRecord()], { datasetId: 'before-import' }),
    );

    expect(await listEntries()).toEqual([]);
  });

  it('reads an omitted key as null', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext();
    const { endAt, autoStopMinutes, ...record } = buildWatchRecord({
      end: null,
    });

    await receiveRecords(record);

    expect(await listEntries()).toMatchObject([
      { endAt: null, autoStopMinutes: null },
    ]);
  });

  describe('when the commit fails', () => {
    const receiveWithFullDisk = async () => {
      suppressWarnings();
      const testContext = await createWatchTestContext();
      const { state } = testContext.services.storage;
      state.writeError = new Error('disk full');
      await testContext.receiveMessages(VALID_MESSAGE);
      state.writeError = null;
      return testContext;
    };

    it('acknowledges nothing', async () => {
      const { connectionState } = await receiveWithFullDisk();

      expect(connectionState.snapshot.acknowledgedBatchIds).toEqual([]);
    });

    it('merges the message on the next foreground', async () => {
      const { enterForeground, listEntries } = await receiveWithFullDisk();

      await enterForeground();

      expect(await listEntries()).toHaveLength(1);
    });
  });

  describe('when a message is invalid', () => {
    beforeEach(() => {
      suppressWarnings();
    });

    it.each([
      ['truncated JSON', VALID_MESSAGE.slice(0, -5)],
      ['JSON that is not an object', 'null'],
      [
        'a newer version',
        buildWatchMessage([buildWatchRecord()], { version: 2 }),
      ],
      ['an unknown zone', buildMessageWithRecord({ timeZone: 'Mars/Olympus' })],
      ['an unknown state', buildMessageWithRecord({ state: 'finished' })],
      ['a fractional timestamp', buildMessageWithRecord({ startAt: 0.5 })],
      ['a timestamp out of range', buildMessageWithRecord({ endAt: 9e15 })],
      ['endAt before startAt', buildMessageWithRecord({ end: '08:00' })],
      ['an empty timed entry', buildMessageWithRecord({ end: '09:00' })],
      ['a moment with a duration', buildMessageWithRecord({ kind: 'moment' })],
      [
        'a running timer with endAt',
        buildMessageWithRecord({ state: 'running' }),
      ],
      [
        'a stopped timer without endAt',
        buildMessageWithRecord({ endAt: null }),
      ],
      [
        'a paused timer without a pause',
        buildMessageWithRecord({ state: 'paused', end: null }),
      ],
      [
        'a pause outside its timer',
        buildMessageWithRecord({ pauses: [buildInterval('09:50', '10:10')] }),
      ],
      [
        'an open pause in a stopped timer',
        buildMessageWithRecord({ pauses: [buildInterval('09:50', null)] }),
      ],
    ])(
      'neither stores nor acknowledges a batch with %s',
      async (_name, message) => {
        const { receiveMessages, listEntries, connectionState } =
          await createWatchTestContext();

        await receiveMessages(message);

        expect(await listEntries()).toEqual([]);
        expect(connectionState).toMatchObject({
          messages: [],
          snapshot: { acknowledgedBatchIds: [] },
        });
      },
    );

    it('rejects a zone for which the clock returns no offset', async () => {
      const { receiveMessages, listEntries, services } =
        await createWatchTestContext();
      services.clock.getUtcOffsetMinutes = () => null;

      await receiveMessages(VALID_MESSAGE);

      expect(await listEntries()).toEqual([]);
    });

    it('merges the messages that are queued after it', async () => {
      const { receiveMessages, listEntries } = await createWatchTestContext();

      await receiveMessages('{', VALID_MESSAGE);

      expect(await listEntries()).toHaveLength(1);
    });
  });
});
