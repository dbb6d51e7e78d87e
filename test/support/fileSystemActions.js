import { CACHE_DIRECTORY } from '../fakes/fakeFileSystem';
import { PHOTO_DIRECTORY } from '../fakes/fakeStorage';

const listPaths = ({ services }, directory) =>
  [...services.fileSystem.state.files.keys()].filter(path =>
    path.startsWith(directory),
  );

export const listPhotoPaths = testContext =>
  listPaths(testContext, PHOTO_DIRECTORY);

export const listTemporaryPaths = testContext =>
  listPaths(testContext, CACHE_DIRECTORY);

/** Makes every call of the file system's `failingMethodName` reject. */
export const failFileOperation = (
  { services },
  failingMethodName,
  message = 'EIO: input/output error',
) => {
  services.fileSystem.state.beforeOperation = methodName => {
    if (methodName === failingMethodName) {
      throw new Error(message);
    }
  };
};
