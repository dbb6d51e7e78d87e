import {
  databaseApi,
  defineDatabaseQuery,
  readEntryRange,
} from './databaseApi';

const readDayRanges = async (context, [dateA, dateB]) => [
  await readEntryRange(context, { fromDate: dateA, toDate: dateA }),
  await readEntryRange(context, { fromDate: dateB, toDate: dateB }),
];

export const { useGetDayRangesQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getDayRanges: defineDatabaseQuery(builder, readDayRanges),
  }),
});
