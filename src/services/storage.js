import {
  exists,
  LibraryDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { isSQLCipher } from '@op-engineering/op-sqlite';
import { NativeModules, Platform } from 'react-native';
import { AppError } from '../domain/AppError';
import { openDatabase } from './database';
import { openKeyValueStorage } from './keyValueStorage';
import { deleteMasterKey, deriveKey, loadMasterKey } from './masterKey';

const DATABASE_NAME = 'hourgrove.db';
const MMKV_KEY_LENGTH = 32;

/**
 * @typedef {object} OpenedStorage
 * @property {Database} database
 * @property {KeyValueStorage} keyValueStorage
 * @property {string} photoDirectory
 * @property {Uint8Array} photoKey
 *
 * @typedef {object} Storage
 * @property {() => Promise<OpenedStorage>} openStorage Never overwrites data
 *   that it cannot read.
 * @property {() => Promise<void>} closeStorage
 * @property {() => Promise<void>} eraseStorage Deletes the key and every file.
 *   Storage must be closed.
 */

const getDataDirectory = async () => {
  const { HourgroveSecurity } = NativeModules;
  const getParentDirectory = Platform.select({
    ios: () => LibraryDirectoryPath,
    android: () => HourgroveSecurity.getNoBackupDirectory(),
  });
  return `${await getParentDirectory()}/HourgroveData`;
};

/** @returns {Storage} */
export const createStorage = () => {
  let database = null;

  const openStorage = async () => {
    // Without SQLCipher, op-sqlite ignores the key and writes plaintext.
    if (!isSQLCipher()) {
      throw new AppError(
        'STORAGE_NOT_ENCRYPTED',
        'op-sqlite was built without SQLCipher',
      );
    }

    const directory = await getDataDirectory();
    const photoDirectory = `${directory}/photos`;
    // File operations can clear the iOS exclusion flag, so each launch sets it.
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(photoDirectory, { NSURLIsExcludedFromBackupKey: true });

    const masterKey = await loadMasterKey({
      hasDatabase: await exists(`${directory}/${DATABASE_NAME}`),
    });

    database = openDatabase({
      name: DATABASE_NAME,
      location: directory,
      // SQLCipher uses a key in this form directly, without 256,000 PBKDF2 rounds.
      encryptionKey: `x'${deriveKey(masterKey, 'database').toString('hex')}'`,
    });

    // Opened after the database has verified the key, because MMKV cannot.
    const keyValueStorage = openKeyValueStorage({
      // MMKV caches an instance and its key by id, so a new key needs a new id.
      id: deriveKey(masterKey, 'keyValueId').toString('hex'),
      path: directory,
      encryptionKey: deriveKey(masterKey, 'keyValue')
        .toString('base64')
        .slice(0, MMKV_KEY_LENGTH),
    });

    return {
      database,
      keyValueStorage,
      photoDirectory,
      photoKey: deriveKey(masterKey, 'photos'),
    };
  };

  const closeStorage = async () => {
    await database?.closeDatabase();
    database = null;
  };

  const eraseStorage = async () => {
    // The key goes first, so that an interruption leaves only unreadable files.
    await deleteMasterKey();
    const directory = await getDataDirectory();
    if (await exists(directory)) {
      await unlink(directory);
    }
  };

  return { openStorage, closeStorage, eraseStorage };
};
