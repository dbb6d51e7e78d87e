import { readInstallation } from '../../src/database/installationRepository';
import { importBackup } from '../../src/store/importBackup';
import {
  buildBackupFile,
  buildPhotoRecord,
  buildRestoredEntry,
  buildZip,
} from '../support/archiveBuilders';
import {
  createBackupContext,
  importFile,
  PASSPHRASE,
  readPortableData,
  verifyFile,
} from '../support/backupActions';
import {
  BASIC_CATALOG,
  buildEntry,
  buildFocusSession,
  buildGroup,
  buildQuickAction,
  parseTime,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { listPhotoPaths } from '../support/fileSystemActions';
import { encryptIndependently } from '../support/independentAge';
import {
  BASELINE_JPEG,
  JPEG_WITH_LOCATION,
  PROGRESSIVE_JPEG,
} from '../support/jpegFixtures';
import { attachPhotos } from '../support/photoActions';

const importArchive = async (testContext, zipOptions) =>
  importFile(testContext, await buildBackupFile(testContext, zipOptions));

describe('importBackup', () => {
  it('imports a file that an independent age implementation encrypted', async () => {
    const testContext = await createTestContext();

    await importFile(
      testContext,
      await encryptIndependently(buildZip(), PASSPHRASE),
    );

    expect(await testContext.listEntries()).toMatchObject([
      { note: 'From the backup' },
    ]);
  });

  it('renews the dataset id and keeps the device id', async () => {
    const testContext = await createBackupContext();
    const readIds = () =>
      testContext.readDatabase(({ transaction }) =>
        readInstallation(transaction),
      );
    const oldIds = await readIds();

    await importArchive(testContext);

    expect(await readIds()).toEqual({
      deviceId: oldIds.deviceId,
      datasetId: expect.not.stringContaining(oldIds.datasetId),
    });
  });

  it('cancels the notifications of the replaced records', async () => {
    const testContext = await createBackupContext({
      records: {
        focusSessions: [buildFocusSession({ start: '14:20', end: null })],
      },
    });
    const { notifier } = testContext.services;
    notifier.state.permissionStatus = 'granted';
    await testContext.enterForeground();
    expect(await notifier.listScheduled()).toHaveLength(2);

    await importArchive(testContext);

    expect(await notifier.listScheduled()).toEqual([]);
  });

  it('deletes the files of the replaced photos', async () => {
    const testContext = await createBackupContext({
      records: { ...BASIC_CATALOG, entries: [buildEntry({ id: 'old' })] },
    });
    await attachPhotos(testContext, 'old', [PROGRESSIVE_JPEG]);
    const [oldPath] = listPhotoPaths(testContext);

    await importArchive(testContext);

    expect(listPhotoPaths(testContext)).toEqual([
      expect.not.stringContaining(oldPath),
    ]);
  });

  it('does not use a member name as a path', async () => {
    const testContext = await createBackupContext();

    await importArchive(testContext, {
      members: { '../outside.jpg': BASELINE_JPEG },
    });

    expect(
      [...testContext.services.fileSystem.state.files.keys()].join(),
    ).not.toMatch(/sunset|outside/);
  });

  it('removes metadata from a photo that was added outside the app', async () => {
    const testContext = await createBackupContext();

    await importArchive(testContext, {
      members: { 'photos/sunset.jpg': JPEG_WITH_LOCATION },
    });

    const { photos } = await readPortableData(testContext);
    expect(photos[0].base64).toBe(BASELINE_JPEG.toString('base64'));
  });

  it('replaces an unknown icon', async () => {
    const testContext = await createBackupContext();

    await importArchive(testContext, {
      records: { groups: [buildGroup({ icon: 'unknown' })] },
    });

    expect((await readPortableData(testContext)).groups).toMatchObject([
      { icon: 'star' },
    ]);
  });

  it('makes restored notes searchable', async () => {
    const testContext = await createBackupContext();

    await importArchive(testContext);

    const rows = await testContext.readDatabase(({ transaction }) =>
      transaction.execute('SELECT search_text FROM entries'),
    );
    expect(rows).toEqual([{ search_text: 'from the backup' }]);
  });

  it('keeps the app lock and the calendars of the device', async () => {
    const deviceSettings = { isAppLockEnabled: true, calendarIds: ['work'] };
    const testContext = await createBackupContext({ settings: deviceSettings });

    await importArchive(testContext, {
      settings: { isAppLockEnabled: false, calendarIds: ['other'] },
    });

    expect(testContext.getState().settings).toMatchObject(deviceSettings);
  });

  it('counts the restored records as backed up', async () => {
    const testContext = await createBackupContext({
      settings: { firstChangeSinceBackupAt: 1 },
    });

    await importArchive(testContext);

    expect(testContext.getState().settings).toMatchObject({
      lastBackupAt: parseTime('2027-01-02T18:45'),
      firstChangeSinceBackupAt: null,
    });
  });

  it.each([
    [
      'a duplicate id',
      { entries: [buildRestoredEntry(), buildRestoredEntry()] },
    ],
    [
      'a duplicate photo id',
      { photos: [buildPhotoRecord(), buildPhotoRecord()] },
    ],
    [
      'a duplicate slot',
      { quickActions: [buildQuickAction(), buildQuickAction({ id: 'other' })] },
    ],
  ])('reports %s as damage and rolls back', async (_name, records) => {
    const testContext = await createBackupContext();

    await expect(importArchive(testContext, { records })).rejects.toMatchObject(
      { code: 'BACKUP_DAMAGED' },
    );

    expect((await readPortableData(testContext)).groups).toEqual([]);
  });

  it('restores a verified file into a store that was opened afterwards', async () => {
    const testContext = await createBackupContext();
    const backup = await verifyFile(
      testContext,
      await buildBackupFile(testContext),
    );
    await testContext.runStep(testContext.runtime.eraseEverything);

    await testContext.dispatchAction(
      importBackup({ backup, reportProgress: () => {} }),
    );

    expect(await testContext.listEntries()).toHaveLength(1);
  });
});
