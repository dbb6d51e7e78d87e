/**
 * File operations and scrypt run on native threads, so they can overlap with
 * JavaScript. These functions settle only after all their work has, so that no
 * write or progress report follows the cleanup after a failure.
 */

/** Like Promise.all, but rejects only after every promise has settled. */
export const waitForAll = async promises => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};

/**
 * Calls `writeItem(item, await readItem(item))` for each of `items`, in order. Each
 * write overlaps with the next read.
 */
export const copyWithReadAhead = async (items, readItem, writeItem) => {
  const readItemAt = index =>
    index < items.length ? readItem(items[index]) : null;

  let content = await readItemAt(0);
  for (const [index, item] of items.entries()) {
    [content] = await waitForAll([
      readItemAt(index + 1),
      writeItem(item, content),
    ]);
  }
};

/**
 * Resolves to the result of `produceBlocks(enqueueBlock)`. `enqueueBlock(block)`
 * waits for the previous `writeBlock` and starts the next, without waiting for it.
 */
export const runWithWriteBehind = async (writeBlock, produceBlocks) => {
  let pendingWrite = null;

  const enqueueBlock = async block => {
    await pendingWrite;
    pendingWrite = writeBlock(block);
    // A rejection is not unhandled: the next `await pendingWrite` throws it.
    pendingWrite.catch(() => {});
  };

  try {
    return await produceBlocks(enqueueBlock);
  } finally {
    await pendingWrite;
  }
};
