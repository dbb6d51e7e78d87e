import { updateDatasetId } from '../../src/database/installationRepository';
import { sliceByDay } from '../../src/domain/daySlices';
import { getTotalMs } from '../../src/domain/dayTotals';
import { MINUTE_MS } from '../../src/domain/durations';
import { getWatchRecord } from '../../src/domain/watchMessages';
import { BASIC_CATALOG, buildEntry, TODAY } from './builders';
import { createTestContext } from './createTestContext';

const DATASET_ID = 'dataset-1';

/** Takes the properties of `buildEntry`, and gives the same default id. */
export const buildWatchRecord = properties =>
  getWatchRecord(buildEntry({ deviceId: 'watch', ...properties }));

export const buildWatchMessage = (records, properties) =>
  JSON.stringify({
    version: 1,
    batchId: 'batch-1',
    datasetId: DATASET_ID,
    records,
    ...properties,
  });

/** A test context with BASIC_CATALOG and the dataset of `buildWatchMessage`. */
export const createWatchTestContext = async ({ records, ...options } = {}) => {
  const testContext = await createTestContext({
    ...options,
    records: { ...BASIC_CATALOG, ...records },
  });
  await testContext.runCommand(({ transaction }) =>
    updateDatasetId(transaction, DATASET_ID),
  );

  const { clock, watchConnection } = testContext.services;
  const receiveMessages = (...messages) =>
    testContext.runStep(() => watchConnection.state.receiveMessages(messages));

  const readLoggedMinutes = async () => {
    const [{ slices }] = sliceByDay({
      clock,
      records: await testContext.listEntries(),
      dates: [TODAY],
      now: clock.getCurrentTime(),
    });
    return getTotalMs(slices) / MINUTE_MS;
  };

  return {
    ...testContext,
    connectionState: watchConnection.state,
    receiveMessages,
    receiveRecords: (...batchRecords) =>
      receiveMessages(buildWatchMessage(batchRecords)),
    readLoggedMinutes,
  };
};
