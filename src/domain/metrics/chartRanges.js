import { DAY_MS, HOUR_MS, HOURS, HOURS_PER_DAY } from '../durations';
import {
  addDays,
  countDaysBetween,
  getHourInterval,
  getLocalDay,
  getWallTime,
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

export const getWallHour = (clock, timeZone, timestampMs) =>
  Math.floor((getWallTime(clock, timeZone, timestampMs) % DAY_MS) / HOUR_MS);

/**
 * Returns the buckets of `range` in the device's zone. `hasStarted` is false for
 * a bucket after `now`, and for a skipped hour.
 *
 * @returns {Array<{ date: string, startAt: number, endAt: number, hasStarted: boolean }>}
 */
export const listBuckets = (clock, range, now) => {
  const timeZone = clock.getTimeZone();
  const days = listDates(range.fromDate, range.toDate).map(date =>
    getLocalDay(clock, timeZone, date),
  );
  const createBucket = (date, { startAt, endAt }) => ({
    date,
    startAt,
    endAt,
    hasStarted: startAt <= now && startAt < endAt,
  });

  return isHourlyRange(range)
    ? HOURS.map(hour =>
        createBucket(range.fromDate, getHourInterval(days[0], hour)),
      )
    : days.map(day => createBucket(day.date, day));
};
