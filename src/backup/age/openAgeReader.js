import { range } from 'd3-array';
import { concatBytes } from '../../utils/bytes';
import { assertIntact } from '../backupAssertions';
import { createByteSource } from '../byteSource';
import { MAX_HEADER_SIZE, parseHeader, unwrapFileKey } from './ageHeader';
import {
  CHUNK_SIZE,
  CHUNKS_PER_BLOCK,
  derivePayloadKey,
  getChunkNonce,
  PAYLOAD_NONCE_SIZE,
  TAG_SIZE,
} from './agePayload';

const ENCRYPTED_CHUNK_SIZE = CHUNK_SIZE + TAG_SIZE;
const BLOCK_SIZE = CHUNKS_PER_BLOCK * CHUNK_SIZE;
const ENCRYPTED_BLOCK_SIZE = CHUNKS_PER_BLOCK * ENCRYPTED_CHUNK_SIZE;

export const readAgeHeader = async (crypto, source) =>
  parseHeader(
    crypto,
    await source.readRange(0, Math.min(source.byteCount, MAX_HEADER_SIZE)),
  );

/**
 * Resolves to the plaintext of the age file `source`. Each chunk is authenticated
 * when it is read, and reading the last byte proves that none is missing.
 *
 * @returns {Promise<ByteSource>}
 */
export const openAgeReader = async (crypto, source, passphrase) => {
  const header = await readAgeHeader(crypto, source);
  const payloadKey = derivePayloadKey(
    crypto,
    await unwrapFileKey(crypto, header, passphrase),
    await source.readRange(header.byteCount, PAYLOAD_NONCE_SIZE),
  );
  const payloadPosition = header.byteCount + PAYLOAD_NONCE_SIZE;
  const payloadSize = source.byteCount - payloadPosition;
  const chunkCount = Math.ceil(payloadSize / ENCRYPTED_CHUNK_SIZE);
  const finalChunkSize = payloadSize - (chunkCount - 1) * ENCRYPTED_CHUNK_SIZE;
  assertIntact(
    chunkCount > 0 && finalChunkSize > TAG_SIZE,
    'The final chunk is missing or empty',
  );

  const decryptBlock = async blockIndex => {
    const position = payloadPosition + blockIndex * ENCRYPTED_BLOCK_SIZE;
    const block = await source.readRange(
      position,
      Math.min(ENCRYPTED_BLOCK_SIZE, source.byteCount - position),
    );
    const chunks = range(0, block.length, ENCRYPTED_CHUNK_SIZE).map(
      (offset, indexInBlock) => {
        const chunkIndex = blockIndex * CHUNKS_PER_BLOCK + indexInBlock;
        const chunk = crypto.decryptBytes(
          payloadKey,
          getChunkNonce(chunkIndex, chunkIndex === chunkCount - 1),
          block.subarray(offset, offset + ENCRYPTED_CHUNK_SIZE),
        );
        assertIntact(
          chunk !== null,
          `Chunk ${chunkIndex} fails authentication`,
        );
        return chunk;
      },
    );
    return concatBytes(chunks);
  };

  let cachedBlock = { index: -1, bytes: null };

  const readPart = async (position, maxByteCount) => {
    const index = Math.floor(position / BLOCK_SIZE);
    if (index !== cachedBlock.index) {
      cachedBlock = { index, bytes: await decryptBlock(index) };
    }
    const offset = position % BLOCK_SIZE;
    return cachedBlock.bytes.subarray(offset, offset + maxByteCount);
  };

  return createByteSource(payloadSize - chunkCount * TAG_SIZE, readPart);
};
