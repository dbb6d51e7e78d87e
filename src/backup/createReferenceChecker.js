import { AppError } from '../domain/AppError';
import { isKnownTimeZone } from '../domain/localTime';
import { assertIntact, createDamageError } from './backupAssertions';

const VALUE_PREDICATES = {
  number: value => typeof value === 'number',
  choice: (value, field) => field.options.some(option => option.id === value),
  text: value => typeof value === 'string',
  photo: value => Array.isArray(value),
};

const assertExists = (recordsById, id, property) => {
  if (!recordsById.has(id)) {
    throw createDamageError(`${property} ${id} refers to no record`);
  }
};

/**
 * Checks what a schema cannot: that ids, option ids and time zones refer to
 * something. It receives `photos` first and then the other collections in order,
 * so it never has to retain the id of every entry.
 */
export const createReferenceChecker = clock => {
  const groups = new Map();
  const activities = new Map();
  const fields = new Map();
  const timeZones = new Set();
  const unseenEntryIds = new Set();
  const unseenReflectionIds = new Set();

  const checkTimeZone = ({ timeZone }) => {
    if (!timeZones.has(timeZone) && !isKnownTimeZone(clock, timeZone)) {
      throw new AppError(
        'BACKUP_TIME_ZONE_UNKNOWN',
        `The device has no time zone ${timeZone}`,
      );
    }
    timeZones.add(timeZone);
  };

  const checkValues = (values, groupId) => {
    for (const [fieldId, value] of Object.entries(values)) {
      const field = fields.get(fieldId);
      if (field?.groupId !== groupId) {
        throw createDamageError(`Group ${groupId} has no field ${fieldId}`);
      }
      if (!VALUE_PREDICATES[field.kind](value, field)) {
        throw createDamageError(
          `A value of ${field.kind} field ${fieldId} is invalid`,
        );
      }
    }
  };

  const checkers = {
    photos: ({ entryId, reflectionId }) =>
      entryId === null
        ? unseenReflectionIds.add(reflectionId)
        : unseenEntryIds.add(entryId),
    groups: group => groups.set(group.id, group),
    activities: activity => {
      assertExists(groups, activity.groupId, 'groupId');
      activities.set(activity.id, activity);
    },
    fields: field => {
      assertExists(groups, field.groupId, 'groupId');
      fields.set(field.id, field);
    },
    quickActions: ({ id, groupId, activityId, presetValues }) => {
      assertIntact(
        activities.get(activityId)?.groupId === groupId,
        `The activity of quick action ${id} is not in group ${groupId}`,
      );
      checkValues(presetValues, groupId);
    },
    entries: entry => {
      assertExists(activities, entry.activityId, 'activityId');
      checkTimeZone(entry);
      checkValues(entry.values, activities.get(entry.activityId).groupId);
      unseenEntryIds.delete(entry.id);
    },
    focusSessions: session => {
      checkTimeZone(session);
      if (session.linkedActivityId !== null) {
        assertExists(activities, session.linkedActivityId, 'linkedActivityId');
      }
    },
    reflections: reflection => {
      checkTimeZone(reflection);
      unseenReflectionIds.delete(reflection.id);
    },
  };

  return {
    checkRecords: (collectionName, records) => {
      if (collectionName in checkers) {
        records.forEach(checkers[collectionName]);
      }
    },
    assertPhotoOwnersExist: () =>
      assertIntact(
        unseenEntryIds.size + unseenReflectionIds.size === 0,
        'The owner of a photo is missing',
      ),
  };
};
