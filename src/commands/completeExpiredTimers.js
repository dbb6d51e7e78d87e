import { listOpenEntries, upsertEntries } from '../database/entryRepository';
import {
  findOpenFocusSession,
  upsertFocusSessions,
} from '../database/focusSessionRepository';
import { readNextBreak } from '../database/readActiveState';
import { createFocusSession, getPhaseDeadline } from '../domain/focusPhases';
import { applyElapsedAutoStop, applyEnd, isOpen } from '../domain/timers';
import { saveClosedFocusSession } from './saveClosedFocusSession';

const stopExpiredEntries = async ({ transaction, now }) => {
  for (const openEntry of await listOpenEntries(transaction)) {
    const entry = applyElapsedAutoStop(openEntry, now);
    if (!isOpen(entry)) {
      await upsertEntries(transaction, [entry]);
    }
  }
};

const completeExpiredPhase = async (context, session) => {
  const deadline = getPhaseDeadline(session);
  if (deadline === null || deadline > context.now) {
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
