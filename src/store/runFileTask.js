import { AppError } from '../domain/AppError';
import { MEBIBYTE } from '../utils/bytes';
import { createSerialQueue } from '../utils/createSerialQueue';
import { runInBackground } from './runInBackground';

const DISK_FULL_MESSAGE = /ENOSPC|no space left|disk (is )?full/i;
const MIN_FREE_BYTE_COUNT = 4 * MEBIBYTE;

// Keyed by file system, so that a task also excludes those of a reopened store.
const queuesByFileSystem = new WeakMap();

/** Resolves to NOT_ENOUGH_SPACE if a full disk caused `error`, else to `error`. */
const classifyFileError = async (fileSystem, error) => {
  if (error instanceof AppError) {
    return error;
  }
  // iOS reports some failed writes without their cause.
  const isDiskFull =
    DISK_FULL_MESSAGE.test(error.message) ||
    (await fileSystem.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
  return isDiskFull ? new AppError('NOT_ENOUGH_SPACE', error.message) : error;
};

/**
 * Calls the async `runTask(services)`. Tasks are serial, so that the deletion of
 * unused files never sees a half-finished pick, export or import.
 */
export const runFileTask = (services, runTask) => {
  const { fileSystem } = services;
  if (!queuesByFileSystem.has(fileSystem)) {
    queuesByFileSystem.set(fileSystem, createSerialQueue());
  }
  const enqueueTask = queuesByFileSystem.get(fileSystem);

  return enqueueTask(async () => {
    try {
      return await runTask(services);
    } catch (error) {
      throw await classifyFileError(fileSystem, error);
    }
  });
};

/** Runs a task that deletes files. It never rejects: the next launch retries. */
export const runCleanupTask = (services, deleteFiles) =>
  runInBackground(deleteFiles.name, runFileTask(services, deleteFiles));
