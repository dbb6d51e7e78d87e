/** The module that tests substitute for @dr.pogodin/react-native-fs. */
export const CachesDirectoryPath = '/Caches';
export const TemporaryDirectoryPath = '/tmp';
export const appendFile = jest.fn();
export const exists = jest.fn(async () => true);
export const read = jest.fn();
export const readdir = jest.fn();
export const unlink = jest.fn();
export const write = jest.fn();

/** Resolves to the paths that `deleteFiles` unlinks, given the directory contents. */
export const listUnlinkedPaths = async (deleteFiles, namesByDirectory) => {
  unlink.mockClear();
  readdir.mockImplementation(async directory => namesByDirectory[directory]);
  await deleteFiles();
  return unlink.mock.calls.flat();
};
