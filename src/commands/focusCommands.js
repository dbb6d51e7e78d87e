import { readCatalog } from '../database/catalogRepository';
import {
  findOpenFocusSession,
  upsertFocusSessions,
} from '../database/focusSessionRepository';
import { createFocusSession } from '../domain/focusPhases';
import { getLinkedActivityId } from '../domain/focusSettings';
import { applyPause, applyResume, applyStop } from '../domain/timers';
import { saveClosedFocusSession } from './saveClosedFocusSession';

/**
 * Returns null if phase `sessionId` is no longer open, so that a command which
 * arrives just after the deadline does not change the break that followed.
 */
const findSessionIfOpen = async (transaction, sessionId) => {
  const session = await findOpenFocusSession(transaction);
  return session?.id === sessionId ? session : null;
};

/** Starts a focus phase. Does nothing while any phase is open. */
export const startFocusSession = async context => {
  const { transaction, settings, now, timeZone } = context;
  if (await findOpenFocusSession(transaction)) {
    return;
  }

  const catalog = await readCatalog(transaction);
  const session = createFocusSession(context, {
    phase: 'focus',
    startAt: now,
    timeZone,
    linkedActivityId: getLinkedActivityId(settings.focus, catalog),
  });
  await upsertFocusSessions(transaction, [session]);
};

export const pauseFocusSession = async (
  { transaction, now },
  { sessionId },
) => {
  const session = await findSessionIfOpen(transaction, sessionId);
  if (session?.state === 'running') {
    await upsertFocusSessions(transaction, [applyPause(session, now)]);
  }
};

export const resumeFocusSession = async (
  { transaction, now },
  { sessionId },
) => {
  const session = await findSessionIfOpen(transaction, sessionId);
  if (session?.state === 'paused') {
    await upsertFocusSessions(transaction, [applyResume(session, now)]);
  }
};

/** Ends a focus phase early or skips a break. No phase follows. */
export const endFocusSession = async (context, { sessionId }) => {
  const session = await findSessionIfOpen(context.transaction, sessionId);
  if (session) {
    await saveClosedFocusSession(
      context,
      applyStop(session, 'ended', context.now),
    );
  }
};

/** A null `linkedActivityId` removes the link. A break is never linked. */
export const linkFocusSession = async (
  { transaction },
  { sessionId, linkedActivityId },
) => {
  const session = await findSessionIfOpen(transaction, sessionId);
  if (session?.phase === 'focus') {
    await upsertFocusSessions(transaction, [{ ...session, linkedActivityId }]);
  }
};
