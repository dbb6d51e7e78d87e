/**
 * Hermes has no native CRC-32, and the libraries take one table lookup for each
 * byte. Two lookups for each 32-bit word are several times faster on an interpreter.
 */

/* eslint-disable no-bitwise */
const POLYNOMIAL = 0xedb88320;
const BYTE_BIT_COUNT = 8;
const HALF_WORD_BIT_COUNT = 16;
const HALF_WORD_MASK = 0xffff;
const WORD_BIT_COUNT = 32;
const WORD_SIZE = 4;

const advanceCrc = (initialCrc, bitCount) => {
  let crc = initialCrc;
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
    crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
  }
  return crc;
};

/** Returns `advanceCrc(value, bitCount)` for each 16-bit `value`. */
const createTable = bitCount => {
  const table = new Int32Array(HALF_WORD_MASK + 1);
  // advanceCrc is linear, so table[bit + lowerBits] is table[bit] ^ table[lowerBits].
  for (let bit = 1; bit < table.length; bit *= 2) {
    const bitCrc = advanceCrc(bit, bitCount);
    for (let lowerBits = 0; lowerBits < bit; lowerBits += 1) {
      table[bit + lowerBits] = bitCrc ^ table[lowerBits];
    }
  }
  return table;
};

let tables = null;

const addWords = (initialCrc, words) => {
  tables ??= {
    lowTable: createTable(WORD_BIT_COUNT),
    highTable: createTable(HALF_WORD_BIT_COUNT),
  };
  const { lowTable, highTable } = tables;
  const wordCount = words.length;

  let crc = initialCrc;
  for (let index = 0; index < wordCount; index += 1) {
    crc ^= words[index];
    crc =
      lowTable[crc & HALF_WORD_MASK] ^ highTable[crc >>> HALF_WORD_BIT_COUNT];
  }
  return crc;
};

const addByte = (crc, byte) => advanceCrc(crc ^ byte, BYTE_BIT_COUNT);

/** Returns the zip checksum of `bytes`, as a signed 32-bit integer. */
export const computeCrc32 = bytes => {
  // The copy aligns the words. Every supported CPU is little-endian.
  const { buffer } = new Uint8Array(bytes);
  const words = new Int32Array(buffer, 0, Math.floor(bytes.length / WORD_SIZE));
  const remainingBytes = bytes.subarray(words.byteLength);
  return ~remainingBytes.reduce(addByte, addWords(~0, words));
};
