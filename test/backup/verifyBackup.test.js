import { pickBackupFile } from '../../src/backup/pickBackupFile';
import {
  buildBackupFile,
  buildPhotoRecord,
  buildRestoredEntry,
  encryptFile,
} from '../support/archiveBuilders';
import {
  createBackupContext,
  setPickedFile,
  verifyFile,
} from '../support/backupActions';
import {
  buildField,
  buildFocusSession,
  buildGroup,
  buildQuickAction,
  buildReflection,
} from '../support/builders';
import { listTemporaryPaths } from '../support/fileSystemActions';

const HEADER_SIZE = 150;

const getErrorCode = (testContext, bytes) =>
  verifyFile(testContext, bytes).then(
    () => null,
    error => error.code,
  );

const verifyArchive = async zipOptions => {
  const testContext = await createBackupContext();
  return verifyFile(
    testContext,
    await buildBackupFile(testContext, zipOptions),
  );
};

const replaceEntry = (properties, fields = []) => ({
  records: { fields, entries: [buildRestoredEntry(properties)] },
});

describe('verifyBackup', () => {
  it.each([
    ['an uncompressed', 0],
    ['a compressed', 6],
  ])('accepts %s archive from another zip writer', async (_name, level) => {
    const { manifest } = await verifyArchive({ level });

    expect(manifest.entryCount).toBe(1);
  });

  it('rejects a change to any byte of the header', async () => {
    const testContext = await createBackupContext();
    const file = await buildBackupFile(testContext);

    const errorCodes = new Set();
    for (let index = 0; index < HEADER_SIZE; index += 1) {
      errorCodes.add(
        await getErrorCode(testContext, file.with(index, file[index] + 1)),
      );
    }

    expect(errorCodes).toEqual(
      new Set(['NOT_A_BACKUP', 'BAD_PASSPHRASE', 'BACKUP_DAMAGED']),
    );
  });

  it('reports a flipped bit in any chunk as damage', async () => {
    const testContext = await createBackupContext();
    const file = await buildBackupFile(
      testContext,
      replaceEntry({ note: 'x'.repeat(1200000) }),
    );

    const errorCodes = new Set();
    for (let index = HEADER_SIZE; index < file.length; index += 60000) {
      errorCodes.add(
        await getErrorCode(testContext, file.with(index, file[index] + 128)),
      );
    }

    expect(errorCodes).toEqual(new Set(['BACKUP_DAMAGED']));
  });

  it.each([60, 150, 166, 170, 5000, -1])(
    'reports a file that ends at offset %i as damaged',
    async endOffset => {
      const testContext = await createBackupContext();
      const file = await buildBackupFile(testContext);

      expect(await getErrorCode(testContext, file.subarray(0, endOffset))).toBe(
        'BACKUP_DAMAGED',
      );
    },
  );

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    [
      'an age file for a public key',
      () => Buffer.from('age-encryption.org/v1\n-> X25519 '),
    ],
    [
      'encrypted text',
      ({ services }) => encryptFile(services.crypto, Buffer.from('A letter')),
    ],
    [
      'a zip without a manifest',
      testContext =>
        buildBackupFile(testContext, { members: { 'manifest.json': null } }),
    ],
    [
      'a manifest of another format',
      testContext =>
        buildBackupFile(testContext, { manifest: { format: 'other' } }),
    ],
  ])('reports %s as not a backup', async (_name, buildFile) => {
    const testContext = await createBackupContext();

    expect(await getErrorCode(testContext, await buildFile(testContext))).toBe(
      'NOT_A_BACKUP',
    );
  });

  it.each([
    [
      'is not valid JSON',
      { members: { 'records/groups/00001.json': Buffer.from('[{') } },
    ],
    [
      'Expected 1 entries, received 0',
      { members: { 'records/entries/00001.json': null } },
    ],
    [
      'photos/sunset.jpg is missing',
      { members: { 'photos/sunset.jpg': null } },
    ],
    [
      'is not a complete JPEG',
      { members: { 'photos/sunset.jpg': Buffer.from('GIF89a') } },
    ],
    ['at appearance', { settings: { appearance: 'sepia' } }],
    ['at 0.color', { records: { groups: [buildGroup({ color: 'red' })] } }],
    ['at 0.id', { records: { groups: [buildGroup({ id: 'constructor' })] } }],
    [
      'at 0.date',
      { records: { reflections: [buildReflection({ date: '2027-02-30' })] } },
    ],
    ['at 0.state', replaceEntry({ end: null })],
    ['at 0.endAt', replaceEntry({ endAt: 9e15 })],
    ['at 0.note', replaceEntry({ note: null })],
    [
      'entries/00001.json at 0:',
      replaceEntry({ start: '10:00', end: '09:00' }),
    ],
    ['has no field amount', replaceEntry({ values: { amount: 1 } })],
    ['activityId missing', replaceEntry({ activityId: 'missing' })],
    [
      'number field amount',
      replaceEntry({ values: { amount: 'text' } }, [buildField()]),
    ],
    [
      'choice field amount',
      replaceEntry({ values: { amount: 7 } }, [buildField({ kind: 'choice' })]),
    ],
    [
      'groupId missing',
      { records: { fields: [buildField({ groupId: 'missing' })] } },
    ],
    [
      'is not in group',
      {
        records: {
          quickActions: [buildQuickAction({ activityId: 'missing' })],
        },
      },
    ],
    [
      'linkedActivityId missing',
      {
        records: {
          focusSessions: [buildFocusSession({ linkedActivityId: 'missing' })],
        },
      },
    ],
    [
      'owner of a photo',
      { records: { photos: [buildPhotoRecord({ entryId: 'missing' })] } },
    ],
    [
      'photos/00001.json at 0.id',
      { records: { photos: [buildPhotoRecord({ id: '../sunset' })] } },
    ],
  ])('reports damage with the cause "%s"', async (cause, zipOptions) => {
    await expect(verifyArchive(zipOptions)).rejects.toMatchObject({
      code: 'BACKUP_DAMAGED',
      message: expect.stringContaining(cause),
    });
  });

  it('reports a time zone that the device lacks', async () => {
    await expect(
      verifyArchive(replaceEntry({ timeZone: 'Mars/Olympus' })),
    ).rejects.toMatchObject({
      code: 'BACKUP_TIME_ZONE_UNKNOWN',
    });
  });

  it('reports a newer version whatever the shape of its manifest', async () => {
    await expect(
      verifyArchive({ manifest: { formatVersion: 2, recordCounts: null } }),
    ).rejects.toMatchObject({
      code: 'BACKUP_TOO_NEW',
    });
  });
});

describe('pickBackupFile', () => {
  it('refuses a file of 2 GiB without copying it', async () => {
    const testContext = await createBackupContext();
    setPickedFile(testContext, Buffer.alloc(1), { byteCount: 2 ** 31 });

    await expect(pickBackupFile(testContext.services)).rejects.toMatchObject({
      code: 'BACKUP_TOO_LARGE',
    });
    expect(listTemporaryPaths(testContext)).toEqual([]);
  });
});
