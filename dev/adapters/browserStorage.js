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

/**
 * IndexedDB holds a snapshot of the database and a journal of later writes, so
 * that a commit is durable without exporting the database.
 */
const loadConnection = async () => {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const [snapshot, journal = []] = await getMany(['snapshot', 'journal']);
  const connection = new Database(snapshot);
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
  let opened = null;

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
      await set('journal', [...journal, ...writes]);
      journal.push(...writes);
    });
    opened = { connection, database };
    return {
      database: wrapDatabase(database),
      keyValueStorage,
      photoDirectory: PHOTO_DIRECTORY,
      photoKey: PHOTO_KEY,
    };
  };

  const closeStorage = async () => {
    if (opened) {
      const { connection, database } = opened;
      opened = null;
      await database.closeDatabase();
      await setMany([
        ['snapshot', connection.export()],
        ['journal', []],
      ]);
      connection.close();
    }
  };

  const eraseStorage = async () => {
    state.openError = null;
    listItemKeys().forEach(removeItem);
    await delMany(['snapshot', 'journal']);
    await fileSystem.deletePath(PHOTO_DIRECTORY);
  };

  return { state, openStorage, closeStorage, eraseStorage };
};
