import { MINUTE_MS, SECOND_MS } from './durations';
import { getActiveMs, getDeadline } from './timers';

/**
 * @typedef {object} FocusSession One phase. Also a Timer.
 * @property {string} id
 * @property {'focus' | 'shortBreak' | 'longBreak'} phase
 * @property {'running' | 'paused' | 'completed' | 'ended'} state
 * @property {number} plannedSec
 * @property {string} timeZone
 * @property {string | null} linkedActivityId
 */

const DURATION_SETTING_NAMES = {
  focus: 'focusMin',
  shortBreak: 'shortMin',
  longBreak: 'longMin',
};

export const getPhaseDurationMs = (phase, focusSettings) =>
  focusSettings[DURATION_SETTING_NAMES[phase]] * MINUTE_MS;

/** `completedCount` includes the session that the break follows. */
export const getBreakPhase = (completedCount, { longEvery }) =>
  completedCount % longEvery === 0 ? 'longBreak' : 'shortBreak';

/** Returns the number of the day's next session that a long break follows. */
export const getNextLongBreakNumber = (completedCount, { longEvery }) =>
  (Math.floor(completedCount / longEvery) + 1) * longEvery;

export const isGoalReached = (completedCount, { dailyGoal }) =>
  completedCount >= dailyGoal;

export const getPhaseDeadline = session =>
  getDeadline(session, session.plannedSec * SECOND_MS);

export const getRemainingMs = (session, now) =>
  Math.max(0, session.plannedSec * SECOND_MS - getActiveMs(session, now));

/** Returns the elapsed fraction of the phase, from 0 to 1. */
export const getPhaseProgress = (session, now) =>
  1 - getRemainingMs(session, now) / (session.plannedSec * SECOND_MS);

/** @returns {FocusSession} */
export const createFocusSession = (
  { settings, createId },
  { phase, startAt, timeZone, linkedActivityId = null },
) => ({
  id: createId(),
  phase,
  state: 'running',
  plannedSec: getPhaseDurationMs(phase, settings.focus) / SECOND_MS,
  startAt,
  endAt: null,
  pauses: [],
  timeZone,
  linkedActivityId,
});
