import {
  addEntry,
  deleteEntry,
  updateEntry,
} from '../../src/commands/entryCommands';
import { TOMBSTONE_TABLE } from '../../src/database/entryRepository';
import { PHOTO_TABLE } from '../../src/database/photoRepository';
import {
  buildEntry,
  buildField,
  buildInterval,
  buildMoment,
  parseTime,
} from '../support/builders';
import { buildRecords } from '../support/buildRecords';
import { createTestContext } from '../support/createTestContext';
import { insertPhotoRows } from '../support/photoActions';

const createContext = records =>
  createTestContext({ now: '14:30', records: buildRecords(records) });

/** Applies `changes` to `entry`, and returns the stored result. */
const applyChanges = async (entry, changes, records) => {
  const testContext = await createContext({ entries: [entry], ...records });
  await testContext.runCommand(updateEntry, { entryId: entry.id, changes });
  return (await testContext.listEntries())[0];
};

describe('updateEntry', () => {
  it('clips pauses to the new bounds', async () => {
    const pauses = [
      buildInterval('09:05', '09:10'),
      buildInterval('09:15', '09:25'),
      buildInterval('09:40', '09:55'),
    ];

    const entry = await applyChanges(
      buildEntry({ pauses }),
      buildInterval('09:20', '09:45'),
    );

    expect(entry.pauses).toEqual([
      buildInterval('09:20', '09:25'),
      buildInterval('09:40', '09:45'),
    ]);
  });

  it('keeps the open pause of a paused timer', async () => {
    const timing = { state: 'paused', pauses: [buildInterval('09:10', null)] };

    const entry = await applyChanges(buildEntry({ end: null, ...timing }), {
      startAt: parseTime('08:00'),
    });

    expect(entry).toMatchObject(timing);
  });

  it('moves both bounds of a moment', async () => {
    const entry = await applyChanges(buildMoment(), {
      startAt: parseTime('08:00'),
    });

    expect(entry).toMatchObject(buildInterval('08:00', '08:00'));
  });

  it('marks an auto-stopped entry as stopped when its end changes', async () => {
    const entry = await applyChanges(buildEntry({ state: 'autoStopped' }), {
      endAt: parseTime('10:30'),
    });

    expect(entry.state).toBe('stopped');
  });

  it.each([
    ['10:00', { note: 'Chapter two' }],
    ['14:30', { startAt: parseTime('08:00') }],
  ])('sets updatedAt to %s for %j', async (expectedTime, changes) => {
    const entry = await applyChanges(buildEntry(), changes);

    expect(entry.updatedAt).toBe(parseTime(expectedTime));
  });

  it.each([
    ['END_NOT_AFTER_START', { endAt: parseTime('09:00') }],
    ['TIME_IN_FUTURE', { endAt: parseTime('14:31') }],
    ['TIME_TOO_EARLY', { startAt: parseTime('0027-01-14T09:00') }],
    ['NUMBER_ABOVE_MAX', { values: { amount: 12 } }],
    ['FIELD_REQUIRED', { values: {} }],
    ['ENTRY_TEXT_TOO_LONG', { note: 'a'.repeat(2001) }],
  ])('rejects with %s', async (code, changes) => {
    const fields = [buildField({ max: 10, required: true })];

    await expect(
      applyChanges(buildEntry({ values: { amount: 5 } }), changes, { fields }),
    ).rejects.toMatchObject({ code });
  });

  it.each([
    ['narrowed', { max: 10 }, { amount: 50 }],
    ['made required', { required: true }, {}],
    ['removed', { archivedAt: 1 }, { amount: 50 }],
  ])('keeps values after a field was %s', async (_name, field, values) => {
    const entry = await applyChanges(
      buildEntry({ values }),
      { note: 'Edited' },
      { fields: [buildField(field)] },
    );

    expect(entry).toMatchObject({ note: 'Edited', values });
  });

  it('accepts an unchanged end in the future', async () => {
    const trackedEvent = buildEntry({ end: '16:00', source: 'calendar' });

    const entry = await applyChanges(trackedEvent, { note: 'Room 4' });

    expect(entry.note).toBe('Room 4');
  });

  it('rejects a value whose field is not in the group', async () => {
    await expect(
      applyChanges(buildEntry(), { values: { distance: 5 } }),
    ).rejects.toThrow(RangeError);
  });

  it('gives an open timer the limit of its new activity', async () => {
    const entry = await applyChanges(
      buildEntry({ activityId: 'meeting', start: '14:20', end: null }),
      { activityId: 'deep-work' },
      { autoStopMinutes: 30 },
    );

    expect(entry.autoStopMinutes).toBe(30);
  });

  it('rejects a second open timer for an activity', async () => {
    const entries = [
      buildEntry({ end: null }),
      buildEntry({ activityId: 'meeting', end: null }),
    ];

    await expect(
      applyChanges(entries[0], { activityId: 'meeting' }, { entries }),
    ).rejects.toMatchObject({ code: 'TIMER_ALREADY_OPEN' });
  });

  it('rejects a deleted entry', async () => {
    await expect(
      applyChanges(buildEntry(), { note: 'Edited' }, { entries: [] }),
    ).rejects.toMatchObject({ code: 'ENTRY_NOT_FOUND' });
  });
});

describe('addEntry', () => {
  const MOMENT = { activityId: 'coffee', startAt: parseTime('09:00') };

  it('rejects an empty required field', async () => {
    const testContext = await createContext({
      fields: [buildField({ required: true })],
    });

    await expect(
      testContext.runCommand(addEntry, MOMENT),
    ).rejects.toMatchObject({
      code: 'FIELD_REQUIRED',
    });
  });

  it('becomes the owner of its photos and those of its fields', async () => {
    const testContext = await createContext({
      fields: [buildField({ id: 'receipt', kind: 'photo' })],
    });
    await insertPhotoRows(testContext, [{ id: 'first' }, { id: 'second' }]);

    const { id: entryId } = await testContext.runCommand(addEntry, {
      ...MOMENT,
      photoIds: ['first'],
      values: { receipt: ['second'] },
    });

    expect(await testContext.listRecords(PHOTO_TABLE)).toMatchObject([
      { entryId },
      { entryId },
    ]);
  });
});

describe('deleteEntry', () => {
  it('replaces the entry with a tombstone', async () => {
    const testContext = await createContext({
      entries: [buildEntry({ id: 'entry' })],
    });

    await testContext.runCommand(deleteEntry, { entryId: 'entry' });

    expect(await testContext.listEntries()).toEqual([]);
    expect(await testContext.listRecords(TOMBSTONE_TABLE)).toEqual([
      { id: 'entry', deletedAt: parseTime('14:30') },
    ]);
  });
});
