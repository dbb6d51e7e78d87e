import { listFields } from '../database/catalogRepository';
import { deleteEntryRow, upsertEntries } from '../database/entryRepository';
import { replaceEntryPhotos } from '../database/photoRepository';
import {
  createEntry,
  getEntryPhotoIds,
  markTimingChanged,
} from '../domain/entries';
import { applyBounds } from '../domain/entryBounds';
import { assertValidEntry } from '../domain/entryValidation';
import { isOpen } from '../domain/timers';
import {
  assertNoOpenEntry,
  requireActivity,
  requireEntry,
} from './entryPreconditions';

// The editable properties that a watch record also carries.
const MERGED_PROPERTIES = ['activityId', 'startAt', 'endAt'];

const saveEntryWithPhotos = async (transaction, entry) => {
  await upsertEntries(transaction, [entry]);
  await replaceEntryPhotos(transaction, entry.id, getEntryPhotoIds(entry));
  return entry;
};

/** Resolves to the new Entry. Its required fields are requested afterwards. */
export const logMoment = async (context, { activityId, values = {} }) => {
  await requireActivity(context.transaction, activityId);
  const entry = createEntry(context, { activityId, values });
  await upsertEntries(context.transaction, [entry]);
  return entry;
};

/** Adds a past moment or timed entry, and resolves to it. */
export const addEntry = async (context, properties) => {
  const { transaction, now } = context;
  const activity = await requireActivity(transaction, properties.activityId);
  const fields = await listFields(transaction, activity.groupId);
  const entry = applyBounds(createEntry(context, properties), properties);

  assertValidEntry(entry, { fields, now });
  return saveEntryWithPhotos(transaction, entry);
};

/**
 * Applies `changes` to the stored row, so that a pause or stop made while a form
 * was open is kept. Resolves to the updated Entry.
 *
 * `changes` has any of activityId, startAt, endAt, values, note and photoIds.
 */
export const updateEntry = async (context, { entryId, changes }) => {
  const { transaction, now } = context;
  const savedEntry = await requireEntry(transaction, entryId);
  const { startAt, endAt, ...content } = changes;
  const entry = applyBounds({ ...savedEntry, ...content }, { startAt, endAt });
  const activity = await requireActivity(transaction, entry.activityId);
  const fields = await listFields(transaction, activity.groupId);

  assertValidEntry(entry, { fields, savedEntry, now });
  if (isOpen(entry) && entry.activityId !== savedEntry.activityId) {
    await assertNoOpenEntry(transaction, activity);
    entry.autoStopMinutes = activity.autoStopMinutes;
  }

  const hasTimingChanged = MERGED_PROPERTIES.some(
    name => entry[name] !== savedEntry[name],
  );
  return saveEntryWithPhotos(
    transaction,
    hasTimingChanged ? markTimingChanged(context, entry) : entry,
  );
};

/** Also the Undo of a command that created an entry. Idempotent. */
export const deleteEntry = ({ transaction, now }, { entryId }) =>
  deleteEntryRow(transaction, entryId, now);
