import { delMany, getMany, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createStorageFailures } from '../../test/fakes/createStorageFailures';
import { PHOTO_DIRECTORY, PHOTO_KEY } from '../../test/fakes/fakeStorage';
import {
  createSqlJsDatabase,
  executeStatement,
} from '../../test/fakes/sqlJsDatabase';

const ITEM_PREFIX = 'item:';
const SNAPSHOT_KEY = 'snapshot';
const JOURNAL_KEY = 'journal';

/**
 * IndexedDB holds a snapshot of the database and a journal of later writes, so
 * that a commit is durable without exporting the database.
 */
const loadConnection = async () => {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const [snapshot, journal = []] = await getMany([SNAPSHOT_KEY, JOURNAL_KEY]);
  const connection = new Database(snapshot);
  // The journal does not list cascaded deletes, so the replay must repeat them.
  connection.run('PRAGMA foreign_keys = ON');
  journal.forEach(([sql, parameters]) =>
    executeStatement(connection, sql, parameters),
  );
  return { connection, journal };
};

const listItemKeys = () =>
  Object.keys(localStorage)
    .filter(key => key.startsWith(ITEM_PREFIX))
    .map(key => key.slice(ITEM_PREFIX.length));

const removeItem = key => localStorage.removeItem(ITEM_PREFIX + key);

export const createBrowserStorage = fileSystem => {
  const { state, assertOpenable, assertWritable, wrapDatabase } =
    createStorageFailures();
  let openHandles = null;

  const keyValueStorage = {
    getItem: key => JSON.parse(localStorage.getItem(ITEM_PREFIX + key)),
    setItem: (key, value) => {
      assertWritable();
      localStorage.setItem(ITEM_PREFIX + key, JSON.stringify(value));
    },
    removeItem,
    listKeys: listItemKeys,
  };

  const openStorage = async () => {
    assertOpenable();
    const { connection, journal } = await loadConnection();
    const database = createSqlJsDatabase(connection, async writes => {
      assertWritable();
      await set(JOURNAL_KEY, [...journal, ...writes]);
      journal.push(...writes);
    });
    openHandles = { connection, database };
    return {
      database: wrapDatabase(database),
      keyValueStorage,
      photoDirectory: PHOTO_DIRECTORY,
      photoKey: PHOTO_KEY,
    };
  };

  const closeStorage = async () => {
    if (openHandles) {
      const { connection, database } = openHandles;
      openHandles = null;
      await database.closeDatabase();
      await setMany([
        [SNAPSHOT_KEY, connection.export()],
        [JOURNAL_KEY, []],
      ]);
      connection.close();
    }
  };

  const eraseStorage = async () => {
    state.openError = null;
    listItemKeys().forEach(removeItem);
    await delMany([SNAPSHOT_KEY, JOURNAL_KEY]);
    await fileSystem.deletePath(PHOTO_DIRECTORY);
  };

  return { state, openStorage, closeStorage, eraseStorage };
};
