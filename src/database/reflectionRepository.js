import { normalizeSearchText } from '../domain/text';
import {
  defineTable,
  findRecord,
  selectRecords,
  upsertRecords,
} from './records';

/**
 * @typedef {object} Reflection
 * @property {string} id
 * @property {string} date The day that it is about.
 * @property {string} text
 * @property {string[]} photoIds
 * @property {number} createdAt
 * @property {string} timeZone The zone in which it was written.
 */
export const REFLECTION_TABLE = defineTable('reflections', {
  id: 'scalar',
  date: 'scalar',
  text: 'scalar',
  photoIds: 'json',
  createdAt: 'scalar',
  timeZone: 'scalar',
  searchText: 'writeOnly',
});

export const upsertReflections = (transaction, reflections) =>
  upsertRecords(
    transaction,
    REFLECTION_TABLE,
    reflections.map(reflection => ({
      ...reflection,
      searchText: normalizeSearchText(reflection.text),
    })),
  );

export const findReflection = (transaction, reflectionId) =>
  findRecord(transaction, REFLECTION_TABLE, 'id = ?', [reflectionId]);

export const deleteReflectionRow = (transaction, reflectionId) =>
  transaction.execute('DELETE FROM reflections WHERE id = ?', [reflectionId]);

export const listReflectionsInRange = (transaction, { fromDate, toDate }) =>
  selectRecords(
    transaction,
    REFLECTION_TABLE,
    `SELECT * FROM reflections WHERE date BETWEEN ? AND ?
      ORDER BY date, created_at`,
    [fromDate, toDate],
  );
