import { listFocusPhasesOnDate } from '../database/focusSessionRepository';
import {
  INITIAL_SEARCH_CURSOR,
  readSearchPage,
} from '../database/readSearchPage';
import {
  findReflection,
  listReflectionsInRange,
} from '../database/reflectionRepository';
import {
  createDatabaseEndpoint,
  databaseApi,
  defineDatabaseQuery,
  readEntryRange,
} from './databaseApi';

const readDayRecords = async (context, date) => {
  const { transaction, clock } = context;
  const range = { clock, fromDate: date, toDate: date };

  return {
    ...(await readEntryRange(context, range)),
    focusSessions: await listFocusPhasesOnDate(transaction, { clock, date }),
    reflections: await listReflectionsInRange(transaction, range),
  };
};

export const {
  useGetDayRecordsQuery,
  useGetReflectionQuery,
  useSearchRecordsInfiniteQuery,
} = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getDayRecords: defineDatabaseQuery(builder, readDayRecords),
    getReflection: defineDatabaseQuery(
      builder,
      ({ transaction }, reflectionId) =>
        findReflection(transaction, reflectionId),
    ),
    searchRecords: builder.infiniteQuery({
      ...createDatabaseEndpoint((context, { queryArg, pageParam }) =>
        readSearchPage(context, { term: queryArg, cursor: pageParam }),
      ),
      keepUnusedDataFor: 0,
      infiniteQueryOptions: {
        initialPageParam: INITIAL_SEARCH_CURSOR,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
    }),
  }),
});
