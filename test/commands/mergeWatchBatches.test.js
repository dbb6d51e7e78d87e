import { deleteEntry, updateEntry } from '../../src/commands/entryCommands';
import { deleteGroup } from '../../src/commands/groupCommands';
import { stopTimer } from '../../src/commands/timerCommands';
import {
  buildActivity,
  buildEntry,
  buildGroup,
  parseTime,
} from '../support/builders';
import {
  buildWatchRecord,
  createWatchTestContext,
} from '../support/createWatchTestContext';

const createContextWithEntry = (properties, now) =>
  createWatchTestContext({
    now,
    records: { entries: [buildEntry(properties)] },
  });

describe('mergeWatchBatches', () => {
  it('inserts a new record as an entry without details', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext();

    await receiveRecords(
      buildWatchRecord({
        activityId: 'coffee',
        kind: 'moment',
        end: '09:00',
        timeZone: 'Europe/Paris',
      }),
    );

    expect(await listEntries()).toMatchObject([
      {
        activityId: 'coffee',
        kind: 'moment',
        startAt: parseTime('09:00'),
        timeZone: 'Europe/Paris',
        source: 'watch',
        values: {},
        note: '',
      },
    ]);
  });

  it.each([
    ['a later updatedAt', '10:01', 'a-watch', '09:30'],
    ['an earlier updatedAt', '09:59', 'z-watch', '10:00'],
    ['an equal updatedAt and a greater deviceId', '10:00', 'z-watch', '09:30'],
    ['an equal updatedAt and a lesser deviceId', '10:00', 'a-watch', '10:00'],
  ])(
    'keeps the latest version for a record with %s',
    async (_name, updatedTime, deviceId, expectedEnd) => {
      const { receiveRecords, listEntries } = await createContextWithEntry({
        end: '10:00',
      });

      await receiveRecords(
        buildWatchRecord({
          end: '09:30',
          updatedAt: parseTime(updatedTime),
          deviceId,
        }),
      );

      expect(await listEntries()).toMatchObject([
        { endAt: parseTime(expectedEnd) },
      ]);
    },
  );

  it('changes nothing when a batch is repeated', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext();
    await receiveRecords(buildWatchRecord());
    const [entry] = await listEntries();

    await receiveRecords(buildWatchRecord());

    expect(await listEntries()).toEqual([entry]);
  });

  it('ignores a start that arrives after its stop', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext();
    await receiveRecords(buildWatchRecord({ end: '10:00' }));

    await receiveRecords(buildWatchRecord({ end: null }));

    expect(await listEntries()).toMatchObject([{ endAt: parseTime('10:00') }]);
  });

  it('combines an offline stop with a note that the phone added later', async () => {
    const { receiveRecords, listEntries, runCommand } =
      await createContextWithEntry({ id: 'timer', end: null }, '10:05');
    await runCommand(updateEntry, {
      entryId: 'timer',
      changes: { note: 'Chapter 3' },
    });

    await receiveRecords(buildWatchRecord({ id: 'timer', end: '10:00' }));

    expect(await listEntries()).toMatchObject([
      {
        state: 'stopped',
        endAt: parseTime('10:00'),
        note: 'Chapter 3',
        source: 'phone',
      },
    ]);
  });

  it('keeps the activity that the phone moved an entry to', async () => {
    const { receiveRecords, listEntries, runCommand } =
      await createContextWithEntry({ id: 'timer', end: null }, '09:30');
    await runCommand(updateEntry, {
      entryId: 'timer',
      changes: { activityId: 'meeting' },
    });

    await receiveRecords(buildWatchRecord({ id: 'timer', end: '10:00' }));

    expect(await listEntries()).toMatchObject([
      { activityId: 'meeting', endAt: parseTime('10:00') },
    ]);
  });

  it('keeps a stop on the phone when the clock of the watch is ahead', async () => {
    const { receiveRecords, listEntries, runCommand } =
      await createWatchTestContext({ now: '08:55' });
    const record = buildWatchRecord({ start: '09:00', end: null });
    await receiveRecords(record);
    await runCommand(stopTimer, { entryId: record.id });

    await receiveRecords(record);

    expect(await listEntries()).toMatchObject([{ state: 'stopped' }]);
  });

  it('does not restore a deleted entry', async () => {
    const { receiveRecords, listEntries, runCommand } =
      await createContextWithEntry({ id: 'timer', end: null }, '09:30');
    await runCommand(deleteEntry, { entryId: 'timer' });

    await receiveRecords(buildWatchRecord({ id: 'timer', end: '10:00' }));

    expect(await listEntries()).toEqual([]);
  });

  it('acknowledges and drops a record whose group is deleted', async () => {
    const { receiveRecords, listEntries, runCommand, connectionState } =
      await createContextWithEntry({ end: null });
    await runCommand(({ transaction }) =>
      transaction.execute('DELETE FROM activity_groups'),
    );

    await receiveRecords(buildWatchRecord());

    expect(await listEntries()).toEqual([]);
    expect(connectionState.snapshot.acknowledgedBatchIds).toEqual(['batch-1']);
  });

  it('does not restore an entry that was moved to a deleted group', async () => {
    const { receiveRecords, listEntries, runCommand } =
      await createWatchTestContext({
        records: {
          groups: [buildGroup(), buildGroup({ id: 'other' })],
          activities: [
            buildActivity(),
            buildActivity({ id: 'run', groupId: 'other' }),
          ],
          entries: [buildEntry({ id: 'timer', activityId: 'run', end: null })],
        },
      });
    await runCommand(deleteGroup, { groupId: 'other' });

    await receiveRecords(
      buildWatchRecord({ id: 'timer', activityId: 'deep-work', end: '10:00' }),
    );

    expect(await listEntries()).toEqual([]);
  });

  it('keeps a record whose activity is archived', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext({
      records: {
        activities: [buildActivity({ archivedAt: parseTime('08:00') })],
      },
    });

    await receiveRecords(buildWatchRecord());

    expect(await listEntries()).toMatchObject([{ activityId: 'deep-work' }]);
  });
});
