import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { Buffer, createHmac, randomBytes } from 'react-native-quick-crypto';
import { AppError } from '../domain/AppError';

const KEY_BYTE_COUNT = 32;
const KEYCHAIN_ITEM = { service: 'app.hourgrove.storage' };

const createMasterKey = async () => {
  const masterKey = randomBytes(KEY_BYTE_COUNT);
  const result = await setGenericPassword(
    'masterKey',
    masterKey.toString('hex'),
    {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    },
  );
  if (result === false) {
    throw new Error('setGenericPassword returned false');
  }
  return masterKey;
};

/**
 * Returns this device's key. It creates one only if the Keychain answers that
 * there is none and no database exists: a new key would replace the old one and
 * make the records unreadable for good.
 */
export const loadMasterKey = async ({ hasDatabase }) => {
  const credentials = await getGenericPassword(KEYCHAIN_ITEM);
  if (credentials === false && hasDatabase) {
    throw new AppError(
      'STORAGE_KEY_MISSING',
      'A database exists, but the Keychain has no key for it',
    );
  }
  if (credentials === false) {
    return createMasterKey();
  }

  const masterKey = Buffer.from(credentials.password, 'hex');
  if (masterKey.length !== KEY_BYTE_COUNT) {
    throw new RangeError(
      `The master key must have ${KEY_BYTE_COUNT} bytes, received ${masterKey.length}`,
    );
  }
  return masterKey;
};

export const deleteMasterKey = () => resetGenericPassword(KEYCHAIN_ITEM);

/** Returns 32 bytes that are independent for each `purpose`. */
export const deriveKey = (masterKey, purpose) =>
  createHmac('sha256', masterKey).update(purpose).digest();
