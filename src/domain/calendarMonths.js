/** A month is identified by the date of its first day. */
import { UTCDate } from '@date-fns/utc/date';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { addDays, getWallDate, parseDate } from './localTime';

export const DAYS_PER_WEEK = 7;

const MAX_PAST_MONTH_COUNT = 24;

/** Clamps to the last day of a shorter month. */
export const addMonths = (date, monthCount) =>
  getWallDate(
    addMonthsToDate(new UTCDate(parseDate(date)), monthCount).getTime(),
  );

export const getMonthStart = date => date.replace(/\d\d$/, '01');

export const getEarliestBrowsableDate = todayDate =>
  addMonths(todayDate, -MAX_PAST_MONTH_COUNT);

/** Returns the months of the calendar browser in ascending order. */
export const listBrowsableMonths = todayDate =>
  Array.from({ length: MAX_PAST_MONTH_COUNT + 1 }, (_, index) =>
    addMonths(getMonthStart(todayDate), index - MAX_PAST_MONTH_COUNT),
  );

export const getMonthRange = month => ({
  fromDate: month,
  toDate: addDays(addMonths(month, 1), -1),
});
