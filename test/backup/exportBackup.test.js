import {
  createBackupContextWithEntry,
  exportBackup,
  verifyFile,
} from '../support/backupActions';
import { buildEntry, buildFocusSession } from '../support/builders';
import {
  failFileOperation,
  listTemporaryPaths,
} from '../support/fileSystemActions';
import { BASELINE_JPEG } from '../support/jpegFixtures';
import { attachPhotos } from '../support/photoActions';

describe('createBackupFile', () => {
  it('names the file after the local date', async () => {
    const testContext = await createBackupContextWithEntry(
      {},
      { now: '23:30', timeZone: 'Europe/Berlin' },
    );

    const { file } = await exportBackup(testContext);

    expect(file.fileName).toBe('hourgrove-2027-01-15.zip.age');
  });

  it('leaves open timers running in the app', async () => {
    const testContext = await createBackupContextWithEntry({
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
    const testContext = await createBackupContextWithEntry();
    await attachPhotos(testContext, 'entry', [BASELINE_JPEG]);
    const spies = ['writeFile', 'writeFileRange', 'appendFile'].map(name =>
      jest.spyOn(testContext.services.fileSystem, name),
    );

    const { bytes } = await exportBackup(testContext);

    const writtenBytes = Buffer.concat(
      spies.flatMap(spy => spy.mock.calls.map(call => call.at(-1))),
    );
    // The 150-byte header overwrites as many zeros.
    const expectedBytes = Buffer.concat([
      bytes.subarray(0, 150),
      Buffer.alloc(150),
      bytes.subarray(150),
    ]);
    expect(writtenBytes.equals(expectedBytes)).toBe(true);
    expect(writtenBytes.toString('latin1')).not.toMatch(
      /Deep work|JFIF|manifest/,
    );
  });

  it('accepts the same passphrase with differently composed accents', async () => {
    const testContext = await createBackupContextWithEntry();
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
        exportBackup(await createBackupContextWithEntry(), { passphrase }),
      ).rejects.toMatchObject({
        code: 'PASSPHRASE_TOO_SHORT',
      });
    },
  );

  it('rejects a file that does not read back correctly', async () => {
    const testContext = await createBackupContextWithEntry();
    const { state } = testContext.services.fileSystem;
    state.beforeOperation = (methodName, path) =>
      methodName === 'getFileSize' && state.files.get(path).fill(0, 500, 520);

    await expect(exportBackup(testContext)).rejects.toMatchObject({
      code: 'EXPORT_NOT_VERIFIED',
    });
  });

  it('refuses 2 GiB of photos before it reads one', async () => {
    const testContext = await createBackupContextWithEntry();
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
    const testContext = await createBackupContextWithEntry();
    failFileOperation(testContext, 'appendFile', 'write failed: ENOSPC');

    await expect(exportBackup(testContext)).rejects.toMatchObject({
      code: 'NOT_ENOUGH_SPACE',
    });
  });

  it('deletes the partial file after a failure', async () => {
    const testContext = await createBackupContextWithEntry();
    failFileOperation(testContext, 'listFileNames');

    await expect(exportBackup(testContext)).rejects.toThrow('EIO');

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });
});
