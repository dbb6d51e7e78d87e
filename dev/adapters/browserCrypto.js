import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strFromU8, strToU8 } from 'fflate';

const KEY_SIZE = 32;
const IS_LATIN_1 = true;

export const createBrowserCrypto = () => ({
  randomUUID: () => crypto.randomUUID(),
  randomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  deriveScryptKey: (password, salt, cost) =>
    scryptAsync(password, salt, { ...cost, dkLen: KEY_SIZE }),
  deriveHkdfKey: (key, salt, info) => hkdf(sha256, key, salt, info, KEY_SIZE),
  computeHmac: (key, message) => hmac(sha256, key, message),
  encryptBytes: (key, nonce, plaintext) => [
    chacha20poly1305(key, nonce).encrypt(plaintext),
  ],
  decryptBytes: (key, nonce, ciphertext) => {
    try {
      return chacha20poly1305(key, nonce).decrypt(ciphertext);
    } catch {
      return null;
    }
  },
  encodeBase64: bytes => btoa(strFromU8(bytes, IS_LATIN_1)),
  decodeBase64: text => strToU8(atob(text), IS_LATIN_1),
  decodeUtf8: bytes => new TextDecoder().decode(bytes),
});
