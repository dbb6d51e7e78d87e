import { CACHE_DIRECTORY } from './fakeFileSystem';

const OUTPUT_DIRECTORY = `${CACHE_DIRECTORY}/image-resizer`;

// This encoder keeps all metadata, so tests show that the app removes it.
const copyImage = bytes => ({ bytes, width: 64, height: 48 });

export const createFakeImageResizer = (fileSystem, encodeImage = copyImage) => {
  const state = { requests: [], error: null };

  return {
    state,
    resizeImage: async (inputPath, options) => {
      state.requests.push(options);
      if (state.error) {
        throw state.error;
      }
      const path = `${OUTPUT_DIRECTORY}/${state.requests.length}.jpg`;
      const { bytes, width, height } = await encodeImage(
        await fileSystem.readFile(inputPath),
        options,
      );
      await fileSystem.writeFile(path, bytes);
      return { path, width, height };
    },
    deleteTemporaryFiles: () => fileSystem.deletePath(OUTPUT_DIRECTORY),
  };
};
