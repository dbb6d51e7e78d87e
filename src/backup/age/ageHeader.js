/** The header of an age v1 file with one scrypt stanza: https://c2sp.org/age */
import { AppError } from '../../domain/AppError';
import { concatBytes, encodeUtf8 } from '../../utils/bytes';
import { assertIntact, assertIsBackup } from '../backupAssertions';

const HEADER_PREFIX = 'age-encryption.org/v1\n-> scrypt ';
// Base64 is unpadded and canonical, which restricts each last character.
const BASE64_OF_16_BYTES = '[A-Za-z0-9+/]{21}[AQgw]';
const BASE64_OF_32_BYTES = '[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]';
const HEADER_PATTERN = new RegExp(
  `^(${HEADER_PREFIX}(${BASE64_OF_16_BYTES}) ([1-9]\\d?)\n(${BASE64_OF_32_BYTES})\n---) (${BASE64_OF_32_BYTES})\n`,
);
/** The size with a two-digit work factor, which is what `createHeader` returns. */
export const MAX_HEADER_SIZE = 150;

const SALT_SIZE = 16;
const SALT_LABEL = 'age-encryption.org/v1/scrypt';
const ZERO_NONCE = new Uint8Array(12);
const BASE64_GROUP_LENGTH = 4;

// scrypt needs 2^workFactor KiB. The age command writes 18.
const WORK_FACTOR = 17;
const MAX_WORK_FACTOR = 18;

const encodeUnpadded = (crypto, bytes) =>
  crypto.encodeBase64(bytes).replaceAll('=', '');

const decodeUnpadded = (crypto, text) => {
  const groupCount = Math.ceil(text.length / BASE64_GROUP_LENGTH);
  return crypto.decodeBase64(
    text.padEnd(groupCount * BASE64_GROUP_LENGTH, '='),
  );
};

// Keyboards differ in how they compose accents, so the passphrase is normalised.
const deriveWrapKey = (crypto, { passphrase, salt, workFactor }) =>
  crypto.deriveScryptKey(
    encodeUtf8(passphrase.normalize('NFC')),
    concatBytes([encodeUtf8(SALT_LABEL), salt]),
    { N: 2 ** workFactor, r: 8, p: 1 },
  );

const computeHeaderMac = (crypto, fileKey, authenticatedText) => {
  const key = crypto.deriveHkdfKey(
    fileKey,
    new Uint8Array(0),
    encodeUtf8('header'),
  );
  return encodeUnpadded(
    crypto,
    crypto.computeHmac(key, encodeUtf8(authenticatedText)),
  );
};

export const createHeader = async (crypto, fileKey, passphrase) => {
  const salt = crypto.randomBytes(SALT_SIZE);
  const wrapKey = await deriveWrapKey(crypto, {
    passphrase,
    salt,
    workFactor: WORK_FACTOR,
  });
  const wrappedKey = concatBytes(
    crypto.encryptBytes(wrapKey, ZERO_NONCE, fileKey),
  );
  const text = [
    `${HEADER_PREFIX}${encodeUnpadded(crypto, salt)} ${WORK_FACTOR}`,
    encodeUnpadded(crypto, wrappedKey),
    '---',
  ].join('\n');
  return encodeUtf8(`${text} ${computeHeaderMac(crypto, fileKey, text)}\n`);
};

/** Parses the first bytes of a file. It needs no passphrase. */
export const parseHeader = (crypto, bytes) => {
  const text = String.fromCharCode(...bytes);
  assertIsBackup(
    text.startsWith(HEADER_PREFIX),
    'The file is not a passphrase-encrypted age v1 file',
  );
  const match = HEADER_PATTERN.exec(text);
  assertIntact(match !== null, 'The age header is malformed');

  const [header, authenticatedText, salt, workFactor, wrappedKey, mac] = match;
  assertIsBackup(
    Number(workFactor) <= MAX_WORK_FACTOR,
    `The work factor must be at most ${MAX_WORK_FACTOR}, received ${workFactor}`,
  );
  return {
    byteCount: header.length,
    authenticatedText,
    salt: decodeUnpadded(crypto, salt),
    workFactor: Number(workFactor),
    wrappedKey: decodeUnpadded(crypto, wrappedKey),
    mac,
  };
};

export const unwrapFileKey = async (crypto, header, passphrase) => {
  const wrapKey = await deriveWrapKey(crypto, { ...header, passphrase });
  const fileKey = crypto.decryptBytes(wrapKey, ZERO_NONCE, header.wrappedKey);
  if (fileKey === null) {
    throw new AppError('BAD_PASSPHRASE', 'The file key fails authentication');
  }
  assertIntact(
    computeHeaderMac(crypto, fileKey, header.authenticatedText) === header.mac,
    'The age header fails authentication',
  );
  return fileKey;
};
