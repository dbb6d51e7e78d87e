export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** The wall-clock hours, 0 to 23. */
export const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);

/** The labelled hours of a 24-hour axis. */
export const TICK_HOURS = [0, 6, 12, 18, 24];

export const floorToMinute = timestampMs =>
  Math.floor(timestampMs / MINUTE_MS) * MINUTE_MS;

export const ceilToSecond = timeMs => Math.ceil(timeMs / SECOND_MS) * SECOND_MS;
