/**
 * @typedef {object} Group
 * @property {string} id
 * @property {string} name
 * @property {string} color `#RRGGBB`.
 * @property {string} icon A key of GROUP_ICONS.
 * @property {number} sortOrder
 * @property {number} createdAt
 * @property {number | null} archivedAt
 * @property {Activity[]} activities
 * @property {Field[]} fields
 * @property {QuickAction[]} quickActions
 *
 * @typedef {object} Activity
 * @property {string} id
 * @property {string} groupId
 * @property {string} name
 * @property {'moment' | 'timed'} mode
 * @property {number | null} autoStopMinutes
 * @property {string | null} calendarEventId The event it was created from.
 * @property {number} sortOrder
 * @property {number | null} archivedAt
 *
 * @typedef {object} Field
 * @property {string} id
 * @property {string} groupId
 * @property {'number' | 'choice' | 'text' | 'photo'} kind
 * @property {string} label
 * @property {string} unit Can be empty.
 * @property {number | null} min
 * @property {number | null} max
 * @property {Array<{ id: number, label: string, archivedAt: number | null }>} options
 *   A removed option is archived, so that old entries keep their value.
 * @property {boolean} required
 * @property {number} sortOrder
 * @property {number | null} archivedAt
 *
 * @typedef {object} QuickAction
 * @property {string} id
 * @property {string} groupId
 * @property {string} activityId
 * @property {string} label
 * @property {Record<string, number | string>} presetValues
 * @property {1 | 2} slot
 *
 * @typedef {object} Catalog All definitions in display order, archived included.
 * @property {Group[]} groups
 * @property {Record<string, Group>} groupsById
 * @property {Record<string, Activity>} activitiesById
 */

export const isActive = item => item.archivedAt === null;

const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

/** @returns {Catalog} */
export const createCatalog = ({ groups, activities, fields, quickActions }) => {
  const nestedGroups = groups.map(group => {
    const isInGroup = record => record.groupId === group.id;
    return {
      ...group,
      activities: activities.filter(isInGroup),
      fields: fields.filter(isInGroup),
      quickActions: quickActions.filter(isInGroup),
    };
  });

  return {
    groups: nestedGroups,
    groupsById: indexById(nestedGroups),
    activitiesById: indexById(activities),
  };
};

export const getActivityWithGroup = (catalog, activityId) => {
  const activity = catalog.activitiesById[activityId];
  return { activity, group: catalog.groupsById[activity.groupId] };
};
