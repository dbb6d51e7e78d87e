import { loadWeather } from '../weather/loadWeather';
import { readNetworkLog } from '../weather/networkLog';
import { defineExternalQuery, externalApi } from './externalApi';

const weatherApi = externalApi.injectEndpoints({
  endpoints: builder => ({
    // The samples have their own cache, and an offline result must not be reused.
    getWeather: defineExternalQuery(builder, loadWeather, {
      keepUnusedDataFor: 0,
    }),
    getNetworkLog: defineExternalQuery(
      builder,
      async ({ keyValueStorage }) => readNetworkLog(keyValueStorage),
      { keepUnusedDataFor: 0 },
    ),
  }),
});

export const { useGetNetworkLogQuery, useGetWeatherQuery } = weatherApi;
