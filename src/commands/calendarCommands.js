import {
  deleteUnusedActivity,
  readCatalog,
  upsertCatalogRecords,
} from '../database/catalogRepository';
import { deleteEntryRow, upsertEntries } from '../database/entryRepository';
import { listTrackedOccurrences } from '../database/listTrackedOccurrences';
import { AppError } from '../domain/AppError';
import { getTrackedTiming, isSameOccurrence } from '../domain/calendarEvents';
import { findActiveByName } from '../domain/catalogItems';
import { createEntry } from '../domain/entries';
import { namedActivitySchema } from '../domain/eventTracking';

const assertUntracked = async (transaction, event) => {
  const occurrences = await listTrackedOccurrences(transaction, [
    event.startAt,
  ]);
  if (occurrences.some(occurrence => isSameOccurrence(occurrence, event))) {
    throw new AppError(
      'EVENT_ALREADY_TRACKED',
      `event ${event.id} with startAt ${event.startAt} already has an entry`,
    );
  }
};

const resolveActivity = async (
  { transaction, createId },
  { event, target, mode },
) => {
  if (target.activityId) {
    return { activityId: target.activityId, hasNewActivity: false };
  }

  const { groupId, activityName } = namedActivitySchema.parse(target);
  const { activities } = (await readCatalog(transaction)).groupsById[groupId];
  const existingActivity = findActiveByName(activities, activityName);
  if (existingActivity) {
    return { activityId: existingActivity.id, hasNewActivity: false };
  }

  const activity = {
    id: createId(),
    groupId,
    name: activityName,
    mode,
    autoStopMinutes: null,
    calendarEventId: event.id,
    sortOrder: activities.length,
    archivedAt: null,
  };
  await upsertCatalogRecords(transaction, { activities: [activity] });
  return { activityId: activity.id, hasNewActivity: true };
};

/**
 * Resolves to the new Entry for the CalendarEvent `event`, with `hasNewActivity`.
 * `target` is either `{ activityId }` or `{ groupId, activityName }`.
 */
export const trackCalendarEvent = async (context, { event, target }) => {
  await assertUntracked(context.transaction, event);
  const timing = getTrackedTiming(event, context.now);
  const { activityId, hasNewActivity } = await resolveActivity(context, {
    event,
    target,
    mode: timing.kind,
  });

  const entry = createEntry(context, {
    ...timing,
    activityId,
    source: 'calendar',
    calendarEventId: event.id,
    calendarEventStartAt: event.startAt,
  });
  await upsertEntries(context.transaction, [entry]);
  return { ...entry, hasNewActivity };
};

/** Takes the result of `trackCalendarEvent`. */
export const undoTrackedEvent = async (
  { transaction, now },
  { id, activityId, hasNewActivity },
) => {
  await deleteEntryRow(transaction, id, now);
  if (hasNewActivity) {
    await deleteUnusedActivity(transaction, activityId);
  }
};
