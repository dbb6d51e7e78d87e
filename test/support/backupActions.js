import { scryptSync } from 'node:crypto';
import { COLLECTION_TABLES } from '../../src/backup/collectionTables';
import { deleteExportFiles } from '../../src/backup/exportFiles';
import { pickBackupFile } from '../../src/backup/pickBackupFile';
import { verifyBackup } from '../../src/backup/verifyBackup';
import { PHOTO_TABLE } from '../../src/database/photoRepository';
import { readPhotoFile } from '../../src/photos/photoFiles';
import { createBackupFile } from '../../src/store/exportBackup';
import { importBackup } from '../../src/store/importBackup';
import { runFileTask } from '../../src/store/runFileTask';
import { BASIC_CATALOG, buildEntry } from './builders';
import { createTestContext } from './createTestContext';

export const PASSPHRASE = 'correct horse battery';

const ignoreProgress = () => {};

/** Lowers scrypt's cost, for tests whose files no other implementation opens. */
export const reduceScryptCost = ({ crypto }) => {
  crypto.deriveScryptKey = async (password, salt) =>
    scryptSync(password, salt, 32, { N: 2 });
};

export const createBackupContext = options =>
  createTestContext({ ...options, configureServices: reduceScryptCost });

/** Stores BASIC_CATALOG and an entry with the id 'entry', unless `records` replaces them. */
export const createBackupContextWithEntry = (records, options) =>
  createBackupContext({
    records: {
      ...BASIC_CATALOG,
      entries: [buildEntry({ id: 'entry' })],
      ...records,
    },
    ...options,
  });

/** Resolves to the result of `createBackupFile`, with the file's `bytes`. */
export const exportBackup = async (testContext, options) => {
  const { services, dispatchAction } = testContext;
  const backup = await dispatchAction(
    createBackupFile({
      passphrase: PASSPHRASE,
      reportProgress: ignoreProgress,
      ...options,
    }),
  );
  const bytes = await services.fileSystem.readFile(backup.file.path);
  await deleteExportFiles(services);
  return { ...backup, bytes };
};

export const setPickedFile = ({ services }, bytes, properties) => {
  services.documentPicker.state.document = {
    name: 'backup.zip.age',
    bytes,
    ...properties,
  };
};

/** Picks and verifies `bytes`, as the import screen does before its confirmation. */
export const verifyFile = async (
  testContext,
  bytes,
  passphrase = PASSPHRASE,
) => {
  const { services } = testContext;
  setPickedFile(testContext, bytes);
  const { path } = await runFileTask(services, pickBackupFile);
  return verifyBackup(services, {
    path,
    passphrase,
    reportProgress: ignoreProgress,
  });
};

export const importFile = async (
  testContext,
  bytes,
  reportProgress = ignoreProgress,
) => {
  const backup = await verifyFile(testContext, bytes);
  return testContext.dispatchAction(importBackup({ backup, reportProgress }));
};

/** Returns every record and decrypted photo, without what is local to a device. */
export const readPortableData = async ({ services, listRecords }) => {
  const data = { photos: [] };
  for (const [name, table] of Object.entries(COLLECTION_TABLES)) {
    data[name] = (await listRecords(table)).map(
      ({ deviceId, ...record }) => record,
    );
  }

  const { photoDirectory, photoKey } = await services.storage.openStorage();
  for (const { fileName, ...photo } of await listRecords(PHOTO_TABLE)) {
    const jpeg = await readPhotoFile(
      { ...services, photoDirectory, photoKey },
      fileName,
    );
    data.photos.push({ ...photo, base64: services.crypto.encodeBase64(jpeg) });
  }
  return data;
};
