import { SECOND_MS } from './durations';
import { getPhaseDeadline, getRemainingMs } from './focusPhases';

/**
 * Describes the open phase to the Live Activity and the watch, which count down
 * and advance to the break by themselves. It is constant while the phase runs.
 *
 * @param {ActiveState} activeState
 */
export const getFocusCountdown = ({ focusSession, nextBreak, now }) => {
  if (focusSession === null) {
    return null;
  }

  const endAt = getPhaseDeadline(focusSession);
  return {
    phase: focusSession.phase,
    durationMs: focusSession.plannedSec * SECOND_MS,
    endAt,
    pausedRemainingMs:
      endAt === null ? getRemainingMs(focusSession, now) : null,
    nextBreak,
  };
};
