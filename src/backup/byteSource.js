import { concatBytes } from '../utils/bytes';
import { assertIntact } from './backupAssertions';

/**
 * @typedef {object} ByteSource Random access to bytes that need not fit in memory.
 * @property {number} byteCount
 * @property {(position: number, byteCount: number) => Promise<Uint8Array>} readRange
 *   Resolves to the entire range, or rejects.
 */

/**
 * The async `readPart(position, maxByteCount)` can return fewer bytes.
 *
 * @returns {ByteSource}
 */
export const createByteSource = (totalByteCount, readPart) => ({
  byteCount: totalByteCount,
  readRange: async (startPosition, byteCount) => {
    const endPosition = startPosition + byteCount;
    assertIntact(
      endPosition <= totalByteCount,
      `A range ends at byte ${endPosition} of ${totalByteCount}`,
    );

    const parts = [];
    let position = startPosition;
    while (position < endPosition) {
      const part = await readPart(position, endPosition - position);
      assertIntact(part.length > 0, `The data ends early, at byte ${position}`);
      parts.push(part);
      position += part.length;
    }
    return parts.length === 1 ? parts[0] : concatBytes(parts);
  },
});

export const openFileSource = async (fileSystem, path) =>
  createByteSource(await fileSystem.getFileSize(path), (position, byteCount) =>
    fileSystem.readFileRange(path, position, byteCount),
  );
