import { upsertCalendarDays } from '../database/calendarDayRepository';
import {
  readCatalog,
  upsertCatalogRecords,
} from '../database/catalogRepository';
import { upsertEntries } from '../database/entryRepository';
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

const findOrCreateActivityId = async (
  { transaction, createId },
  { event, target, mode },
) => {
  const { groupId, activityName } = namedActivitySchema.parse(target);
  const { activities } = (await readCatalog(transaction)).groupsById[groupId];
  const existingActivity = findActiveByName(activities, activityName);
  if (existingActivity) {
    return existingActivity.id;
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
  return activity.id;
};

/**
 * Resolves to the new Entry for the CalendarEvent `event`. `target` is either
 * `{ activityId }` or `{ groupId, activityName }`.
 */
export const trackCalendarEvent = async (context, { event, target }) => {
  await assertUntracked(context.transaction, event);
  const timing = getTrackedTiming(event, context.now);
  const activityId =
    target.activityId ??
    (await findOrCreateActivityId(context, {
      event,
      target,
      mode: timing.kind,
    }));

  const entry = createEntry(context, {
    ...timing,
    activityId,
    source: 'calendar',
    calendarEventId: event.id,
    calendarEventStartAt: event.startAt,
  });
  await upsertEntries(context.transaction, [entry]);
  return entry;
};

export const saveCalendarDay = ({ transaction }, calendarDay) =>
  upsertCalendarDays(transaction, [calendarDay]);
