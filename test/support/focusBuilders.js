import { MINUTE_MS } from '../../src/domain/durations';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  buildCatalog,
  buildFocusSession,
  buildInterval,
  parseTime,
  TODAY,
} from './builders';

/** A 25-minute focus phase with the id 'open', running since 09:00. */
export const buildRunningSession = properties =>
  buildFocusSession({ id: 'open', end: null, ...properties });

/** The same phase, paused since 09:10. */
export const buildPausedSession = properties =>
  buildRunningSession({
    state: 'paused',
    pauses: [buildInterval('09:10', null)],
    ...properties,
  });

/** A 5-minute short break with the id 'open', running since 09:25. */
export const buildRunningBreak = properties =>
  buildRunningSession({
    phase: 'shortBreak',
    plannedSec: 300,
    start: '09:25',
    ...properties,
  });

/** Up to 8 completed focus phases, one an hour from 01:00. */
export const buildCompletedSessions = (sessionCount, date = TODAY) =>
  Array.from({ length: sessionCount }, (_, index) =>
    buildFocusSession({
      start: `${date}T0${index + 1}:00`,
      end: `${date}T0${index + 1}:25`,
    }),
  );

/** @returns {ActiveState} A short break follows a focus phase by default. */
export const buildActiveState = ({
  now = '09:15',
  focusSession = null,
  showsNamesOnLockScreen = false,
  goalLabel = 'Thesis',
  ...properties
} = {}) => ({
  catalog: buildCatalog(),
  openEntries: [],
  focusSession,
  nextBreak:
    focusSession?.phase === 'focus'
      ? { phase: 'shortBreak', durationMs: 5 * MINUTE_MS }
      : null,
  settings: {
    ...DEFAULT_SETTINGS,
    showsNamesOnLockScreen,
    focus: { ...DEFAULT_SETTINGS.focus, goalLabel },
  },
  now: parseTime(now),
  ...properties,
});
