import { normalizeSearchText } from '../domain/text';
import {
  defineTable,
  findRecord,
  selectRecords,
  upsertRecords,
} from './records';
import { selectTimersInRange } from './selectTimersInRange';

export const ENTRY_TABLE = defineTable('entries', {
  id: 'scalar',
  activityId: 'scalar',
  kind: 'scalar',
  state: 'scalar',
  startAt: 'scalar',
  endAt: 'scalar',
  pauses: 'json',
  timeZone: 'scalar',
  autoStopMinutes: 'scalar',
  values: 'json',
  note: 'scalar',
  photoIds: 'json',
  source: 'scalar',
  calendarEventId: 'scalar',
  calendarEventStartAt: 'scalar',
  updatedAt: 'scalar',
  deviceId: 'scalar',
  searchText: 'writeOnly',
});

export const TOMBSTONE_TABLE = defineTable('entry_tombstones', {
  id: 'scalar',
  deletedAt: 'scalar',
});

// A search term has no line break, so it cannot match across two texts.
const getSearchText = ({ note, values }) =>
  [note, ...Object.values(values)]
    .filter(value => typeof value === 'string' && value !== '')
    .map(normalizeSearchText)
    .join('\n');

export const upsertEntries = (transaction, entries) =>
  upsertRecords(
    transaction,
    ENTRY_TABLE,
    entries.map(entry => ({ ...entry, searchText: getSearchText(entry) })),
  );

export const findEntry = (transaction, entryId) =>
  findRecord(transaction, ENTRY_TABLE, 'id = ?', [entryId]);

export const findOpenEntry = (transaction, activityId) =>
  findRecord(
    transaction,
    ENTRY_TABLE,
    `rowid = (SELECT rowid FROM entries INDEXED BY open_entries
      WHERE activity_id = ? AND end_at IS NULL)`,
    [activityId],
  );

export const listOpenEntries = transaction =>
  selectRecords(
    transaction,
    ENTRY_TABLE,
    `SELECT * FROM entries INDEXED BY open_entries
      WHERE end_at IS NULL ORDER BY start_at`,
  );

/** @param {{ clock: Clock, fromDate: string, toDate: string }} range */
export const listEntriesInRange = (transaction, range) =>
  selectTimersInRange(transaction, ENTRY_TABLE, range);

/** Leaves a tombstone, so that a watch merge cannot restore the entry. */
export const deleteEntryRow = async (transaction, entryId, deletedAt) => {
  await transaction.execute('DELETE FROM entries WHERE id = ?', [entryId]);
  await upsertRecords(transaction, TOMBSTONE_TABLE, [
    { id: entryId, deletedAt },
  ]);
};

export const findTombstone = (transaction, entryId) =>
  findRecord(transaction, TOMBSTONE_TABLE, 'id = ?', [entryId]);
