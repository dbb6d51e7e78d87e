/**
 * Local time from UTC arithmetic and the clock's offsets. Date's local getters
 * are not used: Hermes caches the offset across a zone change, and resolves
 * skipped and repeated times differently from other engines.
 *
 * A date is a 'YYYY-MM-DD' string. A wall time is a local date and time encoded
 * as the Unix milliseconds of the same reading in UTC.
 */
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from './durations';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns the wall time of midnight at the start of `date`. */
export const parseDate = date => Date.parse(`${date}T00:00:00Z`);

export const getWallDate = wallTime =>
  new Date(wallTime).toISOString().split('T')[0];

export const addDays = (date, dayCount) =>
  getWallDate(parseDate(date) + dayCount * DAY_MS);

export const countDaysBetween = (fromDate, toDate) =>
  (parseDate(toDate) - parseDate(fromDate)) / DAY_MS;

/** Both bounds are inclusive. */
export const listDates = (fromDate, toDate) =>
  Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addDays(fromDate, index),
  );

const getOffsetMs = (clock, timeZone, timestampMs) =>
  clock.getUtcOffsetMinutes(timeZone, timestampMs) * MINUTE_MS;

/** For an unknown zone, a Clock either throws or returns no number. */
export const isKnownTimeZone = (clock, timeZone) => {
  try {
    return Number.isFinite(clock.getUtcOffsetMinutes(timeZone, 0));
  } catch {
    return false;
  }
};

export const getWallTime = (clock, timeZone, timestampMs) =>
  timestampMs + getOffsetMs(clock, timeZone, timestampMs);

export const getLocalDate = (clock, timeZone, timestampMs) =>
  getWallDate(getWallTime(clock, timeZone, timestampMs));

/** Returns the first instant up to `endAt` with another offset than `startAt`. */
const findTransition = (clock, timeZone, startAt, endAt) => {
  const initialOffsetMs = getOffsetMs(clock, timeZone, startAt);
  let low = startAt;
  let high = endAt;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffsetMs(clock, timeZone, middle) === initialOffsetMs) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return high;
};

/**
 * A skipped wall time maps to the transition, and a repeated one to its first
 * occurrence.
 */
const applyOffsets = (
  { offsetBeforeMs, offsetAfterMs, transitionAt },
  wallTime,
) => {
  if (wallTime - offsetBeforeMs < transitionAt) {
    return wallTime - offsetBeforeMs;
  }
  return Math.max(wallTime - offsetAfterMs, transitionAt);
};

/**
 * One calendar day in one zone. It holds its offsets, so that conversions within
 * the day need no further calls to the clock.
 *
 * @typedef {object} LocalDay
 * @property {string} date
 * @property {number} startAt
 * @property {number} endAt Exclusive.
 * @property {number} midnightWallTime
 * @property {{ offsetBeforeMs: number, offsetAfterMs: number, transitionAt: number }} offsets
 */

/** @returns {LocalDay} */
export const getLocalDay = (clock, timeZone, date) => {
  const midnightWallTime = parseDate(date);
  const earliestAt = midnightWallTime - MAX_UTC_OFFSET_MS;
  const latestAt = midnightWallTime + DAY_MS + MAX_UTC_OFFSET_MS;
  const offsetBeforeMs = getOffsetMs(clock, timeZone, earliestAt);
  const offsetAfterMs = getOffsetMs(clock, timeZone, latestAt);
  const transitionAt =
    offsetBeforeMs === offsetAfterMs
      ? Infinity
      : findTransition(clock, timeZone, earliestAt, latestAt);
  const offsets = { offsetBeforeMs, offsetAfterMs, transitionAt };

  return {
    date,
    startAt: applyOffsets(offsets, midnightWallTime),
    endAt: applyOffsets(offsets, midnightWallTime + DAY_MS),
    midnightWallTime,
    offsets,
  };
};

/** Returns the instant at which clocks in `timeZone` show `wallTime`. */
export const resolveWallTime = (clock, timeZone, wallTime) => {
  const { offsets } = getLocalDay(clock, timeZone, getWallDate(wallTime));
  return applyOffsets(offsets, wallTime);
};

/** Returns the instant of `day` at the wall-clock `minuteOfDay` (0 to 1440). */
export const getTimestampAtMinute = (day, minuteOfDay) =>
  applyOffsets(
    day.offsets,
    day.midnightWallTime + Math.round(minuteOfDay * MINUTE_MS),
  );

/** A skipped `hour` is empty, and a repeated one covers both occurrences. */
export const getHourInterval = (day, hour) => ({
  startAt: getTimestampAtMinute(day, hour * MINUTES_PER_HOUR),
  endAt: getTimestampAtMinute(day, (hour + 1) * MINUTES_PER_HOUR),
});

/** Returns the fractional wall-clock minute of `day`, clamped to 0 to 1440. */
export const getMinuteOfDay = ({ offsets, midnightWallTime }, timestampMs) => {
  const offsetMs =
    timestampMs < offsets.transitionAt
      ? offsets.offsetBeforeMs
      : offsets.offsetAfterMs;
  const minuteOfDay = (timestampMs + offsetMs - midnightWallTime) / MINUTE_MS;
  return Math.min(Math.max(minuteOfDay, 0), MINUTES_PER_DAY);
};

/**
 * Returns the wall-clock minutes that `interval` covers on a 24-hour axis. An
 * interval that ends inside a repeated hour covers all of its first occurrence.
 */
export const getMinuteRange = (day, { startAt, endAt }) => {
  const { transitionAt, offsetBeforeMs } = day.offsets;
  const startMinute = getMinuteOfDay(day, startAt);
  const endMinute = getMinuteOfDay(day, endAt);
  if (transitionAt <= startAt || transitionAt > endAt) {
    return { startMinute, endMinute };
  }
  const transitionMinute =
    (transitionAt + offsetBeforeMs - day.midnightWallTime) / MINUTE_MS;
  return { startMinute, endMinute: Math.max(endMinute, transitionMinute) };
};
