import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../durations';
import {
  addDays,
  countDaysBetween,
  getLocalDay,
  getTimestampAtMinute,
  listDates,
} from '../localTime';

/**
 * A range of one day has a bucket for each of the 24 wall-clock hours, so a
 * skipped hour is empty and a repeated hour is twice as long. A longer range has
 * a bucket for each day.
 *
 * @typedef {{ fromDate: string, toDate: string }} ChartRange Inclusive.
 *
 * @typedef {Array<number | null>} Series A value for each bucket. Null is a gap.
 */

export const RANGE_DAY_COUNTS = { day: 1, week: 7, month: 30, threeMonths: 90 };

/** @returns {ChartRange} */
export const getChartRange = (rangeName, toDate) => ({
  fromDate: addDays(toDate, 1 - RANGE_DAY_COUNTS[rangeName]),
  toDate,
});

export const isHourlyRange = ({ fromDate, toDate }) => fromDate === toDate;

export const countBuckets = range =>
  isHourlyRange(range)
    ? HOURS_PER_DAY
    : countDaysBetween(range.fromDate, range.toDate) + 1;

/** @returns {Interval[]} */
export const listHourBuckets = day =>
  Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    startAt: getTimestampAtMinute(day, hour * MINUTES_PER_HOUR),
    endAt: getTimestampAtMinute(day, (hour + 1) * MINUTES_PER_HOUR),
  }));

/** @returns {Interval[]} The buckets of `range` in the device's zone. */
export const listBuckets = (clock, range) => {
  const timeZone = clock.getTimeZone();
  const days = listDates(range.fromDate, range.toDate).map(date =>
    getLocalDay(clock, timeZone, date),
  );
  return isHourlyRange(range) ? listHourBuckets(days[0]) : days;
};

/** False for a bucket in the future, and for a skipped hour. */
export const hasBucketStarted = ({ startAt, endAt }, now) =>
  startAt <= now && startAt < endAt;
