import {
  findCalendarDay,
  upsertCalendarDays,
} from '../database/calendarDayRepository';
import { listTrackedOccurrences } from '../database/listTrackedOccurrences';
import { sortEvents, summarizeEvents } from '../domain/calendarEvents';
import { getLocalDate, getLocalDay } from '../domain/localTime';
import {
  databaseApi,
  defineDatabaseQuery,
  invalidateDatabaseQueries,
} from './databaseApi';
import { defineExternalQuery, externalApi } from './externalApi';
import { runInBackground } from './runInBackground';

/** Resolves to whether it wrote. Most foreground events find the same counts. */
const upsertIfChanged = async (transaction, calendarDay) => {
  const storedDay = await findCalendarDay(transaction, calendarDay.date);
  const hasChanged = JSON.stringify(storedDay) !== JSON.stringify(calendarDay);
  if (hasChanged) {
    await upsertCalendarDays(transaction, [calendarDay]);
  }
  return hasChanged;
};

// Not a command, because a command counts as a change for the backup reminder.
const saveCalendarDay =
  calendarDay =>
  async (dispatch, _getState, { database }) => {
    const hasChanged = await database.runTransaction(transaction =>
      upsertIfChanged(transaction, calendarDay),
    );
    if (hasChanged) {
      dispatch(invalidateDatabaseQueries());
    }
  };

// The argument's todayDate and timeZone are only a cache key. A refetch on
// foreground can still carry yesterday's date, so the day comes from the clock.
const readTodayEvents = async (
  { calendarSource, clock },
  { calendarIds },
  { dispatch },
) => {
  const timeZone = clock.getTimeZone();
  const date = getLocalDate(clock, timeZone, clock.getCurrentTime());
  const day = getLocalDay(clock, timeZone, date);
  const events = await calendarSource.listEvents(
    calendarIds,
    day.startAt,
    day.endAt,
  );

  runInBackground(
    'saveCalendarDay',
    dispatch(saveCalendarDay(summarizeEvents(day, events))),
  );
  return sortEvents(events);
};

export const { useGetCalendarsQuery, useGetTodayEventsQuery } =
  externalApi.injectEndpoints({
    endpoints: builder => ({
      getCalendars: defineExternalQuery(builder, ({ calendarSource }) =>
        calendarSource.listCalendars(),
      ),
      getTodayEvents: defineExternalQuery(builder, readTodayEvents, {
        // Returning to an earlier selection must store its counts again.
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const { useGetTrackedOccurrencesQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getTrackedOccurrences: defineDatabaseQuery(
      builder,
      ({ transaction }, startTimes) =>
        listTrackedOccurrences(transaction, startTimes),
    ),
  }),
});
