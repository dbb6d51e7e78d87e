/** A month is identified by the date of its first day. */
import { min, range } from 'd3-array';
import { addDays, countDaysBetween, getWallDate, parseDate } from './localTime';

export const DAYS_PER_WEEK = 7;

const MAX_PAST_MONTH_COUNT = 24;

export const getMonthStart = date => date.replace(/\d\d$/, '01');

export const addMonths = (month, monthCount) => {
  const start = new Date(parseDate(month));
  return getWallDate(start.setUTCMonth(start.getUTCMonth() + monthCount));
};

export const getMonthRange = month => ({
  fromDate: month,
  toDate: addDays(addMonths(month, 1), -1),
});

/** Returns the months of the calendar browser in ascending order. */
export const listBrowsableMonths = todayDate =>
  range(-MAX_PAST_MONTH_COUNT, 1).map(monthCount =>
    addMonths(getMonthStart(todayDate), monthCount),
  );

/** Clamps to the last day of a shorter month. */
export const getEarliestBrowsableDate = todayDate => {
  const currentMonth = getMonthStart(todayDate);
  const { fromDate, toDate } = getMonthRange(
    addMonths(currentMonth, -MAX_PAST_MONTH_COUNT),
  );
  const dayIndex = countDaysBetween(currentMonth, todayDate);
  return min([addDays(fromDate, dayIndex), toDate]);
};
