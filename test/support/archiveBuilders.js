import { strToU8, zipSync } from 'fflate';
import { writeAgeFile } from '../../src/backup/age/writeAgeFile';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { BASIC_CATALOG, buildEntry, parseTime } from './builders';
import { PASSPHRASE } from './backupActions';
import { BASELINE_JPEG } from './jpegFixtures';

export const buildPhotoRecord = properties => ({
  id: 'sunset',
  entryId: 'restored',
  reflectionId: null,
  width: 640,
  height: 480,
  ...properties,
});

export const buildRestoredEntry = properties =>
  buildEntry({
    id: 'restored',
    note: 'From the backup',
    photoIds: ['sunset'],
    ...properties,
  });

const DEFAULT_RECORDS = {
  ...BASIC_CATALOG,
  fields: [],
  quickActions: [],
  entries: [buildRestoredEntry()],
  tombstones: [],
  focusSessions: [],
  reflections: [],
  calendarDays: [],
  photos: [buildPhotoRecord()],
};

const encodeJson = value => strToU8(JSON.stringify(value));

/**
 * Builds a version 1 zip archive without the app's exporter. It is valid, with one
 * entry and its photo, unless the arguments override parts of it. A member that is
 * null in `members` is omitted.
 */
export const buildZip = ({
  records,
  manifest,
  settings,
  members,
  level = 0,
} = {}) => {
  const collections = Object.entries({ ...DEFAULT_RECORDS, ...records });
  const recordCounts = Object.fromEntries(
    collections.map(([name, list]) => [name, list.length]),
  );
  const allMembers = {
    'manifest.json': encodeJson({
      format: 'hourgrove-backup',
      formatVersion: 1,
      createdAt: parseTime('2027-01-02T18:45'),
      appVersion: '1.0.0',
      entryCount: recordCounts.entries,
      recordCounts,
      ...manifest,
    }),
    'settings.json': encodeJson({ ...DEFAULT_SETTINGS, ...settings }),
    ...Object.fromEntries(
      collections.map(([name, list]) => [
        `records/${name}/00001.json`,
        encodeJson(list),
      ]),
    ),
    'photos/sunset.jpg': BASELINE_JPEG,
    ...members,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(allMembers).filter(([, bytes]) => bytes !== null),
    ),
    { level },
  );
};

export const encryptFile = async (crypto, plaintext) => {
  const fileSystem = createFakeFileSystem();
  const file = { path: '/file.age', passphrase: PASSPHRASE };
  await writeAgeFile({ crypto, fileSystem }, file, writeBytes =>
    writeBytes(plaintext),
  );
  return Buffer.from(await fileSystem.readFile(file.path));
};

export const buildBackupFile = ({ services }, zipOptions) =>
  encryptFile(services.crypto, buildZip(zipOptions));
