import { createCatalog } from '../domain/catalog';
import {
  defineTable,
  findRecord,
  selectRecordLists,
  selectRecords,
  upsertRecords,
} from './records';

export const GROUP_TABLE = defineTable('activity_groups', {
  id: 'scalar',
  name: 'scalar',
  color: 'scalar',
  icon: 'scalar',
  sortOrder: 'scalar',
  createdAt: 'scalar',
  archivedAt: 'scalar',
});

export const ACTIVITY_TABLE = defineTable('activities', {
  id: 'scalar',
  groupId: 'scalar',
  name: 'scalar',
  mode: 'scalar',
  autoStopMinutes: 'scalar',
  calendarEventId: 'scalar',
  sortOrder: 'scalar',
  archivedAt: 'scalar',
});

export const FIELD_TABLE = defineTable('fields', {
  id: 'scalar',
  groupId: 'scalar',
  kind: 'scalar',
  label: 'scalar',
  unit: 'scalar',
  min: 'scalar',
  max: 'scalar',
  options: 'json',
  required: 'boolean',
  sortOrder: 'scalar',
  archivedAt: 'scalar',
});

export const QUICK_ACTION_TABLE = defineTable('quick_actions', {
  id: 'scalar',
  groupId: 'scalar',
  activityId: 'scalar',
  label: 'scalar',
  presetValues: 'json',
  slot: 'scalar',
});

const createSortedQuery = (table, column) => ({
  table,
  sql: `SELECT * FROM ${table.name} ORDER BY ${column}, rowid`,
});

export const readCatalog = async transaction => {
  const [groups, activities, fields, quickActions] = await selectRecordLists(
    transaction,
    [
      createSortedQuery(GROUP_TABLE, 'sort_order'),
      createSortedQuery(ACTIVITY_TABLE, 'sort_order'),
      createSortedQuery(FIELD_TABLE, 'sort_order'),
      createSortedQuery(QUICK_ACTION_TABLE, 'slot'),
    ],
  );
  return createCatalog({ groups, activities, fields, quickActions });
};

/** Archived fields are included. */
export const listFields = (transaction, groupId) =>
  selectRecords(
    transaction,
    FIELD_TABLE,
    'SELECT * FROM fields WHERE group_id = ? ORDER BY sort_order',
    [groupId],
  );

export const findActivity = (transaction, activityId) =>
  findRecord(transaction, ACTIVITY_TABLE, 'id = ?', [activityId]);

export const findQuickAction = (transaction, quickActionId) =>
  findRecord(transaction, QUICK_ACTION_TABLE, 'id = ?', [quickActionId]);

export const upsertCatalogRecords = async (
  transaction,
  { groups = [], activities = [], fields = [], quickActions = [] },
) => {
  await upsertRecords(transaction, GROUP_TABLE, groups);
  await upsertRecords(transaction, ACTIVITY_TABLE, activities);
  await upsertRecords(transaction, FIELD_TABLE, fields);
  await upsertRecords(transaction, QUICK_ACTION_TABLE, quickActions);
};

/** `table` is GROUP_TABLE, ACTIVITY_TABLE or FIELD_TABLE. */
export const updateArchivedAt = (transaction, table, { id, archivedAt }) =>
  transaction.execute(`UPDATE ${table.name} SET archived_at = ? WHERE id = ?`, [
    archivedAt,
    id,
  ]);

export const deleteQuickActions = (transaction, groupId) =>
  transaction.execute('DELETE FROM quick_actions WHERE group_id = ?', [
    groupId,
  ]);

/** Does nothing if an entry or a quick action refers to the activity. */
export const deleteUnusedActivity = (transaction, activityId) =>
  transaction.execute(
    `DELETE FROM activities WHERE id = ?
      AND NOT EXISTS (SELECT 1 FROM entries WHERE activity_id = activities.id)
      AND id NOT IN (SELECT activity_id FROM quick_actions)`,
    [activityId],
  );

/** Foreign keys cascade to the group's definitions, entries and photos. */
export const deleteGroupRow = async (transaction, groupId, deletedAt) => {
  // An offline watch can still know an entry under an activity of another group.
  await transaction.execute(
    `INSERT OR IGNORE INTO entry_tombstones SELECT id, ? FROM entries
      WHERE activity_id IN (SELECT id FROM activities WHERE group_id = ?)`,
    [deletedAt, groupId],
  );
  await transaction.execute('DELETE FROM activity_groups WHERE id = ?', [
    groupId,
  ]);
};

/** @returns {Promise<{ entryCount: number, photoCount: number }>} */
export const countGroupRecords = async (transaction, groupId) => {
  const [counts] = await transaction.execute(
    `WITH group_activities AS (SELECT id FROM activities WHERE group_id = ?)
    SELECT
      (SELECT count(*) FROM entries
        WHERE activity_id IN group_activities) AS entryCount,
      (SELECT count(*) FROM photos JOIN entries ON entries.id = entry_id
        WHERE activity_id IN group_activities) AS photoCount`,
    [groupId],
  );
  return counts;
};
