import { completeExpiredTimers } from '../commands/completeExpiredTimers';
import { saveClosedFocusSession } from '../commands/saveClosedFocusSession';
import { forEachJsonPage, runAndRollBack } from '../database/backupRepository';
import { listOpenEntries, upsertEntries } from '../database/entryRepository';
import { findOpenFocusSession } from '../database/focusSessionRepository';
import { defineTable } from '../database/records';
import { applyStop } from '../domain/timers';
import { COLLECTION_TABLES } from './collectionTables';
import { getPageName } from './format/archiveLayout';
import { RECORD_SCHEMAS } from './format/recordSchemas';

const COLUMN_TYPES_BY_SCHEMA_TYPE = {
  array: 'json',
  record: 'json',
  boolean: 'boolean',
};

/** Returns a view of `table` with only the properties of `recordSchema`. */
const defineExportedTable = (table, recordSchema) => {
  const propertyTypes = Object.entries(recordSchema.shape).map(
    ([property, { type }]) => [
      property,
      COLUMN_TYPES_BY_SCHEMA_TYPE[type] ?? 'scalar',
    ],
  );
  return defineTable(table.name, Object.fromEntries(propertyTypes));
};

const closeOpenTimers = async context => {
  const { transaction, now } = context;
  await completeExpiredTimers(context);

  const openEntries = await listOpenEntries(transaction);
  await upsertEntries(
    transaction,
    openEntries.map(entry => applyStop(entry, 'stopped', now)),
  );

  const session = await findOpenFocusSession(transaction);
  if (session) {
    await saveClosedFocusSession(context, applyStop(session, 'ended', now));
  }
};

/**
 * Adds the collections of COLLECTION_TABLES to `archive`, and resolves to their
 * record counts. Open timers are closed in the archive and stay open in the app.
 */
export const writeRecords = (context, archive) =>
  runAndRollBack(context.transaction, async () => {
    await closeOpenTimers(context);

    const recordCounts = {};
    for (const [name, table] of Object.entries(COLLECTION_TABLES)) {
      recordCounts[name] = await forEachJsonPage(
        context.transaction,
        defineExportedTable(table, RECORD_SCHEMAS[name]),
        (bytes, pageNumber) =>
          archive.addMember(getPageName(name, pageNumber), bytes),
      );
    }
    return recordCounts;
  });
