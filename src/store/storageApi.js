import { readStorageSummary } from '../database/readStorageSummary';
import { databaseApi, defineDatabaseQuery } from './databaseApi';

export const { useGetStorageSummaryQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getStorageSummary: defineDatabaseQuery(builder, ({ transaction }) =>
      readStorageSummary(transaction),
    ),
  }),
});
