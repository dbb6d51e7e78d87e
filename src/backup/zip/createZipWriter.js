import { Zip } from 'fflate';
import { computeCrc32 } from '../../utils/computeCrc32';

/** Streams an uncompressed zip archive to the async `writeBytes`. */
export const createZipWriter = writeBytes => {
  const pendingParts = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    pendingParts.push(bytes);
  });

  const flushParts = async () => {
    for (const bytes of pendingParts.splice(0)) {
      await writeBytes(bytes);
    }
  };

  return {
    /** Passing a known `crc32` saves an interpreted pass over `bytes`. */
    addMember: (name, bytes, crc32 = computeCrc32(bytes)) => {
      const member = {
        filename: name,
        size: bytes.length,
        crc: crc32,
        compression: 0,
      };
      zip.add(member);
      member.ondata(null, bytes, true);
      return flushParts();
    },
    finishArchive: () => {
      zip.end();
      return flushParts();
    },
  };
};
