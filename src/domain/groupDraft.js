import { isActive } from './catalog';
import { assignSortOrder, findById } from './catalogItems';
import { filterValidValues } from './fieldValidation';

/**
 * @typedef {object} GroupDraft The editable part of a Group. Its lists hold only
 *   active items, in display order.
 * @property {string} id
 * @property {string} name
 * @property {string} color
 * @property {string} icon
 * @property {object[]} activities
 * @property {object[]} fields Their `options` include the archived ones, so that
 *   an option id is never reused.
 * @property {object[]} quickActions
 */

export const NEW_ACTIVITY = { name: '', mode: 'moment', autoStopMinutes: null };

export const NEW_FIELD = {
  kind: 'number',
  label: '',
  unit: '',
  min: null,
  max: null,
  options: [],
  required: false,
};

export const EMPTY_GROUP_LISTS = {
  activities: [],
  fields: [],
  quickActions: [],
};

/** @returns {GroupDraft} */
export const createGroupDraft = group => ({
  id: group.id,
  name: group.name,
  color: group.color,
  icon: group.icon,
  activities: group.activities.filter(isActive),
  fields: group.fields.filter(isActive),
  quickActions: group.quickActions,
});

/** Returns `draftItems`, followed by the other `savedItems` as archived. */
export const mergeItems = (savedItems, draftItems, now) => [
  ...draftItems.map(item => ({
    ...findById(savedItems, item.id),
    archivedAt: null,
    ...item,
  })),
  ...savedItems
    .filter(item => !findById(draftItems, item.id))
    .map(item => ({ ...item, archivedAt: item.archivedAt ?? now })),
];

const mergeFields = (savedFields, draftFields, now) => {
  const mergeOptions = field => {
    const savedOptions = findById(savedFields, field.id)?.options ?? [];
    return { ...field, options: mergeItems(savedOptions, field.options, now) };
  };
  return mergeItems(savedFields, draftFields.map(mergeOptions), now);
};

/** Returns the catalog records that result from applying `draft` to `group`. */
export const applyGroupDraft = (group, draft, now) => {
  const { id: groupId, name, color, icon } = draft;
  const activities = mergeItems(group.activities, draft.activities, now);
  const fields = mergeFields(group.fields, draft.fields, now);

  return {
    groups: [{ ...group, name, color, icon }],
    activities: assignSortOrder(activities).map(activity => ({
      calendarEventId: null,
      ...activity,
      groupId,
    })),
    fields: assignSortOrder(fields).map(field => ({ ...field, groupId })),
    quickActions: draft.quickActions.map((quickAction, index) => ({
      ...quickAction,
      groupId,
      // Archived fields are included, so that restoring one restores its preset.
      presetValues: filterValidValues(quickAction.presetValues, fields),
      slot: index + 1,
    })),
  };
};
