import { countGroupRecords } from '../database/catalogRepository';
import { databaseApi, defineDatabaseQuery } from './databaseApi';

export const { useGetGroupRecordCountsQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getGroupRecordCounts: defineDatabaseQuery(
      builder,
      ({ transaction }, groupId) => countGroupRecords(transaction, groupId),
    ),
  }),
});
