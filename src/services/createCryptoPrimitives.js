import { MEBIBYTE } from '../utils/bytes';

const CIPHER_NAME = 'chacha20-poly1305';
const KEY_SIZE = 32;
const TAG_SIZE = 16;
const CIPHER_OPTIONS = { authTagLength: TAG_SIZE };
const SCRYPT_BLOCK_SIZE = 128;

/**
 * Builds the primitives of the Crypto service over `library`, which has the API
 * of node:crypto. Tests therefore run the same calls as the phone.
 */
export const createCryptoPrimitives = library => ({
  randomUUID: () => library.randomUUID(),

  randomBytes: byteCount => new Uint8Array(library.randomBytes(byteCount)),

  deriveScryptKey: (password, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      // OpenSSL refuses a `maxmem` of exactly the required size.
      const maxmem = SCRYPT_BLOCK_SIZE * N * r + MEBIBYTE;
      library.scrypt(
        password,
        salt,
        KEY_SIZE,
        { N, r, p, maxmem },
        (error, key) => (error ? reject(error) : resolve(key)),
      );
    }),

  deriveHkdfKey: (key, salt, info) =>
    new Uint8Array(library.hkdfSync('sha256', key, salt, info, KEY_SIZE)),

  computeHmac: (key, message) =>
    library.createHmac('sha256', key).update(message).digest(),

  encryptBytes: (key, nonce, plaintext) => {
    const cipher = library.createCipheriv(
      CIPHER_NAME,
      key,
      nonce,
      CIPHER_OPTIONS,
    );
    return [cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  },

  decryptBytes: (key, nonce, ciphertext) => {
    if (ciphertext.length < TAG_SIZE) {
      return null;
    }
    const decipher = library.createDecipheriv(
      CIPHER_NAME,
      key,
      nonce,
      CIPHER_OPTIONS,
    );
    decipher.setAuthTag(new Uint8Array(ciphertext.subarray(-TAG_SIZE)));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_SIZE));
    try {
      // A stream cipher has no final block, so this call only checks the tag.
      decipher.final();
    } catch {
      return null;
    }
    return plaintext;
  },
});
