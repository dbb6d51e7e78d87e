import { addDays, getLocalDate, getLocalDay } from '../domain/localTime';
import { normalizeSearchText } from '../domain/text';
import { readCatalog } from './catalogRepository';
import { ENTRY_TABLE } from './entryRepository';
import { selectRecords } from './records';
import { REFLECTION_TABLE } from './reflectionRepository';

const PAGE_SIZE = 30;
const RECENT_DAY_COUNT = 730;
const UNBOUNDED_RANGE = { fromDate: '', fromAt: Number.MIN_SAFE_INTEGER };

// The extra row shows whether another page exists.
const LIMIT_SQL = `LIMIT ${PAGE_SIZE + 1}`;
const ENTRY_ORDER_SQL = `ORDER BY start_at DESC, id DESC ${LIMIT_SQL}`;

/** A cursor holds the sort keys of the last entry and reflection returned. */
export const INITIAL_SEARCH_CURSOR = {
  entry: [Number.MAX_SAFE_INTEGER, ''],
  reflection: ['9999-12-31', 0, ''],
};

/**
 * Each index scan runs backwards from the cursor and stops after one page.
 * Unlike LIKE, `instr` has no wildcards.
 */
const searchEntries = (transaction, { term, activityIds, fromAt, cursor }) =>
  selectRecords(
    transaction,
    ENTRY_TABLE,
    `SELECT * FROM entries WHERE rowid IN (
      SELECT * FROM (
        SELECT rowid FROM entries INDEXED BY searchable_entries
          WHERE search_text <> '' AND instr(search_text, ?1)
            AND start_at >= ?5 AND (start_at, id) < (?3, ?4)
          ${ENTRY_ORDER_SQL}
      )
      UNION ALL
      SELECT named.rowid FROM json_each(?2) AS activity
        CROSS JOIN entries AS named ON named.rowid IN (
          SELECT rowid FROM entries INDEXED BY entries_by_activity
            WHERE activity_id = activity.value
              AND start_at >= ?5 AND (start_at, id) < (?3, ?4)
            ${ENTRY_ORDER_SQL}
        )
    ) ${ENTRY_ORDER_SQL}`,
    [term, JSON.stringify(activityIds), ...cursor.entry, fromAt],
  );

const searchReflections = (transaction, { term, fromDate, cursor }) =>
  selectRecords(
    transaction,
    REFLECTION_TABLE,
    `SELECT * FROM reflections INDEXED BY reflections_by_date
      WHERE instr(search_text, ?) AND date >= ?
        AND (date, created_at, id) < (?, ?, ?)
      ORDER BY date DESC, created_at DESC, id DESC ${LIMIT_SQL}`,
    [term, fromDate, ...cursor.reflection],
  );

/**
 * @typedef {object} SearchResult
 * @property {'entry' | 'reflection'} type
 * @property {Entry | Reflection} record
 * @property {number} sortAt A reflection sorts at the end of its day.
 * @property {unknown[]} cursorKey
 */

/** @returns {Promise<SearchResult[]>} */
const listResults = async ({ transaction, clock, timeZone }, query) => {
  const entries = await searchEntries(transaction, query);
  const reflections = await searchReflections(transaction, query);

  return [
    ...reflections.map(record => ({
      type: 'reflection',
      record,
      sortAt: getLocalDay(clock, timeZone, record.date).endAt - 1,
      cursorKey: [record.date, record.createdAt, record.id],
    })),
    ...entries.map(record => ({
      type: 'entry',
      record,
      sortAt: record.startAt,
      cursorKey: [record.startAt, record.id],
    })),
  ].sort((a, b) => b.sortAt - a.sortAt);
};

const getRecentRange = ({ clock, timeZone, now }) => {
  const fromDate = addDays(
    getLocalDate(clock, timeZone, now),
    -RECENT_DAY_COUNT,
  );
  return { fromDate, fromAt: getLocalDay(clock, timeZone, fromDate).startAt };
};

const getNextCursor = (cursor, results) => ({
  ...cursor,
  ...Object.fromEntries(
    results.map(({ type, cursorKey }) => [type, cursorKey]),
  ),
});

/**
 * Returns the newest entries and reflections after `cursor` that contain `term`,
 * a result of `getSearchTerm`. `nextCursor` is null on the last page.
 */
export const readSearchPage = async (context, { term, cursor }) => {
  const catalog = await readCatalog(context.transaction);
  const activityIds = Object.values(catalog.activitiesById)
    .filter(activity => normalizeSearchText(activity.name).includes(term))
    .map(activity => activity.id);
  const searchRange = range =>
    listResults(context, { term, activityIds, cursor, ...range });

  // A scan that finds few matches reads the full index. A common term fills the
  // page from the recent range, so its cost does not grow with the history.
  const recentResults = await searchRange(getRecentRange(context));
  const candidates =
    recentResults.length > PAGE_SIZE
      ? recentResults
      : await searchRange(UNBOUNDED_RANGE);
  const results = candidates.slice(0, PAGE_SIZE);

  return {
    term,
    catalog,
    readAt: context.now,
    results,
    nextCursor:
      candidates.length > PAGE_SIZE ? getNextCursor(cursor, results) : null,
  };
};
