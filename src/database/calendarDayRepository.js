import {
  defineTable,
  findRecord,
  selectRecords,
  upsertRecords,
} from './records';

/**
 * @typedef {object} CalendarDay What the charts keep of a day's events.
 * @property {string} date
 * @property {number[]} eventCounts Events that start in each of 24 local hours.
 * @property {number[]} scheduledMinutes Minutes with an event in each hour.
 */
export const CALENDAR_DAY_TABLE = defineTable('calendar_days', {
  date: 'scalar',
  eventCounts: 'json',
  scheduledMinutes: 'json',
});

export const upsertCalendarDays = (transaction, calendarDays) =>
  upsertRecords(transaction, CALENDAR_DAY_TABLE, calendarDays);

export const listCalendarDaysInRange = (transaction, { fromDate, toDate }) =>
  selectRecords(
    transaction,
    CALENDAR_DAY_TABLE,
    'SELECT * FROM calendar_days WHERE date BETWEEN ? AND ? ORDER BY date',
    [fromDate, toDate],
  );

export const findCalendarDay = (transaction, date) =>
  findRecord(transaction, CALENDAR_DAY_TABLE, 'date = ?', [date]);
