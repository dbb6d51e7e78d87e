import { readCatalog } from '../database/catalogRepository';
import { findEntry, listOpenEntries } from '../database/entryRepository';
import {
  databaseApi,
  defineDatabaseQuery,
  readEntryRange,
} from './databaseApi';

// After the clock moves back, an open timer can start after `date`.
const readToday = async (context, date) => ({
  ...(await readEntryRange(context, { fromDate: date, toDate: date })),
  openEntries: await listOpenEntries(context.transaction),
});

const readEntryDetail = async ({ transaction }, entryId) => ({
  catalog: await readCatalog(transaction),
  entry: await findEntry(transaction, entryId),
});

export const entryApi = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getToday: defineDatabaseQuery(builder, readToday),
    getEntryDetail: defineDatabaseQuery(builder, readEntryDetail),
  }),
});

export const { useGetEntryDetailQuery, useGetTodayQuery } = entryApi;
