import { listCalendarDaysInRange } from '../database/calendarDayRepository';
import { readCatalog } from '../database/catalogRepository';
import { listEntriesInRange } from '../database/entryRepository';
import { listFocusSessionsInRange } from '../database/focusSessionRepository';
import { listReflectionsInRange } from '../database/reflectionRepository';
import { getCalendarSeries } from '../domain/metrics/calendarSeries';
import { listBuckets } from '../domain/metrics/chartRanges';
import { getRecordSeries } from '../domain/metrics/recordSeries';
import { getSleepSeries } from '../domain/metrics/sleepSeries';
import { databaseApi, defineDatabaseQuery } from './databaseApi';
import { defineExternalQuery, externalApi } from './externalApi';

export const readChartRecords = async ({ transaction, clock }, dates) => {
  const range = { ...dates, clock };
  return {
    catalog: await readCatalog(transaction),
    entries: await listEntriesInRange(transaction, range),
    focusSessions: await listFocusSessionsInRange(transaction, range),
    reflections: await listReflectionsInRange(transaction, range),
    calendarDays: await listCalendarDaysInRange(transaction, range),
  };
};

/** Only the series are cached, because three months can have thousands of rows. */
export const readDatabaseSeries = async (context, range) => {
  const { clock, now } = context;
  const records = await readChartRecords(context, range);
  const input = {
    ...records,
    clock,
    now,
    range,
    buckets: listBuckets(clock, range, now),
  };

  return {
    range,
    catalog: records.catalog,
    seriesById: { ...getRecordSeries(input), ...getCalendarSeries(input) },
  };
};

/**
 * `dataType` is a HealthQuantity or 'sleep'.
 *
 * @returns {Promise<Record<string, Series> | 'denied'>} By metric id.
 */
const readHealthSeries = async (
  { clock, healthSource },
  { dataType, ...range },
) => {
  const buckets = listBuckets(clock, range, clock.getCurrentTime());
  const boundaries = [
    ...buckets.map(bucket => bucket.startAt),
    buckets.at(-1).endAt,
  ];

  if (dataType === 'sleep') {
    const samples = await healthSource.readSleepSamples(
      boundaries[0],
      boundaries.at(-1),
    );
    return samples === 'denied' ? samples : getSleepSeries(samples, buckets);
  }
  const series = await healthSource.readBuckets(dataType, boundaries);
  return series === 'denied' ? series : { [dataType]: series };
};

export const { useGetDatabaseSeriesQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getDatabaseSeries: defineDatabaseQuery(builder, readDatabaseSeries),
  }),
});

const healthApi = externalApi.injectEndpoints({
  endpoints: builder => ({
    getHealthSeries: defineExternalQuery(builder, readHealthSeries),
  }),
});

export const healthSeriesEndpoint = healthApi.endpoints.getHealthSeries;
