import { createBackupCodec } from '../../src/backup/backupCodec';
import { readJsonMember } from '../../src/backup/readMembers';
import {
  createBackupContext,
  exportBackup,
  PASSPHRASE,
  verifyFile,
} from '../support/backupActions';
import {
  BASIC_CATALOG,
  buildEntry,
  buildFocusSession,
  buildInterval,
  parseTime,
} from '../support/builders';
import { BASELINE_JPEG, PROGRESSIVE_JPEG } from '../support/jpegFixtures';
import {
  attachPhotos,
  failFileOperation,
  listPhotoPaths,
  listTemporaryPaths,
  pickPhotos,
} from '../support/photoActions';

const createContext = (records, options) =>
  createBackupContext({
    records: {
      ...BASIC_CATALOG,
      entries: [buildEntry({ id: 'entry' })],
      ...records,
    },
    ...options,
  });

const exportMember = async (testContext, memberName) => {
  const { services } = testContext;
  const { bytes } = await exportBackup(testContext);
  await services.fileSystem.writeFile('/saved', bytes);
  const archive = await createBackupCodec(services).openArchive(
    '/saved',
    PASSPHRASE,
  );
  return readJsonMember(services.crypto, archive, memberName);
};

describe('the content of a backup', () => {
  it('has a manifest with the version, the time and the counts', async () => {
    const manifest = await exportMember(await createContext(), 'manifest.json');

    expect(manifest).toMatchObject({
      formatVersion: 1,
      createdAt: parseTime('14:30'),
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      entryCount: 1,
      recordCounts: { groups: 1, activities: 3, entries: 1, photos: 0 },
    });
  });

  it('omits the settings that belong to one device', async () => {
    const settings = await exportMember(await createContext(), 'settings.json');

    expect(Object.keys(settings)).toEqual([
      'appearance',
      'opensEntrySheet',
      'showsNamesOnLockScreen',
      'focus',
      'chartPrefs',
      'weatherConfig',
    ]);
  });

  it('omits the device id', async () => {
    const [entry] = await exportMember(
      await createContext(),
      'records/entries/00001.json',
    );

    expect(entry).not.toHaveProperty('deviceId');
  });

  it('stops a paused timer at the time of the export', async () => {
    const testContext = await createContext({
      entries: [
        buildEntry({
          end: null,
          state: 'paused',
          pauses: [buildInterval('09:10', null)],
        }),
      ],
    });

    expect(
      await exportMember(testContext, 'records/entries/00001.json'),
    ).toMatchObject([
      {
        state: 'stopped',
        endAt: parseTime('14:30'),
        pauses: [buildInterval('09:10', '14:30')],
      },
    ]);
  });

  it('ends an open focus session at the time of the export', async () => {
    const testContext = await createContext({
      focusSessions: [buildFocusSession({ start: '14:20', end: null })],
    });

    expect(
      await exportMember(testContext, 'records/focusSessions/00001.json'),
    ).toMatchObject([{ state: 'ended', endAt: parseTime('14:30') }]);
  });

  it('omits the photo of an unsaved form', async () => {
    const testContext = await createContext();
    await pickPhotos(testContext, [BASELINE_JPEG]);

    expect(
      await exportMember(testContext, 'records/photos/00001.json'),
    ).toEqual([]);
  });

  it.each([
    ['missing', (files, path) => files.delete(path)],
    ['damaged', (files, path) => files.get(path).fill(0, 100, 200)],
  ])('skips and counts a %s photo', async (_name, changeFile) => {
    const testContext = await createContext();
    await attachPhotos(testContext, 'entry', [BASELINE_JPEG, PROGRESSIVE_JPEG]);
    changeFile(
      testContext.services.fileSystem.state.files,
      listPhotoPaths(testContext)[0],
    );

    const { skippedPhotoCount, manifest } = await exportBackup(testContext);

    expect([skippedPhotoCount, manifest.recordCounts.photos]).toEqual([1, 1]);
  });
});

describe('createBackupFile', () => {
  it('names the file after the local date', async () => {
    const testContext = await createContext(
      {},
      { now: '23:30', timeZone: 'Europe/Berlin' },
    );

    const { file } = await exportBackup(testContext);

    expect(file.fileName).toBe('hourgrove-2027-01-15.zip.age');
  });

  it('leaves open timers running in the app', async () => {
    const testContext = await createContext({
      entries: [buildEntry({ end: null })],
      focusSessions: [
        buildFocusSession({
          start: '14:20',
          end: null,
          linkedActivityId: 'meeting',
        }),
      ],
    });

    await exportBackup(testContext);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'running' },
    ]);
    expect(await testContext.listFocusSessions()).toMatchObject([
      { state: 'running' },
    ]);
  });

  it('writes no plaintext to any file', async () => {
    const testContext = await createContext();
    await attachPhotos(testContext, 'entry', [BASELINE_JPEG]);
    const spies = ['writeFile', 'appendFile'].map(name =>
      jest.spyOn(testContext.services.fileSystem, name),
    );

    const { bytes } = await exportBackup(testContext);

    const writtenBytes = Buffer.concat(
      spies.flatMap(spy => spy.mock.calls.map(call => call[1])),
    );
    expect(writtenBytes.equals(bytes)).toBe(true);
    expect(writtenBytes.toString('latin1')).not.toMatch(
      /Deep work|JFIF|manifest/,
    );
  });

  it('accepts the same passphrase with differently composed accents', async () => {
    const testContext = await createContext();
    const { bytes } = await exportBackup(testContext, {
      passphrase: 'cafe\u0301 au lait',
    });

    const { manifest } = await verifyFile(
      testContext,
      bytes,
      'caf\u00e9 au lait',
    );

    expect(manifest.entryCount).toBe(1);
  });

  it.each(['1234567', '🌱🌱🌱🌱'])(
    'refuses the short passphrase %s',
    async passphrase => {
      await expect(
        exportBackup(await createContext(), { passphrase }),
      ).rejects.toMatchObject({
        code: 'PASSPHRASE_TOO_SHORT',
      });
    },
  );

  it('rejects a file that does not read back correctly', async () => {
    const testContext = await createContext();
    const { state } = testContext.services.fileSystem;
    state.beforeOperation = (methodName, path) =>
      methodName === 'getFileSize' && state.files.get(path).fill(0, 500, 520);

    await expect(exportBackup(testContext)).rejects.toMatchObject({
      code: 'EXPORT_NOT_VERIFIED',
    });
  });

  it('refuses 2 GiB of photos before it reads one', async () => {
    const testContext = await createContext();
    await attachPhotos(testContext, 'entry', [BASELINE_JPEG]);
    await testContext.runCommand(({ transaction }) =>
      transaction.execute('UPDATE photos SET byte_count = 2147483648'),
    );
    failFileOperation(testContext, 'readFile');

    await expect(exportBackup(testContext)).rejects.toMatchObject({
      code: 'EXPORT_TOO_LARGE',
    });
  });

  it('reports a disk that fills up during the export', async () => {
    const testContext = await createContext();
    failFileOperation(testContext, 'appendFile', 'write failed: ENOSPC');

    await expect(exportBackup(testContext)).rejects.toMatchObject({
      code: 'NOT_ENOUGH_SPACE',
    });
  });

  it('deletes the partial file after a failure', async () => {
    const testContext = await createContext();
    failFileOperation(testContext, 'listFileNames');

    await expect(exportBackup(testContext)).rejects.toThrow('EIO');

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });
});
