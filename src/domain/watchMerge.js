import { applyEnd } from './timers';

export const isNewerVersion = (record, otherRecord) =>
  record.updatedAt === otherRecord.updatedAt
    ? record.deviceId > otherRecord.deviceId
    : record.updatedAt > otherRecord.updatedAt;

/** Keeps what only the phone can edit: the activity, its limit and the details. */
export const applyWatchTiming = (
  entry,
  { kind, state, startAt, endAt, pauses, updatedAt, deviceId },
) => ({ ...entry, kind, state, startAt, endAt, pauses, updatedAt, deviceId });

/**
 * Ends the earlier of two open timers where the later starts, and returns them
 * in that order. Like an auto-stop, this end is derived and keeps `updatedAt`,
 * so a stop that is still queued on the watch replaces it.
 */
export const resolveOpenTimerConflict = (entry, otherEntry) => {
  const [earlier, later] = [entry, otherEntry].sort(
    (a, b) => a.startAt - b.startAt,
  );
  // A timed entry cannot be empty, even if both started at the same instant.
  const endAt = Math.max(later.startAt, earlier.startAt + 1);
  return [applyEnd(earlier, 'stopped', endAt), later];
};
