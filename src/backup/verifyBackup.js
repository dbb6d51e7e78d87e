import { AppError } from '../domain/AppError';
import {
  assertIntact,
  assertIsBackup,
  createDamageError,
} from './backupAssertions';
import { createBackupCodec } from './backupCodec';
import { COLLECTION_TABLES } from './collectionTables';
import { createReferenceChecker } from './createReferenceChecker';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  SETTINGS_NAME,
} from './format/archiveLayout';
import { RECORD_SCHEMAS } from './format/recordSchemas';
import { settingsSchema } from './format/settingsSchema';
import { verifyPhotos } from './photoMembers';
import { forEachRecordPage, readJsonMember } from './readMembers';
import { trackReads } from './trackProgress';

/**
 * @typedef {object} VerifiedBackup
 * @property {ArchiveReader} archive Readable while the file exists.
 * @property {object} manifest
 * @property {object} settings
 * @property {object[]} photos The result of `verifyPhotos`.
 */

const parseMember = (schema, value, memberName) => {
  const { success, data, error } = schema.safeParse(value);
  if (!success) {
    const [{ path, message }] = error.issues;
    throw createDamageError(`${memberName} at ${path.join('.')}: ${message}`);
  }
  return data;
};

const readManifest = async (crypto, archive) => {
  const manifest = archive.hasMember(MANIFEST_NAME)
    ? await readJsonMember(crypto, archive, MANIFEST_NAME)
    : null;
  assertIsBackup(
    manifest?.format === FORMAT_NAME,
    `The archive has no manifest of format ${FORMAT_NAME}`,
  );
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'BACKUP_TOO_NEW',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${manifest.formatVersion}`,
    );
  }
  return parseMember(manifestSchema, manifest, MANIFEST_NAME);
};

/** Resolves to the photo records. */
const verifyRecords = async ({ clock, crypto }, archive, { recordCounts }) => {
  const referenceChecker = createReferenceChecker(clock);
  const photoPages = [];

  for (const collectionName of ['photos', ...Object.keys(COLLECTION_TABLES)]) {
    const pageSchema = RECORD_SCHEMAS[collectionName].array();
    let recordCount = 0;
    await forEachRecordPage(
      { crypto, archive, collectionName },
      (page, memberName) => {
        const records = parseMember(pageSchema, page, memberName);
        referenceChecker.checkRecords(collectionName, records);
        recordCount += records.length;
        if (collectionName === 'photos') {
          photoPages.push(records);
        }
      },
    );
    assertIntact(
      recordCount === recordCounts[collectionName],
      `Expected ${recordCounts[collectionName]} ${collectionName}, received ${recordCount}`,
    );
  }
  referenceChecker.assertPhotoOwnersExist();
  return photoPages.flat();
};

/**
 * Decrypts and validates every record and photo of the file at `path`. It writes
 * nothing and needs no database.
 *
 * @returns {Promise<VerifiedBackup>}
 */
export const verifyBackup = async (
  services,
  { path, passphrase, reportProgress },
) => {
  const { crypto } = services;
  const archive = await createBackupCodec(services).openArchive(
    path,
    passphrase,
  );
  const trackedArchive = trackReads(archive, {
    reportProgress,
    stage: 'verifying',
  });

  const manifest = await readManifest(crypto, trackedArchive);
  const settings = parseMember(
    settingsSchema,
    await readJsonMember(crypto, trackedArchive, SETTINGS_NAME),
    SETTINGS_NAME,
  );
  const photoRecords = await verifyRecords(services, trackedArchive, manifest);
  const photos = await verifyPhotos(trackedArchive, photoRecords);
  return { archive, manifest, settings, photos };
};
