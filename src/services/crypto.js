import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import { createCryptoPrimitives } from './createCryptoPrimitives';

/**
 * Keys, salts, nonces and messages are Uint8Arrays. Derived keys have 32 bytes.
 * The text codecs are here because Hermes has no native ones.
 *
 * @typedef {object} Crypto
 * @property {() => string} randomUUID
 * @property {(byteCount: number) => Uint8Array} randomBytes
 * @property {(password, salt, cost: { N, r, p }) => Promise<Uint8Array>} deriveScryptKey
 * @property {(key, salt, info) => Uint8Array} deriveHkdfKey HKDF-SHA-256.
 * @property {(key, message) => Uint8Array} computeHmac HMAC-SHA-256.
 * @property {(key, nonce, plaintext) => Uint8Array[]} encryptBytes
 *   ChaCha20-Poly1305. The ciphertext ends with the 16-byte tag. It is returned in
 *   parts, so that a caller copies it only once, together with its own bytes.
 * @property {(key, nonce, ciphertext) => Uint8Array | null} decryptBytes Null
 *   when authentication fails.
 * @property {(bytes: Uint8Array) => string} encodeBase64
 * @property {(paddedText: string) => Uint8Array} decodeBase64
 * @property {(bytes: Uint8Array) => string} decodeUtf8
 */

/** @returns {Crypto} */
export const createCrypto = () => ({
  ...createCryptoPrimitives(QuickCrypto),
  encodeBase64: bytes => fromByteArray(bytes),
  decodeBase64: text => toByteArray(text),
  decodeUtf8: bytes => QuickCrypto.ab2str(new Uint8Array(bytes).buffer, 'utf8'),
});
