import { concatBytes } from '../../utils/bytes';
import { CHUNK_SIZE, CHUNKS_PER_BLOCK, getChunkNonce } from './agePayload';

/**
 * Encrypts a stream, and passes its chunks in blocks to the async `writeBlock`.
 * Await each `writeBytes`, then `finishStream`.
 */
export const createPayloadWriter = (crypto, payloadKey, writeBlock) => {
  const chunk = new Uint8Array(CHUNK_SIZE);
  const blockParts = [];
  let chunkLength = 0;
  let chunkIndex = 0;

  const encryptChunk = async ({ isFinal }) => {
    blockParts.push(
      ...crypto.encryptBytes(
        payloadKey,
        getChunkNonce(chunkIndex, isFinal),
        chunk.subarray(0, chunkLength),
      ),
    );
    chunkIndex += 1;
    chunkLength = 0;
    if (isFinal || chunkIndex % CHUNKS_PER_BLOCK === 0) {
      await writeBlock(concatBytes(blockParts.splice(0)));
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
