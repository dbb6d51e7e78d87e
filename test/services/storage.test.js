import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as sqlite from '@op-engineering/op-sqlite';
import { NativeModules, Platform } from 'react-native';
import * as keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import packageInfo from '../../package.json';
import { createStorage } from '../../src/services/storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));

const STORED_CREDENTIALS = { password: 'ab'.repeat(32) };

let connection;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'select').mockImplementation(({ ios }) => ios);
  connection = { executeSync: jest.fn(), close: jest.fn() };
  sqlite.isSQLCipher.mockReturnValue(true);
  sqlite.open.mockReturnValue(connection);
  fileSystem.exists.mockResolvedValue(true);
  keychain.getGenericPassword.mockResolvedValue(STORED_CREDENTIALS);
  keychain.setGenericPassword.mockResolvedValue({});
});

const arrangeFirstLaunch = () => {
  fileSystem.exists.mockResolvedValue(false);
  keychain.getGenericPassword.mockResolvedValue(false);
};

describe('openStorage', () => {
  it('is built with SQLCipher', () => {
    expect(packageInfo['op-sqlite']).toEqual({ sqlcipher: true });
  });

  it('refuses a build without SQLCipher', async () => {
    sqlite.isSQLCipher.mockReturnValue(false);

    await expect(createStorage().openStorage()).rejects.toMatchObject({
      code: 'STORAGE_NOT_ENCRYPTED',
    });
    expect(sqlite.open).not.toHaveBeenCalled();
  });

  // Existing installations depend on these keys. Each is the output of
  // `printf PURPOSE | openssl mac -digest SHA256 -macopt hexkey:abab… HMAC`.
  it('opens the database in the data directory with a raw derived key', async () => {
    await createStorage().openStorage();

    expect(sqlite.open).toHaveBeenCalledWith({
      name: 'hourgrove.db',
      location: '/Library/HourgroveData',
      encryptionKey:
        "x'52c1c61c9a0bcbd1d577baba6047649de4256a2ada788ebda2424c23db02b5e6'",
    });
  });

  it('opens MMKV in the data directory with a derived AES-256 key', async () => {
    await createStorage().openStorage();

    expect(createMMKV).toHaveBeenCalledWith({
      id: '80f02cd867efcab80254930d48383a900ef39e8b323a0424ed4ef94a18d0edfa',
      path: '/Library/HourgroveData',
      encryptionKey: 'pSd6yFeMuumScH4bJGIn03WT9PULpgne',
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  });

  it('derives the photo key from the master key', async () => {
    const { photoKey } = await createStorage().openStorage();

    expect(photoKey.toString('hex')).toBe(
      '22a2031fcf09199b38a26a71fb4e2740e20221102972bfba955a5df0c8156264',
    );
  });

  it('excludes the data directory from iCloud backup on every launch', async () => {
    await createStorage().openStorage();

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/Library/HourgroveData', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('uses the no-backup directory on Android', async () => {
    Platform.select.mockImplementation(({ android }) => android);
    NativeModules.HourgroveSecurity = {
      getNoBackupDirectory: async () => '/no_backup',
    };

    const { photoDirectory } = await createStorage().openStorage();

    expect(photoDirectory).toBe('/no_backup/HourgroveData/photos');
  });

  it('stores a 256-bit this-device-only key on first launch', async () => {
    arrangeFirstLaunch();

    await createStorage().openStorage();

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'masterKey',
      expect.stringMatching(/^[0-9a-f]{64}$/),
      {
        service: 'app.hourgrove.storage',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it('creates a different key for each installation', async () => {
    arrangeFirstLaunch();

    const first = await createStorage().openStorage();
    const second = await createStorage().openStorage();

    expect(first.photoKey).not.toEqual(second.photoKey);
  });

  it('creates no database if the new key was not stored', async () => {
    arrangeFirstLaunch();
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(createStorage().openStorage()).rejects.toThrow(
      'setGenericPassword',
    );
    expect(sqlite.open).not.toHaveBeenCalled();
  });

  it('creates no key after a Keychain error', async () => {
    arrangeFirstLaunch();
    keychain.getGenericPassword.mockRejectedValue(
      new Error('Keychain is locked'),
    );

    await expect(createStorage().openStorage()).rejects.toThrow(
      'Keychain is locked',
    );
    expect(keychain.setGenericPassword).not.toHaveBeenCalled();
  });

  it('creates no key for an existing database', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    await expect(createStorage().openStorage()).rejects.toMatchObject({
      code: 'STORAGE_KEY_MISSING',
    });
    expect(keychain.setGenericPassword).not.toHaveBeenCalled();
  });

  it('refuses a stored key of the wrong length', async () => {
    keychain.getGenericPassword.mockResolvedValue({ password: '' });

    await expect(createStorage().openStorage()).rejects.toThrow(
      'must have 32 bytes, received 0',
    );
  });

  it('leaves MMKV unopened if the key does not decrypt the database', async () => {
    connection.executeSync.mockImplementation(() => {
      throw new Error('file is not a database');
    });

    await expect(createStorage().openStorage()).rejects.toThrow(
      'file is not a database',
    );
    expect(createMMKV).not.toHaveBeenCalled();
  });

  it.each([
    'foreign_keys = ON',
    'journal_mode = WAL',
    'synchronous = FULL',
    'secure_delete = ON',
  ])('sets %s', async pragma => {
    await createStorage().openStorage();

    expect(connection.executeSync).toHaveBeenCalledWith(`PRAGMA ${pragma}`);
  });

  it('resolves a transaction to the result of its callback', async () => {
    connection.transaction = async callback => {
      await callback({ execute: async () => ({ rows: [{ total: 3 }] }) });
    };
    const { database } = await createStorage().openStorage();

    const rows = await database.runTransaction(transaction =>
      transaction.execute('SELECT 3 AS total'),
    );

    expect(rows).toEqual([{ total: 3 }]);
  });
});

describe('eraseStorage', () => {
  it('removes the key', async () => {
    await createStorage().eraseStorage();

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: 'app.hourgrove.storage',
    });
  });

  it('deletes the data directory', async () => {
    await createStorage().eraseStorage();

    expect(fileSystem.unlink).toHaveBeenCalledWith('/Library/HourgroveData');
  });
});
