import { ENTRY_TABLE } from './entryRepository';
import { selectRecords } from './records';

/** Bounds both the memory of a bulk read and the work between two `await`s. */
const PAGE_SIZE = 500;

// A table precedes those that it refers to.
const RECORD_TABLE_NAMES = [
  'photos',
  'calendar_days',
  'reflections',
  'focus_sessions',
  'entry_tombstones',
  'entries',
  'quick_actions',
  'fields',
  'activities',
  'activity_groups',
];

/**
 * Calls the async `visitPage(bytes, pageNumber)` with UTF-8 JSON arrays of the
 * table's records. SQLite serialises them, so JavaScript never parses a record.
 * Resolves to the number of records.
 */
export const forEachJsonPage = async (transaction, table, visitPage) => {
  let recordCount = 0;
  let lastRowId = 0;
  for (let pageNumber = 1; ; pageNumber += 1) {
    const [page] = await transaction.execute(
      `SELECT CAST(json_group_array(${table.recordSql}) AS BLOB) AS json,
        count(*) AS recordCount, max(row_id) AS lastRowId
      FROM (SELECT rowid AS row_id, * FROM ${table.name}
        WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE})`,
      [lastRowId],
    );
    if (page.recordCount === 0) {
      return recordCount;
    }
    await visitPage(new Uint8Array(page.json), pageNumber);
    recordCount += page.recordCount;
    lastRowId = page.lastRowId;
  }
};

/** Calls the async `visitPage(entries)` for all entries, oldest first. */
export const forEachEntryPage = async (transaction, visitPage) => {
  const selectPageAfter = ({ startAt, id }) =>
    selectRecords(
      transaction,
      ENTRY_TABLE,
      `SELECT * FROM entries INDEXED BY entries_by_time
        WHERE start_at >= ?1 AND (start_at > ?1 OR id > ?2)
        ORDER BY start_at, id LIMIT ${PAGE_SIZE}`,
      [startAt, id],
    );

  let entries = await selectPageAfter({
    startAt: Number.MIN_SAFE_INTEGER,
    id: '',
  });
  while (entries.length > 0) {
    await visitPage(entries);
    entries = await selectPageAfter(entries.at(-1));
  }
};

export const countRows = async (transaction, table) => {
  const [{ rowCount }] = await transaction.execute(
    `SELECT count(*) AS rowCount FROM ${table.name}`,
  );
  return rowCount;
};

export const deleteAllRecords = async transaction => {
  for (const tableName of RECORD_TABLE_NAMES) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
};

/** Resolves to the result of the async `callback`, and undoes its writes. */
export const runAndRollBack = async (transaction, callback) => {
  await transaction.execute('SAVEPOINT temporary_changes');
  const result = await callback();
  await transaction.execute('ROLLBACK TO temporary_changes');
  await transaction.execute('RELEASE temporary_changes');
  return result;
};
