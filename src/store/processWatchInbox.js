import { mergeWatchBatches } from '../commands/mergeWatchBatches';
import { saveAcknowledgedBatchIds } from '../database/watchAcknowledgements';
import { parseChangeBatch } from '../domain/watchMessages';
import { executeCommand } from './executeCommand';

const parseValidBatches = (messages, clock) =>
  messages.flatMap(message => {
    try {
      return [parseChangeBatch(message, clock)];
    } catch (error) {
      // It is not acknowledged, so the watch keeps its records and sends them
      // again, which succeeds once the phone app understands them.
      console.warn(`Rejected a watch message: ${error.message}`);
      return [];
    }
  });

const mergeMessages = async (
  dispatch,
  { clock, keyValueStorage, watchConnection },
) => {
  const messages = await watchConnection.listMessages();
  if (messages.length === 0) {
    return;
  }

  const batches = parseValidBatches(messages, clock);
  if (batches.length > 0) {
    await dispatch(executeCommand(mergeWatchBatches, { batches }));
    saveAcknowledgedBatchIds(
      keyValueStorage,
      batches.map(batch => batch.batchId),
    );
  }
  await watchConnection.deleteMessages(messages);
};

/**
 * Commits, acknowledges and deletes the stored messages, in that order, so that
 * an interruption at any point only repeats the merge.
 *
 * It runs in the queue of side effects. No snapshot is then built between the
 * commit and the acknowledgement, and the next one carries both.
 */
export const processWatchInbox = () => (dispatch, _getState, services) =>
  services.enqueueEffects(() => mergeMessages(dispatch, services));
