import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getQueryResult } from './getQueryResult';

const EXTERNAL_TAG = 'External';

/**
 * Defines an endpoint that calls the async `readData(services, argument, api)`,
 * and again on foreground and after a permission request.
 */
export const defineExternalQuery = (builder, readData, options) =>
  builder.query({
    providesTags: [EXTERNAL_TAG],
    queryFn: (argument, api) =>
      getQueryResult(readData(api.extra, argument, api)),
    ...options,
  });

/**
 * Separate from databaseApi, because invalidation waits for an API's pending
 * requests: a slow weather request would delay every new entry.
 */
export const externalApi = createApi({
  reducerPath: 'externalApi',
  baseQuery: fakeBaseQuery(),
  tagTypes: [EXTERNAL_TAG],
  invalidationBehavior: 'immediately',
  endpoints: builder => ({
    getPermissionStatus: defineExternalQuery(builder, (services, serviceName) =>
      services[serviceName].getPermissionStatus(),
    ),
  }),
});

export const { useGetPermissionStatusQuery } = externalApi;

export const invalidateExternalQueries = () =>
  externalApi.util.invalidateTags([EXTERNAL_TAG]);
