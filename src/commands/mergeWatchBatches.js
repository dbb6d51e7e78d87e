import { findActivity } from '../database/catalogRepository';
import {
  findEntry,
  findOpenEntry,
  findTombstone,
  upsertEntries,
} from '../database/entryRepository';
import { readInstallation } from '../database/installationRepository';
import { createEntry } from '../domain/entries';
import { applyElapsedAutoStop, isOpen } from '../domain/timers';
import {
  applyWatchTiming,
  isNewerVersion,
  resolveOpenTimerConflict,
} from '../domain/watchMerge';

/**
 * Returns the latest version of each record, closed records first. A timer that
 * the watch has already stopped then never conflicts with an open one.
 */
const getRecordsInMergeOrder = records => {
  const recordsById = new Map();
  for (const record of records) {
    const otherRecord = recordsById.get(record.id);
    if (!otherRecord || isNewerVersion(record, otherRecord)) {
      recordsById.set(record.id, record);
    }
  }

  const latestRecords = [...recordsById.values()];
  return [
    ...latestRecords.filter(record => !isOpen(record)),
    ...latestRecords.filter(isOpen),
  ];
};

/** Returns null if `record` is outdated, or its entry or activity is deleted. */
const readMergedEntry = async (context, record) => {
  const { transaction } = context;
  const storedEntry = await findEntry(transaction, record.id);
  if (storedEntry) {
    return isNewerVersion(record, storedEntry)
      ? applyWatchTiming(storedEntry, record)
      : null;
  }

  const tombstone = await findTombstone(transaction, record.id);
  const activity = await findActivity(transaction, record.activityId);
  return activity && !tombstone
    ? createEntry(context, { ...record, source: 'watch' })
    : null;
};

const saveMergedEntry = async (transaction, entry) => {
  const openEntry = isOpen(entry)
    ? await findOpenEntry(transaction, entry.activityId)
    : null;
  const hasConflict = openEntry !== null && openEntry.id !== entry.id;

  await upsertEntries(
    transaction,
    hasConflict ? resolveOpenTimerConflict(entry, openEntry) : [entry],
  );
};

/**
 * Merges validated batches by record id. Idempotent. A batch that was made
 * before an import or an erase has another `datasetId`, and is dropped.
 */
export const mergeWatchBatches = async (context, { batches }) => {
  const { transaction, now } = context;
  const { datasetId } = await readInstallation(transaction);
  const records = batches
    .filter(batch => batch.datasetId === datasetId)
    .flatMap(batch => batch.records);

  for (const record of getRecordsInMergeOrder(records)) {
    const entry = await readMergedEntry(context, record);
    if (entry) {
      await saveMergedEntry(transaction, applyElapsedAutoStop(entry, now));
    }
  }
};
