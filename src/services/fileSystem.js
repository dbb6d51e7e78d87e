import {
  appendFile,
  CachesDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  write,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

/**
 * @typedef {object} FileSystem
 * @property {() => string} getCacheDirectory No OS backup includes it.
 * @property {() => Promise<number>} getFreeByteCount
 * @property {(path: string) => Promise<void>} createDirectory Includes parents.
 * @property {(directory: string) => Promise<string[]>} listFileNames Empty for a
 *   missing directory.
 * @property {(path: string) => Promise<number>} getFileSize
 * @property {(path: string) => Promise<Uint8Array>} readFile
 * @property {(path: string, position: number, byteCount: number) => Promise<Uint8Array>} readFileRange
 *   The range must lie inside the file. The result can be shorter.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile
 * @property {(path: string, position: number, bytes: Uint8Array) => Promise<void>} writeFileRange
 *   Overwrites a range of an existing file.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendFile
 *   Creates a missing file.
 * @property {(path: string) => Promise<void>} deletePath Recursive. A missing
 *   path is not an error.
 */

const listFileNames = async directory =>
  (await exists(directory)) ? readdir(directory) : [];

const deletePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Deletes the children of `directory` whose names match `namePattern`. */
export const deleteMatchingPaths = async (directory, namePattern) => {
  for (const name of await listFileNames(directory)) {
    if (namePattern.test(name)) {
      await deletePath(`${directory}/${name}`);
    }
  }
};

export const getFileUri = path => `file://${encodeURI(path)}`;

export const getUriPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/*/, '/'));

/** @returns {FileSystem} */
export const createFileSystem = () => ({
  getCacheDirectory: () => CachesDirectoryPath,
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  createDirectory: path => mkdir(path),
  listFileNames,
  getFileSize: async path => Number((await stat(path)).size),
  readFile: async path => toByteArray(await readFile(path, 'base64')),
  readFileRange: async (path, position, byteCount) =>
    toByteArray(await read(path, byteCount, position, 'base64')),
  writeFile: (path, bytes) => writeFile(path, fromByteArray(bytes), 'base64'),
  writeFileRange: (path, position, bytes) =>
    write(path, fromByteArray(bytes), position, 'base64'),
  appendFile: (path, bytes) => appendFile(path, fromByteArray(bytes), 'base64'),
  deletePath,
});
