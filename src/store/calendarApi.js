import { saveCalendarDay } from '../commands/calendarCommands';
import { findCalendarDay } from '../database/calendarDayRepository';
import { listTrackedOccurrences } from '../database/listTrackedOccurrences';
import { sortEvents, summarizeEvents } from '../domain/calendarEvents';
import { getLocalDate, getLocalDay } from '../domain/localTime';
import { databaseApi, defineDatabaseQuery } from './databaseApi';
import { executeCommand } from './executeCommand';
import { defineExternalQuery, externalApi } from './externalApi';
import { runInBackground } from './runInBackground';
import { runInTransaction } from './runInTransaction';

// Events are read on every foreground, and a command reloads every database query.
const saveCalendarDayIfChanged = calendarDay => async dispatch => {
  const storedDay = await dispatch(
    runInTransaction(({ transaction }) =>
      findCalendarDay(transaction, calendarDay.date),
    ),
  );
  if (JSON.stringify(storedDay) !== JSON.stringify(calendarDay)) {
    await dispatch(executeCommand(saveCalendarDay, calendarDay));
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
    dispatch(saveCalendarDayIfChanged(summarizeEvents(day, events))),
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
