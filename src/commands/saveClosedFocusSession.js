import { upsertEntries } from '../database/entryRepository';
import { upsertFocusSessions } from '../database/focusSessionRepository';
import { createEntry } from '../domain/entries';

/** Saves a completed or ended phase, and an entry for its linked activity. */
export const saveClosedFocusSession = async (context, session) => {
  await upsertFocusSessions(context.transaction, [session]);

  if (session.linkedActivityId !== null) {
    const entry = createEntry(context, {
      activityId: session.linkedActivityId,
      kind: 'timed',
      startAt: session.startAt,
      endAt: session.endAt,
      pauses: session.pauses,
      timeZone: session.timeZone,
    });
    await upsertEntries(context.transaction, [entry]);
  }
};
