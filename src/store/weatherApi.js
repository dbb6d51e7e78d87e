import { loadWeather } from '../weather/loadWeather';
import { readNetworkLog } from '../weather/networkLog';
import { deleteUnusedDays } from '../weather/weatherCache';
import { defineExternalQuery, externalApi } from './externalApi';

const readWeather = async (services, range, { getState }) => {
  const weather = await loadWeather(services, range);
  // The position can have changed while the request was pending.
  deleteUnusedDays(services.keyValueStorage, getState().settings.weatherConfig);
  return weather;
};

const weatherApi = externalApi.injectEndpoints({
  endpoints: builder => ({
    // The samples have their own cache, and an offline result must not be reused.
    getWeather: defineExternalQuery(builder, readWeather, {
      keepUnusedDataFor: 0,
    }),
    getNetworkLog: defineExternalQuery(
      builder,
      async ({ keyValueStorage }) => readNetworkLog(keyValueStorage),
      { keepUnusedDataFor: 0 },
    ),
  }),
});

export const { useGetNetworkLogQuery } = weatherApi;
export const weatherEndpoint = weatherApi.endpoints.getWeather;
