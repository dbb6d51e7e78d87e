import { readStorageSummary } from '../database/readStorageSummary';
import { databaseApi, defineDatabaseQuery } from './databaseApi';

const storageApi = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getStorageSummary: defineDatabaseQuery(builder, ({ transaction }) =>
      readStorageSummary(transaction),
    ),
  }),
});

export const { useGetStorageSummaryQuery } = storageApi;
