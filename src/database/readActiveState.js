import {
  getBreakPhase,
  getPhaseDeadline,
  getPhaseDurationMs,
  getRemainingMs,
} from '../domain/focusPhases';
import { getLocalDate } from '../domain/localTime';
import { readCatalog } from './catalogRepository';
import { listOpenEntries } from './entryRepository';
import {
  countCompletedSessions,
  findOpenFocusSession,
} from './focusSessionRepository';

/** Returns the break that follows the open focus phase `session`. */
export const readNextBreak = async (
  { transaction, clock, settings, now },
  session,
) => {
  const completionAt =
    getPhaseDeadline(session) ?? now + getRemainingMs(session, now);
  const date = getLocalDate(clock, session.timeZone, completionAt);
  const previousCount = await countCompletedSessions(transaction, {
    clock,
    date,
  });
  const phase = getBreakPhase(previousCount + 1, settings.focus);
  return { phase, durationMs: getPhaseDurationMs(phase, settings.focus) };
};

/**
 * @typedef {object} ActiveState Everything that side effects are derived from.
 * @property {Catalog} catalog
 * @property {Entry[]} openEntries
 * @property {FocusSession | null} focusSession
 * @property {{ phase: string, durationMs: number } | null} nextBreak Null unless
 *   `focusSession` is a focus phase.
 * @property {object} settings
 * @property {number} now
 */

/** @returns {Promise<ActiveState>} */
export const readActiveState = async context => {
  const { transaction, settings, now } = context;
  const focusSession = await findOpenFocusSession(transaction);

  return {
    catalog: await readCatalog(transaction),
    openEntries: await listOpenEntries(transaction),
    focusSession,
    nextBreak:
      focusSession?.phase === 'focus'
        ? await readNextBreak(context, focusSession)
        : null,
    settings,
    now,
  };
};
