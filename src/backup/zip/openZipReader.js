/**
 * Reads members through the central directory. fflate can do that only with the
 * entire archive in memory, and its streaming reader ends an uncompressed member
 * at the first bytes that resemble a data descriptor, which a photo can contain.
 */
import { inflateSync } from 'fflate';
import { createDataView, MEBIBYTE } from '../../utils/bytes';
import {
  assertIntact,
  assertIsBackup,
  createDamageError,
} from '../backupAssertions';

// The sizes of zip structures, and the offsets of their fields.
const END_RECORD = {
  size: 22,
  signature: 0x06054b50,
  directorySize: 12,
  directoryPosition: 16,
};
const DIRECTORY_ENTRY = {
  size: 46,
  method: 10,
  crc32: 16,
  storedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerPosition: 42,
};
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };

const STORED_METHOD = 0;
const MAX_READ_SIZE = 64 * MEBIBYTE;

const readUint16 = (bytes, offset) =>
  createDataView(bytes).getUint16(offset, true);
const readUint32 = (bytes, offset) =>
  createDataView(bytes).getUint32(offset, true);

const assertReadSize = byteCount =>
  assertIntact(
    byteCount <= MAX_READ_SIZE,
    `A zip structure must have at most ${MAX_READ_SIZE} bytes, received ${byteCount}`,
  );

const parseDirectory = (crypto, directory) => {
  const members = new Map();
  let entry = directory;
  while (entry.length >= DIRECTORY_ENTRY.size) {
    const nameEnd =
      DIRECTORY_ENTRY.size + readUint16(entry, DIRECTORY_ENTRY.nameLength);
    members.set(
      crypto.decodeUtf8(entry.subarray(DIRECTORY_ENTRY.size, nameEnd)),
      {
        method: readUint16(entry, DIRECTORY_ENTRY.method),
        crc32: createDataView(entry).getInt32(DIRECTORY_ENTRY.crc32, true),
        storedSize: readUint32(entry, DIRECTORY_ENTRY.storedSize),
        originalSize: readUint32(entry, DIRECTORY_ENTRY.originalSize),
        headerPosition: readUint32(entry, DIRECTORY_ENTRY.headerPosition),
      },
    );
    entry = entry.subarray(
      nameEnd +
        readUint16(entry, DIRECTORY_ENTRY.extraLength) +
        readUint16(entry, DIRECTORY_ENTRY.commentLength),
    );
  }
  return members;
};

const inflateMember = (bytes, { originalSize }) => {
  try {
    return inflateSync(bytes, { out: new Uint8Array(originalSize) });
  } catch (error) {
    throw createDamageError(`A member is not valid DEFLATE: ${error.message}`);
  }
};

const readMemberBytes = async (source, member) => {
  assertReadSize(Math.max(member.storedSize, member.originalSize));
  const header = await source.readRange(
    member.headerPosition,
    LOCAL_HEADER.size,
  );
  const headerSize =
    LOCAL_HEADER.size +
    readUint16(header, LOCAL_HEADER.nameLength) +
    readUint16(header, LOCAL_HEADER.extraLength);
  const bytes = await source.readRange(
    member.headerPosition + headerSize,
    member.storedSize,
  );
  return member.method === STORED_METHOD ? bytes : inflateMember(bytes, member);
};

/**
 * @param {ByteSource} source
 * @returns {Promise<ArchiveReader>}
 */
export const openZipReader = async (crypto, source) => {
  const endSize = Math.min(END_RECORD.size, source.byteCount);
  const endRecord = await source.readRange(source.byteCount - endSize, endSize);
  assertIsBackup(
    endSize === END_RECORD.size &&
      readUint32(endRecord, 0) === END_RECORD.signature,
    'The decrypted file is not a zip archive',
  );

  const directorySize = readUint32(endRecord, END_RECORD.directorySize);
  assertReadSize(directorySize);
  const members = parseDirectory(
    crypto,
    await source.readRange(
      readUint32(endRecord, END_RECORD.directoryPosition),
      directorySize,
    ),
  );

  return {
    byteCount: source.byteCount,
    hasMember: name => members.has(name),
    readMember: async name => {
      const member = members.get(name);
      assertIntact(member !== undefined, `The member ${name} is missing`);
      return {
        bytes: await readMemberBytes(source, member),
        crc32: member.crc32,
      };
    },
  };
};
