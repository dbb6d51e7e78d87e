import { MINUTES_PER_DAY } from '../domain/durations';

/** Returns `minuteCount` as a style percentage of a 24-hour axis. */
export const getDayPercentage = minuteCount =>
  `${((100 * minuteCount) / MINUTES_PER_DAY).toFixed(3)}%`;
