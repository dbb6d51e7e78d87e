const STORAGE_KEY = 'acknowledgedWatchBatchIds';

// The watch waits for one batch at a time, but older ones can arrive after it.
// If they displace its id, the watch sends that batch again.
const MAX_BATCH_ID_COUNT = 20;

export const readAcknowledgedBatchIds = keyValueStorage =>
  keyValueStorage.getItem(STORAGE_KEY) ?? [];

/** `batchIds` is in order of arrival. The stored list is newest first. */
export const saveAcknowledgedBatchIds = (keyValueStorage, batchIds) => {
  const uniqueIds = new Set([
    ...[...batchIds].reverse(),
    ...readAcknowledgedBatchIds(keyValueStorage),
  ]);
  keyValueStorage.setItem(
    STORAGE_KEY,
    [...uniqueIds].slice(0, MAX_BATCH_ID_COUNT),
  );
};
