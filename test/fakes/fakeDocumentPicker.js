import { CACHE_DIRECTORY } from './fakeFileSystem';

const COPY_PATH = `${CACHE_DIRECTORY}/document-picker/document`;

/**
 * Picks `state.document`, which is `{ name, bytes, byteCount? }` or null to
 * cancel, and saves to `state.savedDocuments`.
 */
export const createFakeDocumentPicker = fileSystem => {
  const state = {
    document: null,
    savedDocuments: [],
    isSaveCancelled: false,
    saveError: null,
  };

  return {
    state,
    pickDocument: async () => {
      if (state.document === null) {
        return null;
      }
      const { name, bytes, byteCount = bytes.length } = state.document;
      return { uri: `content://${name}`, name, byteCount };
    },
    copyDocument: async () => {
      await fileSystem.writeFile(COPY_PATH, state.document.bytes);
      return COPY_PATH;
    },
    saveDocument: async ({ path, fileName }) => {
      if (state.saveError) {
        throw state.saveError;
      }
      if (state.isSaveCancelled) {
        return false;
      }
      const bytes = await fileSystem.readFile(path);
      state.savedDocuments.push({ name: fileName, bytes });
      return true;
    },
    deleteTemporaryFiles: () => fileSystem.deletePath(COPY_PATH),
  };
};
