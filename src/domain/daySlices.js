import { bisector } from 'd3-array';
import { clipIntervals } from './intervals';
import { getLocalDay } from './localTime';
import { getActiveEnd, getActiveIntervals } from './timers';

/**
 * The part of an entry or a focus session that falls on one day.
 *
 * @typedef {object} DaySlice
 * @property {Entry | FocusSession} record
 * @property {LocalDay} day The day in the record's own zone.
 * @property {Interval[]} intervals Active time up to now. Empty for a moment,
 *   and for a record that is only paused or planned on this day.
 */

/** Returns the index of the first of `days` that ends after `timestampMs`. */
const findDayIndex = bisector(day => day.endAt).right;

/**
 * Assigns `records` to the ascending `dates`, each in its own time zone.
 *
 * @returns {Array<{ date: string, slices: DaySlice[] }>}
 */
export const sliceByDay = ({ clock, records, dates, now }) => {
  const results = dates.map(date => ({ date, slices: [] }));
  const daysByZone = {};

  for (const record of records) {
    daysByZone[record.timeZone] ??= dates.map(date =>
      getLocalDay(clock, record.timeZone, date),
    );
    const days = daysByZone[record.timeZone];
    const activeIntervals = getActiveIntervals(record, now);
    // A record without duration occupies the millisecond at which it starts.
    const endAt = Math.max(getActiveEnd(record, now), record.startAt + 1);

    for (
      let index = findDayIndex(days, record.startAt);
      index < days.length && days[index].startAt < endAt;
      index += 1
    ) {
      const day = days[index];
      const intervals = clipIntervals(activeIntervals, day.startAt, day.endAt);
      results[index].slices.push({ record, day, intervals });
    }
  }
  return results;
};
