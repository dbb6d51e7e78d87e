import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { readCatalog } from '../database/catalogRepository';
import { listEntriesInRange } from '../database/entryRepository';
import { getQueryResult } from './getQueryResult';
import { runInTransaction } from './runInTransaction';

const DATABASE_TAG = 'Database';

/**
 * Defines an endpoint that calls `readData(context, argument)` in a transaction,
 * and again after every write. Records that must agree with each other, such as
 * entries and their catalog, are read by one endpoint.
 */
export const createDatabaseEndpoint = readData => ({
  providesTags: [DATABASE_TAG],
  queryFn: (argument, { dispatch }) =>
    getQueryResult(
      dispatch(runInTransaction(context => readData(context, argument))),
    ),
});

export const defineDatabaseQuery = (builder, readData, options) =>
  builder.query({ ...createDatabaseEndpoint(readData), ...options });

export const readEntryRange = async (
  { transaction, clock, now },
  { fromDate, toDate },
) => ({
  fromDate,
  toDate,
  readAt: now,
  catalog: await readCatalog(transaction),
  entries: await listEntriesInRange(transaction, { clock, fromDate, toDate }),
});

export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: fakeBaseQuery(),
  tagTypes: [DATABASE_TAG],
  endpoints: builder => ({
    getCatalog: defineDatabaseQuery(builder, ({ transaction }) =>
      readCatalog(transaction),
    ),
    getEntryRange: defineDatabaseQuery(builder, readEntryRange),
  }),
});

export const { useGetCatalogQuery, useGetEntryRangeQuery } = databaseApi;

export const invalidateDatabaseQueries = () =>
  databaseApi.util.invalidateTags([DATABASE_TAG]);
