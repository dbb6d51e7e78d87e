import { CACHE_DIRECTORY } from './fakeFileSystem';

const COPY_DIRECTORY = `${CACHE_DIRECTORY}/image-picker`;

/** Picks the byte arrays in `state.images`, or rejects with `state.error`. */
export const createFakeImagePicker = fileSystem => {
  const state = { images: [], error: null, requests: [] };

  return {
    state,
    pickImages: async request => {
      state.requests.push(request);
      if (state.error) {
        throw state.error;
      }
      return Promise.all(
        state.images.map(async (bytes, index) => {
          const path = `${COPY_DIRECTORY}/${index}.jpg`;
          await fileSystem.writeFile(path, bytes);
          return path;
        }),
      );
    },
    deleteTemporaryFiles: () => fileSystem.deletePath(COPY_DIRECTORY),
  };
};
