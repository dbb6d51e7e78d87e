import {
  deleteQuickActions,
  readCatalog,
  upsertCatalogRecords,
} from '../database/catalogRepository';
import { AppError } from '../domain/AppError';
import { findById, isArchived } from '../domain/catalogItems';
import { applyGroupDraft, EMPTY_GROUP_LISTS } from '../domain/groupDraft';
import { parseGroupDraft } from '../domain/groupSchemas';
import { stopActivityTimers } from './stopActivityTimers';

const createEmptyGroup = (catalog, id, now) => ({
  ...EMPTY_GROUP_LISTS,
  id,
  sortOrder: Math.max(-1, ...catalog.groups.map(group => group.sortOrder)) + 1,
  createdAt: now,
  archivedAt: null,
});

// Entries store a field's values in the representation of its kind.
const assertKindsUnchanged = (savedFields, draftFields) => {
  for (const { id, kind } of draftFields) {
    const savedField = findById(savedFields, id);
    if (savedField && savedField.kind !== kind) {
      throw new AppError(
        'FIELD_KIND_CHANGED',
        `kind of field ${id} must stay ${savedField.kind}, received ${kind}`,
      );
    }
  }
};

/**
 * Creates or updates the group `input.id`, so a repeated call creates no second
 * group. Saved activities, fields and options that `input` omits are archived.
 *
 * @param {GroupDraft} input
 */
export const saveGroup = async (context, input) => {
  const { transaction, now } = context;
  const draft = parseGroupDraft(input);
  const catalog = await readCatalog(transaction);
  const group =
    catalog.groupsById[draft.id] ?? createEmptyGroup(catalog, draft.id, now);
  assertKindsUnchanged(group.fields, draft.fields);

  const records = applyGroupDraft(group, draft, now);
  await stopActivityTimers(context, records.activities.filter(isArchived));
  // Swapping two slots with an upsert would violate UNIQUE (group_id, slot).
  await deleteQuickActions(transaction, group.id);
  await upsertCatalogRecords(transaction, records);
};
