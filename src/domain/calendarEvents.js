import { HOURS, MINUTE_MS } from './durations';
import { clipIntervals, getUnionMs } from './intervals';
import { getHourInterval } from './localTime';

/** The occurrences of a recurring event share their `id`. */
export const isSameOccurrence = (first, second) =>
  first.id === second.id && first.startAt === second.startAt;

/** Returns all-day events first, then the others by start and end. */
export const sortEvents = events =>
  [...events].sort(
    (a, b) =>
      Number(b.isAllDay) - Number(a.isAllDay) ||
      a.startAt - b.startAt ||
      a.endAt - b.endAt,
  );

/** Returns the `kind`, `startAt` and `endAt` of the entry that tracks `event`. */
export const getTrackedTiming = ({ isAllDay, startAt, endAt }, now) => {
  // An all-day event has no time of day, and its startAt can be days ago.
  if (isAllDay) {
    return { kind: 'moment', startAt: now, endAt: now };
  }
  if (endAt <= startAt) {
    return { kind: 'moment', startAt, endAt: startAt };
  }
  return { kind: 'timed', startAt, endAt };
};

/**
 * All-day events are excluded, because they occupy no particular hour.
 *
 * @param {LocalDay} day
 * @returns {CalendarDay}
 */
export const summarizeEvents = (day, events) => {
  const timedEvents = events.filter(event => !event.isAllDay);
  const hours = HOURS.map(hour => getHourInterval(day, hour));

  const countEventStarts = ({ startAt, endAt }) =>
    timedEvents.filter(
      event => event.startAt >= startAt && event.startAt < endAt,
    ).length;
  const getScheduledMinutes = ({ startAt, endAt }) =>
    getUnionMs(clipIntervals(timedEvents, startAt, endAt)) / MINUTE_MS;

  return {
    date: day.date,
    eventCounts: hours.map(countEventStarts),
    scheduledMinutes: hours.map(getScheduledMinutes),
  };
};
