import { createDataView, encodeUtf8, KIBIBYTE } from '../../utils/bytes';

export const PAYLOAD_NONCE_SIZE = 16;
export const CHUNK_SIZE = 64 * KIBIBYTE;
export const TAG_SIZE = 16;

/** Chunks in one file operation. It bounds the work between two `await`s. */
export const CHUNKS_PER_BLOCK = 8;

// A chunk's nonce is an 11-byte big-endian index and a final-chunk flag.
const CHUNK_NONCE = { size: 12, lowIndexOffset: 7, flagOffset: 11 };

export const derivePayloadKey = (crypto, fileKey, payloadNonce) =>
  crypto.deriveHkdfKey(fileKey, payloadNonce, encodeUtf8('payload'));

export const getChunkNonce = (chunkIndex, isFinal) => {
  const nonce = new Uint8Array(CHUNK_NONCE.size);
  createDataView(nonce).setUint32(CHUNK_NONCE.lowIndexOffset, chunkIndex);
  nonce[CHUNK_NONCE.flagOffset] = isFinal ? 1 : 0;
  return nonce;
};
