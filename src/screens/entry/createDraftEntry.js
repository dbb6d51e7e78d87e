import {
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
} from '../../domain/durations';
import { getLocalDay, getTimestampAtMinute } from '../../domain/localTime';

const NOON_MINUTE = 12 * MINUTES_PER_HOUR;

/** Returns the hour after noon on a past day, and the last hour of today. */
const getDefaultBounds = (day, now) => {
  if (now >= day.endAt) {
    const startAt = getTimestampAtMinute(day, NOON_MINUTE);
    return { startAt, endAt: startAt + HOUR_MS };
  }
  const endAt = floorToMinute(now);
  const elapsedMs = Math.max(endAt - day.startAt, MINUTE_MS);
  return { startAt: endAt - Math.min(elapsedMs, HOUR_MS), endAt };
};

/** `startAt` and `endAt` are both given, or both undefined. */
export const createDraftEntry = (clock, { date, startAt, endAt }) => {
  const timeZone = clock.getTimeZone();
  const day = getLocalDay(clock, timeZone, date);
  const bounds =
    startAt === undefined
      ? getDefaultBounds(day, clock.getCurrentTime())
      : { startAt, endAt };

  return {
    ...bounds,
    activityId: null,
    kind: 'timed',
    pauses: [],
    timeZone,
    values: {},
    note: '',
    photoIds: [],
  };
};
