import { concatBytes } from '../../src/utils/bytes';

export const CACHE_DIRECTORY = '/cache';

/**
 * `files` maps paths to bytes, and its methods may be async. To inject a failure
 * or a delay, set `state.beforeOperation(methodName, path)`.
 */
export const createFakeFileSystem = (files = new Map()) => {
  const state = {
    files,
    freeByteCount: Number.MAX_SAFE_INTEGER,
    beforeOperation: () => {},
  };

  const listPathsUnder = async directory =>
    [...(await files.keys())].filter(path => path.startsWith(`${directory}/`));

  const readFile = async path => {
    const bytes = await files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return bytes;
  };

  const writeFile = async (path, bytes) => {
    if (bytes.length > state.freeByteCount) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
    await files.set(path, new Uint8Array(bytes));
  };

  const operations = {
    getFreeByteCount: () => state.freeByteCount,
    createDirectory: () => {},
    listFileNames: async directory => {
      const names = (await listPathsUnder(directory)).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    getFileSize: async path => (await readFile(path)).length,
    readFile,
    readFileRange: async (path, position, byteCount) =>
      (await readFile(path)).slice(position, position + byteCount),
    writeFile,
    writeFileRange: async (path, position, bytes) => {
      const content = await readFile(path);
      content.set(bytes, position);
      await files.set(path, content);
    },
    appendFile: async (path, bytes) =>
      writeFile(path, concatBytes([(await files.get(path)) ?? [], bytes])),
    deletePath: async path => {
      for (const filePath of [path, ...(await listPathsUnder(path))]) {
        await files.delete(filePath);
      }
    },
  };

  const methods = Object.entries(operations).map(([name, runOperation]) => [
    name,
    async (path, ...otherArguments) => {
      await state.beforeOperation(name, path);
      return runOperation(path, ...otherArguments);
    },
  ]);

  return {
    state,
    getCacheDirectory: () => CACHE_DIRECTORY,
    ...Object.fromEntries(methods),
  };
};
