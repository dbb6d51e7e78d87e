import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { deleteMatchingPaths, getFileUri, getUriPath } from './fileSystem';

/**
 * @typedef {object} DocumentPicker
 * @property {() => Promise<{ uri: string, name: string | null, byteCount: number | null } | null>} pickDocument
 *   Null when the user cancels. A provider need not report the name or the size.
 * @property {(uri: string) => Promise<string>} copyDocument Resolves to the path
 *   of a temporary copy of a picked document.
 * @property {(file: { path: string, fileName: string, mimeType: string }) => Promise<boolean>} saveDocument
 *   Shows the system's save dialog. False when the user cancels.
 * @property {() => Promise<void>} deleteTemporaryFiles
 */

const COPY_DIRECTORY_NAME = /^[\da-f-]{36}$/i;
const IOS_INBOX_NAME = /-Inbox$/;

const convertCancellationToNull = error => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};

/** @returns {DocumentPicker} */
export const createDocumentPicker = () => ({
  pickDocument: () =>
    pick({ mode: 'import' }).then(
      ([{ uri, name, size }]) => ({ uri, name, byteCount: size }),
      convertCancellationToNull,
    ),

  copyDocument: async uri => {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return getUriPath(copy.localUri);
  },

  saveDocument: async ({ path, fileName, mimeType }) => {
    const results = await saveDocuments({
      sourceUris: [getFileUri(path)],
      fileName,
      mimeType,
      copy: true,
    }).catch(convertCancellationToNull);
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed: ${results[0].error}`);
    }
    return results !== null;
  },

  deleteTemporaryFiles: async () => {
    await deleteMatchingPaths(CachesDirectoryPath, COPY_DIRECTORY_NAME);
    await deleteMatchingPaths(TemporaryDirectoryPath, IOS_INBOX_NAME);
  },
});
