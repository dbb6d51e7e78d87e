import { z } from 'zod';
import i18n from '../localization/i18n';
import { isActive } from './catalog';
import { findActiveByName, normalizeName } from './catalogItems';
import { nameSchema } from './groupSchemas';

/** Identifies the activity for an event by its group and name. */
export const namedActivitySchema = z.object({
  groupId: z.string(i18n.t('calendar.trackSheet.groupRequired')),
  activityName: nameSchema,
});

/**
 * Suggests the activity that an earlier occurrence of `event` created, then one
 * with the event's title, and otherwise a new one.
 */
export const suggestNamedActivity = (activeGroups, event) => {
  const activities = activeGroups
    .flatMap(group => group.activities)
    .filter(isActive);
  const activity =
    activities.find(({ calendarEventId }) => calendarEventId === event.id) ??
    findActiveByName(activities, event.title);

  if (activity) {
    return { groupId: activity.groupId, activityName: activity.name };
  }
  return {
    groupId: activeGroups.length === 1 ? activeGroups[0].id : null,
    activityName: normalizeName(event.title),
  };
};
