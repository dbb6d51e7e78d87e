import { AppError } from '../domain/AppError';
import createSchema from './migrations/001-createSchema';

/** Migration N is at index N - 1. A released migration is never edited. */
const MIGRATIONS = [createSchema];

/** Applies the missing migrations in one transaction. */
export const migrateDatabase = database =>
  database.runTransaction(async transaction => {
    const [{ user_version: version }] = await transaction.execute(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) {
      throw new AppError(
        'STORAGE_TOO_NEW',
        `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
      );
    }
    if (version === MIGRATIONS.length) {
      return;
    }

    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
