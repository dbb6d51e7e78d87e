import { AppError } from '../domain/AppError';

// On Android, the position of a file read is a signed 32-bit integer.
const MAX_BACKUP_SIZE = 2 ** 31 - 1;

export const createDamageError = message =>
  new AppError('BACKUP_DAMAGED', message);

export const assertIntact = (isIntact, message) => {
  if (!isIntact) {
    throw createDamageError(message);
  }
};

export const assertIsBackup = (isBackup, message) => {
  if (!isBackup) {
    throw new AppError('NOT_A_BACKUP', message);
  }
};

/** `errorCode` selects the user's text, which differs for export and import. */
export const assertBackupSize = (byteCount, errorCode) => {
  if (byteCount > MAX_BACKUP_SIZE) {
    throw new AppError(
      errorCode,
      `A backup must have at most ${MAX_BACKUP_SIZE} bytes, received ${byteCount}`,
    );
  }
};

export const assertFreeSpace = async (fileSystem, byteCount) => {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (byteCount > freeByteCount) {
    throw new AppError(
      'NOT_ENOUGH_SPACE',
      `${byteCount} bytes are required, but ${freeByteCount} are free`,
    );
  }
};
