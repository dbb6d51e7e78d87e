import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { createDocumentPicker } from '../../src/services/documentPicker';
import { listUnlinkedPaths } from './nativeFileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./nativeFileSystemMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../node_modules/@react-native-documents/picker/src/errors',
  ),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('./nativeBase64Mock'));

const FILE = {
  path: '/My Caches/a.csv',
  fileName: 'a.csv',
  mimeType: 'text/csv',
};

const createNativeError = code => Object.assign(new Error(code), { code });

const documentPicker = createDocumentPicker();

describe('documentPicker', () => {
  it('describes the picked document', async () => {
    pick.mockResolvedValue([
      { uri: 'content://a', name: 'a.zip.age', size: 12 },
    ]);

    expect(await documentPicker.pickDocument()).toEqual({
      uri: 'content://a',
      name: 'a.zip.age',
      byteCount: 12,
    });
  });

  it('resolves to null when the user cancels a pick', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('rejects when a pick fails', async () => {
    pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(documentPicker.pickDocument()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });

  it('copies a document to the cache', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:/Caches/1/document' },
    ]);

    expect(await documentPicker.copyDocument('content://a')).toBe(
      '/Caches/1/document',
    );
    expect(keepLocalCopy.mock.lastCall[0].destination).toBe('cachesDirectory');
  });

  it('rejects a copy that resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(documentPicker.copyDocument('content://a')).rejects.toThrow(
      'ENOSPC',
    );
  });

  it('saves a copy from a percent-encoded URI', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await documentPicker.saveDocument(FILE)).toBe(true);
    expect(saveDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: ['file:///My%20Caches/a.csv'],
      copy: true,
    });
  });

  it('resolves to false when the user cancels a save', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.saveDocument(FILE)).toBe(false);
  });

  it('rejects a save that resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'Drive removed' }]);

    await expect(documentPicker.saveDocument(FILE)).rejects.toThrow(
      'Drive removed',
    );
  });

  it('deletes the directories of copies and nothing else', async () => {
    const copyDirectory = '0f8fad5b-d9cb-469f-a165-70867728950e';

    const paths = await listUnlinkedPaths(documentPicker.deleteTemporaryFiles, {
      '/Caches': [copyDirectory, 'exports'],
      '/tmp': ['app.hourgrove-Inbox', 'other.tmp'],
    });

    expect(paths).toEqual([
      `/Caches/${copyDirectory}`,
      '/tmp/app.hourgrove-Inbox',
    ]);
  });
});
