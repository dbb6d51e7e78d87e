import {
  ACTIVITY_TABLE,
  deleteGroupRow,
  FIELD_TABLE,
  GROUP_TABLE,
  readCatalog,
  updateArchivedAt,
  upsertCatalogRecords,
} from '../database/catalogRepository';
import { isActive } from '../domain/catalog';
import { assignSortOrder, isArchived } from '../domain/catalogItems';
import { moveItem } from '../utils/moveItem';
import { stopActivityTimers } from './stopActivityTimers';

const TABLES_BY_TYPE = {
  group: GROUP_TABLE,
  activity: ACTIVITY_TABLE,
  field: FIELD_TABLE,
};

/**
 * Stops the group's timers. A linked focus phase stays visible on Focus, so it
 * continues and still logs its entry.
 */
export const archiveGroup = async (context, { groupId }) => {
  const { transaction, now } = context;
  const { groupsById } = await readCatalog(transaction);

  await stopActivityTimers(context, groupsById[groupId].activities);
  await updateArchivedAt(transaction, GROUP_TABLE, {
    id: groupId,
    archivedAt: now,
  });
};

/** @param {{ type: 'group' | 'activity' | 'field', id: string }} item */
export const restoreArchivedItem = ({ transaction }, { type, id }) =>
  updateArchivedAt(transaction, TABLES_BY_TYPE[type], { id, archivedAt: null });

/** Deletes open timers too. A linked focus phase continues without its link. */
export const deleteGroup = ({ transaction, now }, { groupId }) =>
  deleteGroupRow(transaction, groupId, now);

/** `toIndex` counts active groups only. Archived groups are sorted after them. */
export const moveGroup = async ({ transaction }, { groupId, toIndex }) => {
  const { groups } = await readCatalog(transaction);
  const activeGroups = groups.filter(isActive);
  const fromIndex = activeGroups.findIndex(group => group.id === groupId);

  await upsertCatalogRecords(transaction, {
    groups: assignSortOrder([
      ...moveItem(activeGroups, fromIndex, toIndex),
      ...groups.filter(isArchived),
    ]),
  });
};
