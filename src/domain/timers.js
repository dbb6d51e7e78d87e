import { MINUTE_MS } from './durations';
import { clipIntervals, sumDurations } from './intervals';

/**
 * The timing that entries and focus sessions share.
 *
 * @typedef {object} Timer
 * @property {string} state 'running', 'paused' or a final state.
 * @property {number} startAt
 * @property {number | null} endAt Null while running or paused.
 * @property {Array<{ startAt: number, endAt: number | null }>} pauses Sorted.
 *   The last one has no `endAt` while the timer is paused.
 */

export const isOpen = timer => timer.endAt === null;

/** Returns the intervals between pauses, up to `untilAt`. */
export const getActiveIntervals = (timer, untilAt) => {
  const endAt = Math.min(timer.endAt ?? untilAt, untilAt);
  const intervals = [];
  let startAt = timer.startAt;
  for (const pause of timer.pauses) {
    intervals.push({ startAt, endAt: pause.startAt });
    startAt = pause.endAt ?? endAt;
  }
  intervals.push({ startAt, endAt });
  return clipIntervals(intervals, timer.startAt, endAt);
};

export const getActiveMs = (timer, now) =>
  sumDurations(getActiveIntervals(timer, now));

/** Returns the end of `timer` without a final pause that was never resumed. */
export const getActiveEnd = (timer, now) => {
  const lastPause = timer.pauses.at(-1);
  const endsInPause =
    lastPause !== undefined && lastPause.endAt === timer.endAt;
  return endsInPause ? lastPause.startAt : (timer.endAt ?? now);
};

/** An open pause ends at `endAt`, and stays open if that is null. */
export const clipPauses = (pauses, startAt, endAt) =>
  clipIntervals(
    pauses.map(pause => ({ ...pause, endAt: pause.endAt ?? Infinity })),
    startAt,
    endAt ?? Infinity,
  ).map(pause =>
    pause.endAt === Infinity ? { ...pause, endAt: null } : pause,
  );

/** Returns the pauses as closed intervals, up to `untilAt`. */
export const getPauseIntervals = (timer, untilAt) =>
  clipPauses(timer.pauses, timer.startAt, untilAt);

/**
 * Returns the instant at which the active time reaches `limitMs`, or null if
 * the timer is paused before that.
 */
export const getDeadline = (timer, limitMs) => {
  let deadline = timer.startAt + limitMs;
  for (const pause of timer.pauses) {
    if (pause.startAt >= deadline) {
      break;
    }
    if (pause.endAt === null) {
      return null;
    }
    deadline += pause.endAt - pause.startAt;
  }
  return deadline;
};

export const getAutoStopDeadline = entry =>
  entry.autoStopMinutes === null
    ? null
    : getDeadline(entry, entry.autoStopMinutes * MINUTE_MS);

// The system clock can move back, so no event is dated before the previous one.
const getEventTime = (timer, now) => {
  const lastPause = timer.pauses.at(-1);
  const lastEventAt = lastPause
    ? (lastPause.endAt ?? lastPause.startAt)
    : timer.startAt;
  return Math.max(now, lastEventAt);
};

export const applyPause = (timer, now) => ({
  ...timer,
  state: 'paused',
  pauses: [...timer.pauses, { startAt: getEventTime(timer, now), endAt: null }],
});

export const applyResume = (timer, now) => ({
  ...timer,
  state: 'running',
  pauses: getPauseIntervals(timer, getEventTime(timer, now)),
});

/** Ends the timer at exactly `endAt`, and clips its pauses to that. */
export const applyEnd = (timer, state, endAt) => ({
  ...timer,
  state,
  endAt,
  pauses: getPauseIntervals(timer, endAt),
});

/** Ends the timer on the user's request. `endAt` is always after `startAt`. */
export const applyStop = (timer, state, now) =>
  applyEnd(timer, state, Math.max(getEventTime(timer, now), timer.startAt + 1));

/**
 * Returns `entry` itself unless it has reached its limit. An auto-stop keeps
 * `updatedAt`, so that an earlier pause on an offline watch still wins the merge.
 */
export const applyElapsedAutoStop = (entry, now) => {
  const deadline = getAutoStopDeadline(entry);
  return deadline !== null && deadline <= (entry.endAt ?? now)
    ? applyEnd(entry, 'autoStopped', deadline)
    : entry;
};
