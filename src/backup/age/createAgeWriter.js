import { concatBytes } from '../../utils/bytes';
import { createHeader } from './ageHeader';
import {
  CHUNK_SIZE,
  CHUNKS_PER_BLOCK,
  derivePayloadKey,
  getChunkNonce,
  PAYLOAD_NONCE_SIZE,
} from './agePayload';

const FILE_KEY_SIZE = 16;

/**
 * Encrypts a stream, and passes the age file in blocks to the async `writeBlock`.
 * Await each `writeBytes`, then `finishStream`.
 */
export const createAgeWriter = async (crypto, passphrase, writeBlock) => {
  const fileKey = crypto.randomBytes(FILE_KEY_SIZE);
  const payloadNonce = crypto.randomBytes(PAYLOAD_NONCE_SIZE);
  const payloadKey = derivePayloadKey(crypto, fileKey, payloadNonce);
  await writeBlock(
    concatBytes([
      await createHeader(crypto, fileKey, passphrase),
      payloadNonce,
    ]),
  );

  const chunk = new Uint8Array(CHUNK_SIZE);
  const encryptedChunks = [];
  let chunkLength = 0;
  let chunkIndex = 0;

  const encryptChunk = async ({ isFinal }) => {
    encryptedChunks.push(
      crypto.encryptBytes(
        payloadKey,
        getChunkNonce(chunkIndex, isFinal),
        chunk.subarray(0, chunkLength),
      ),
    );
    chunkIndex += 1;
    chunkLength = 0;
    if (isFinal || encryptedChunks.length === CHUNKS_PER_BLOCK) {
      await writeBlock(concatBytes(encryptedChunks.splice(0)));
    }
  };

  const writeBytes = async bytes => {
    let offset = 0;
    while (offset < bytes.length) {
      // A full chunk waits for more input, because it can be the final one.
      if (chunkLength === CHUNK_SIZE) {
        await encryptChunk({ isFinal: false });
      }
      const part = bytes.subarray(offset, offset + CHUNK_SIZE - chunkLength);
      chunk.set(part, chunkLength);
      chunkLength += part.length;
      offset += part.length;
    }
  };

  return { writeBytes, finishStream: () => encryptChunk({ isFinal: true }) };
};
