import { getChartRange } from '../../src/domain/metrics/chartRanges';
import { readDatabaseSeries } from '../../src/store/insightsApi';
import { BASIC_CATALOG, TODAY } from './builders';
import { createTestContext } from './createTestContext';

/** Stores `records` with BASIC_CATALOG, and resolves to each Series by metric id. */
export const readChartSeries = async (
  records,
  { rangeName = 'week', toDate = TODAY, ...options } = {},
) => {
  const { readDatabase } = await createTestContext({
    records: { ...BASIC_CATALOG, ...records },
    ...options,
  });
  const { seriesById } = await readDatabase(context =>
    readDatabaseSeries(context, getChartRange(rangeName, toDate)),
  );
  return seriesById;
};
