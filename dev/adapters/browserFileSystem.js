import { createStore, del, get, keys, set } from 'idb-keyval';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';

/** The fake file system, with its files in IndexedDB. */
export const createBrowserFileSystem = () => {
  const store = createStore('files', 'files');

  return createFakeFileSystem({
    get: path => get(path, store),
    set: (path, bytes) => set(path, bytes, store),
    delete: path => del(path, store),
    keys: () => keys(store),
  });
};
