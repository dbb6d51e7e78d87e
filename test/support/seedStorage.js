import { upsertCalendarDays } from '../../src/database/calendarDayRepository';
import { upsertCatalogRecords } from '../../src/database/catalogRepository';
import { upsertEntries } from '../../src/database/entryRepository';
import { upsertFocusSessions } from '../../src/database/focusSessionRepository';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { upsertReflections } from '../../src/database/reflectionRepository';

/** Writes settings and records to `storage` before the app opens it. */
export const seedStorage = async (storage, { settings = {}, records = {} }) => {
  const {
    entries = [],
    focusSessions = [],
    reflections = [],
    calendarDays = [],
    ...catalogRecords
  } = records;
  const { database, keyValueStorage } = await storage.openStorage();

  keyValueStorage.setItem('settings', {
    hasCompletedOnboarding: true,
    ...settings,
  });

  await migrateDatabase(database);
  await database.runTransaction(async transaction => {
    await upsertCatalogRecords(transaction, catalogRecords);
    await upsertEntries(transaction, entries);
    await upsertFocusSessions(transaction, focusSessions);
    await upsertReflections(transaction, reflections);
    await upsertCalendarDays(transaction, calendarDays);
  });
  await storage.closeStorage();
};
