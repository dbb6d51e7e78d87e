import { createBackupCodec } from '../../src/backup/backupCodec';
import { readJsonMember } from '../../src/backup/readMembers';
import {
  createBackupContextWithEntry,
  exportBackup,
  PASSPHRASE,
} from '../support/backupActions';
import {
  buildEntry,
  buildFocusSession,
  buildInterval,
  parseTime,
} from '../support/builders';
import { listPhotoPaths } from '../support/fileSystemActions';
import { BASELINE_JPEG, PROGRESSIVE_JPEG } from '../support/jpegFixtures';
import { attachPhotos, pickPhotos } from '../support/photoActions';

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
    const manifest = await exportMember(
      await createBackupContextWithEntry(),
      'manifest.json',
    );

    expect(manifest).toMatchObject({
      formatVersion: 1,
      createdAt: parseTime('14:30'),
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      entryCount: 1,
      recordCounts: { groups: 1, activities: 3, entries: 1, photos: 0 },
    });
  });

  it('omits the settings that belong to one device', async () => {
    const settings = await exportMember(
      await createBackupContextWithEntry(),
      'settings.json',
    );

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
      await createBackupContextWithEntry(),
      'records/entries/00001.json',
    );

    expect(entry).not.toHaveProperty('deviceId');
  });

  it('stops a paused timer at the time of the export', async () => {
    const testContext = await createBackupContextWithEntry({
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
    const testContext = await createBackupContextWithEntry({
      focusSessions: [buildFocusSession({ start: '14:20', end: null })],
    });

    expect(
      await exportMember(testContext, 'records/focusSessions/00001.json'),
    ).toMatchObject([{ state: 'ended', endAt: parseTime('14:30') }]);
  });

  it('omits the photo of an unsaved form', async () => {
    const testContext = await createBackupContextWithEntry();
    await pickPhotos(testContext, [BASELINE_JPEG]);

    expect(
      await exportMember(testContext, 'records/photos/00001.json'),
    ).toEqual([]);
  });

  it.each([
    ['missing', (files, path) => files.delete(path)],
    ['damaged', (files, path) => files.get(path).fill(0, 100, 200)],
  ])('skips and counts a %s photo', async (_name, changeFile) => {
    const testContext = await createBackupContextWithEntry();
    await attachPhotos(testContext, 'entry', [BASELINE_JPEG, PROGRESSIVE_JPEG]);
    changeFile(
      testContext.services.fileSystem.state.files,
      listPhotoPaths(testContext)[0],
    );

    const { skippedPhotoCount, manifest } = await exportBackup(testContext);

    expect([skippedPhotoCount, manifest.recordCounts.photos]).toEqual([1, 1]);
  });
});
