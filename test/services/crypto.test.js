import { createBrowserCrypto } from '../../dev/adapters/browserCrypto';
import { createCrypto } from '../../src/services/crypto';

jest.mock('react-native-quick-base64', () => require('./nativeBase64Mock'));
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  ab2str: (arrayBuffer, encoding) =>
    require('node:buffer').Buffer.from(arrayBuffer).toString(encoding),
}));

const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12);

const encodeHex = bytes => Buffer.from(bytes).toString('hex');

describe.each([
  ['phone', createCrypto()],
  ['preview', createBrowserCrypto()],
])('the crypto service of the %s', (_name, crypto) => {
  it('matches the scrypt vector of RFC 7914', async () => {
    const key = await crypto.deriveScryptKey(
      Buffer.from('password'),
      Buffer.from('NaCl'),
      { N: 1024, r: 8, p: 16 },
    );

    expect(encodeHex(key)).toBe(
      'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162',
    );
  });

  it('matches the unsalted HKDF vector of RFC 5869', () => {
    const key = crypto.deriveHkdfKey(
      Buffer.alloc(22, 0x0b),
      Buffer.alloc(0),
      Buffer.alloc(0),
    );

    expect(encodeHex(key)).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    );
  });

  it('decrypts what it encrypted', () => {
    const ciphertext = Buffer.concat(
      crypto.encryptBytes(KEY, NONCE, Uint8Array.of(1, 2, 3)),
    );

    expect([...crypto.decryptBytes(KEY, NONCE, ciphertext)]).toEqual([1, 2, 3]);
  });

  it.each([3, 16, 40])(
    'returns null for %i unauthenticated bytes',
    byteCount => {
      expect(
        crypto.decryptBytes(KEY, NONCE, new Uint8Array(byteCount)),
      ).toBeNull();
    },
  );

  it('decodes only the bytes of a view', () => {
    expect(crypto.decodeUtf8(Buffer.from('[Café]').subarray(1, -1))).toBe(
      'Café',
    );
  });
});
