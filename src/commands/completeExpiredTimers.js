import { listOpenEntries, upsertEntries } from '../database/entryRepository';
import {
  findOpenFocusSession,
  upsertFocusSessions,
} from '../database/focusSessionRepository';
import { readNextBreak } from '../database/readActiveState';
import { createFocusSession, getPhaseDeadline } from '../domain/focusPhases';
import { applyEnd, getAutoStopDeadline } from '../domain/timers';
import { saveClosedFocusSession } from './saveClosedFocusSession';

const hasPassed = (deadline, now) => deadline !== null && deadline <= now;

const stopExpiredEntries = async ({ transaction, now }) => {
  for (const entry of await listOpenEntries(transaction)) {
    const deadline = getAutoStopDeadline(entry);
    if (hasPassed(deadline, now)) {
      // An auto-stop is derived, so updatedAt stays: a pause made on an offline
      // watch before the deadline must still win the merge.
      await upsertEntries(transaction, [
        applyEnd(entry, 'autoStopped', deadline),
      ]);
    }
  }
};

const completeExpiredPhase = async (context, session) => {
  const deadline = getPhaseDeadline(session);
  if (!hasPassed(deadline, context.now)) {
    return;
  }

  const nextBreak =
    session.phase === 'focus' ? await readNextBreak(context, session) : null;
  await saveClosedFocusSession(
    context,
    applyEnd(session, 'completed', deadline),
  );

  if (nextBreak) {
    const breakSession = createFocusSession(context, {
      phase: nextBreak.phase,
      startAt: deadline,
      timeZone: session.timeZone,
    });
    await upsertFocusSessions(context.transaction, [breakSession]);
    await completeExpiredPhase(context, breakSession);
  }
};

/** Applies auto-stops and phase ends, dated at their deadlines. Idempotent. */
export const completeExpiredTimers = async context => {
  await stopExpiredEntries(context);

  const session = await findOpenFocusSession(context.transaction);
  if (session) {
    await completeExpiredPhase(context, session);
  }
};
