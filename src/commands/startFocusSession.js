import { readCatalog } from '../database/catalogRepository';
import {
  findOpenFocusSession,
  upsertFocusSessions,
} from '../database/focusSessionRepository';
import { createFocusSession } from '../domain/focusPhases';
import { getLinkedActivityId } from '../domain/focusSettings';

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
