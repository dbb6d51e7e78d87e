import { createMMKV } from 'react-native-mmkv';

/**
 * @typedef {object} KeyValueStorage Synchronous storage of JSON values.
 * @property {(key: string) => unknown} getItem Null for a missing key.
 * @property {(key: string, value: unknown) => void} setItem
 * @property {(key: string) => void} removeItem
 * @property {() => string[]} listKeys
 */

/** @returns {KeyValueStorage} */
export const openKeyValueStorage = ({ id, path, encryptionKey }) => {
  const mmkv = createMMKV({
    id,
    path,
    encryptionKey,
    encryptionType: 'AES-256',
    // The default discards every value after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    getItem: key => JSON.parse(mmkv.getString(key) ?? 'null'),
    setItem: (key, value) => mmkv.set(key, JSON.stringify(value)),
    removeItem: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
};
