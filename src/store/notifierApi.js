import { defineExternalQuery, externalApi } from './externalApi';

export const { useCanScheduleExactAlarmsQuery } = externalApi.injectEndpoints({
  endpoints: builder => ({
    canScheduleExactAlarms: defineExternalQuery(builder, ({ notifier }) =>
      notifier.canScheduleExactAlarms(),
    ),
  }),
});
