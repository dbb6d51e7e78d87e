import { isStartSlice } from '../dayTotals';
import { sumDurations } from '../intervals';
import { isOpen } from '../timers';

/**
 * Returns a record without duration at the end of each closed focus phase. A
 * session counts where it ends, and at midnight that is a day without its slices.
 */
export const listFocusOutcomes = sessions =>
  sessions
    .filter(session => session.phase === 'focus' && !isOpen(session))
    .map(({ state, endAt, timeZone }) => ({
      outcome: state,
      startAt: endAt,
      endAt,
      pauses: [],
      timeZone,
    }));

/** Returns one bucket's values by metric id, from `slices` of sessions and outcomes. */
export const getFocusValues = slices => {
  const phaseMs = { focus: 0, shortBreak: 0, longBreak: 0 };
  const outcomeCounts = { completed: 0, ended: 0 };

  for (const slice of slices) {
    const { phase, outcome } = slice.record;
    if (phase) {
      phaseMs[phase] += sumDurations(slice.intervals);
    } else if (isStartSlice(slice)) {
      outcomeCounts[outcome] += 1;
    }
  }

  const sessionCount = outcomeCounts.completed + outcomeCounts.ended;
  return {
    focusTime: phaseMs.focus,
    completedSessions: outcomeCounts.completed,
    endedSessions: outcomeCounts.ended,
    completionRate:
      sessionCount > 0 ? (100 * outcomeCounts.completed) / sessionCount : null,
    breakTime: phaseMs.shortBreak + phaseMs.longBreak,
  };
};
