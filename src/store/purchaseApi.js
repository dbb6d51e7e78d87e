import { defineExternalQuery, externalApi } from './externalApi';

export const { useGetProductQuery } = externalApi.injectEndpoints({
  endpoints: builder => ({
    getProduct: defineExternalQuery(builder, ({ purchaseStore }) =>
      purchaseStore.getProduct(),
    ),
  }),
});
