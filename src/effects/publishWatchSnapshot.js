import { readInstallation } from '../database/installationRepository';
import { readAcknowledgedBatchIds } from '../database/watchAcknowledgements';
import { getWatchSnapshot } from './getWatchSnapshot';

export const publishWatchSnapshot = async (
  { database, keyValueStorage, watchConnection },
  activeState,
) => {
  if (!(await watchConnection.isWatchAppInstalled())) {
    return;
  }

  const { datasetId } = await database.runTransaction(readInstallation);
  const acknowledgedBatchIds = readAcknowledgedBatchIds(keyValueStorage);
  await watchConnection.publishSnapshot(
    getWatchSnapshot(activeState, { datasetId, acknowledgedBatchIds }),
  );
};
