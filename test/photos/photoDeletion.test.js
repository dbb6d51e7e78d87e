import { deleteEntryRow } from '../../src/database/entryRepository';
import { PHOTO_TABLE } from '../../src/database/photoRepository';
import { PHOTO_DIRECTORY } from '../fakes/fakeStorage';
import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { createTestContext, flushPromises } from '../support/createTestContext';
import {
  failFileOperation,
  listPhotoPaths,
  listTemporaryPaths,
} from '../support/fileSystemActions';
import { BASELINE_JPEG } from '../support/jpegFixtures';
import { attachPhotos, pickPhotos } from '../support/photoActions';

const createContextWithPhoto = async () => {
  const testContext = await createTestContext({
    records: { ...BASIC_CATALOG, entries: [buildEntry({ id: 'entry' })] },
  });
  await attachPhotos(testContext, 'entry', [BASELINE_JPEG]);
  return testContext;
};

const deleteOwner = ({ transaction, now }) =>
  deleteEntryRow(transaction, 'entry', now);

describe('deleteQueuedPhotoFiles', () => {
  it('deletes the file of a deleted owner', async () => {
    const testContext = await createContextWithPhoto();

    await testContext.runCommand(deleteOwner);

    expect(listPhotoPaths(testContext)).toEqual([]);
  });

  it('keeps the file when the deletion of its owner rolls back', async () => {
    const testContext = await createContextWithPhoto();
    testContext.services.storage.state.writeError = new Error('disk I/O error');
    await expect(testContext.runCommand(deleteOwner)).rejects.toThrow();

    await testContext.enterForeground();

    expect(listPhotoPaths(testContext)).toHaveLength(1);
  });

  it('retries a failed deletion on foreground', async () => {
    console.warn.mockImplementation(() => {});
    const testContext = await createContextWithPhoto();
    failFileOperation(testContext, 'deletePath');
    await testContext.runCommand(deleteOwner);
    testContext.services.fileSystem.state.beforeOperation = () => {};

    await testContext.enterForeground();

    expect(listPhotoPaths(testContext)).toEqual([]);
  });
});

describe('deleteUnusedFiles', () => {
  it('deletes the photo of an unsaved form on launch', async () => {
    const testContext = await createTestContext();
    await pickPhotos(testContext, [BASELINE_JPEG]);

    await testContext.relaunchApp('15:00');

    expect(await testContext.listRecords(PHOTO_TABLE)).toEqual([]);
    expect(listPhotoPaths(testContext)).toEqual([]);
  });

  it('deletes only the unreferenced files of the photo directory', async () => {
    const testContext = await createContextWithPhoto();
    const ownedPaths = listPhotoPaths(testContext);
    await testContext.services.fileSystem.writeFile(
      `${PHOTO_DIRECTORY}/unreferenced`,
      BASELINE_JPEG,
    );

    await testContext.relaunchApp('15:00');

    expect(listPhotoPaths(testContext)).toEqual(ownedPaths);
  });

  it.each([
    '/cache/image-picker/0.jpg',
    '/cache/image-resizer/1.jpg',
    '/cache/document-picker/document',
    '/cache/exports/hourgrove-2027-01-13.csv',
  ])('deletes the temporary file %s on launch', async path => {
    const testContext = await createTestContext({
      configureServices: ({ fileSystem }) =>
        fileSystem.writeFile(path, BASELINE_JPEG),
    });

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });

  it('keeps a photo that is picked while the launch cleanup is running', async () => {
    let resumeCleanup;
    const cleanupDelay = new Promise(resolve => {
      resumeCleanup = resolve;
    });
    const testContext = await createTestContext({
      configureServices: ({ fileSystem }) => {
        fileSystem.state.beforeOperation = methodName =>
          methodName === 'deletePath' && cleanupDelay;
      },
    });

    const pendingPick = pickPhotos(testContext, [BASELINE_JPEG]);
    await flushPromises();
    resumeCleanup();
    await pendingPick;

    expect(listPhotoPaths(testContext)).toHaveLength(1);
  });
});
