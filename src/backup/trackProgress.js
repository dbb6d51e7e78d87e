/**
 * Receives the current stage and its completed fraction. It cancels the operation
 * by throwing.
 *
 * @typedef {(stage: string, fraction: number) => void} ReportProgress
 */

const createByteCounter = ({ reportProgress, stage, totalByteCount }) => {
  let byteCount = 0;
  reportProgress(stage, 0);

  return bytes => {
    byteCount += bytes.length;
    reportProgress(stage, Math.min(byteCount / totalByteCount, 1));
  };
};

/** Returns an ArchiveWriter that reports progress after each member. */
export const trackWrites = (archive, progressOptions) => {
  const countBytes = createByteCounter(progressOptions);

  return {
    addMember: async (name, bytes, crc32) => {
      await archive.addMember(name, bytes, crc32);
      countBytes(bytes);
    },
  };
};

/** Returns an ArchiveReader that reports progress after each member. */
export const trackReads = (archive, { reportProgress, stage }) => {
  const countBytes = createByteCounter({
    reportProgress,
    stage,
    totalByteCount: archive.byteCount,
  });

  return {
    ...archive,
    readMember: async name => {
      const member = await archive.readMember(name);
      countBytes(member.bytes);
      return member;
    },
  };
};
