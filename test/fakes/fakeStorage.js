import initSqlJs from 'sql.js';
import { createStorageFailures } from './createStorageFailures';
import { createSqlJsDatabase } from './sqlJsDatabase';

export const PHOTO_DIRECTORY = '/data/photos';
export const PHOTO_KEY = new Uint8Array(32).fill(7);

/** In-memory storage that keeps its data across `closeStorage`. */
export const createFakeStorage = fileSystem => {
  const { state, assertOpenable, assertWritable, wrapDatabase } =
    createStorageFailures();
  Object.assign(state, { connection: null, items: new Map() });

  const keyValueStorage = {
    getItem: key => JSON.parse(state.items.get(key) ?? 'null'),
    setItem: (key, value) => {
      assertWritable();
      state.items.set(key, JSON.stringify(value));
    },
    removeItem: key => state.items.delete(key),
    listKeys: () => [...state.items.keys()],
  };

  return {
    state,
    openStorage: async () => {
      assertOpenable();
      const { Database } = await initSqlJs();
      state.connection ??= new Database();
      return {
        database: wrapDatabase(
          createSqlJsDatabase(state.connection, assertWritable),
        ),
        keyValueStorage,
        photoDirectory: PHOTO_DIRECTORY,
        photoKey: PHOTO_KEY,
      };
    },
    closeStorage: async () => {},
    eraseStorage: async () => {
      state.connection?.close();
      state.connection = null;
      state.openError = null;
      state.items.clear();
      await fileSystem.deletePath(PHOTO_DIRECTORY);
    },
  };
};
