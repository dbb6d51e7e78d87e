import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { sliceByDay } from '../domain/daySlices';
import { MINUTE_MS } from '../domain/durations';
import { listDates } from '../domain/localTime';
import { useCurrentTime } from './useCurrentTime';

/**
 * Slices the result of `readEntryRange` by day, again each minute so that open
 * timers count up to now.
 *
 * @returns {{ days: Array<{ date: string, slices: DaySlice[] }>, now: number }}
 */
export const useDaySlices = ({ entries, fromDate, toDate, readAt }) => {
  const { clock } = useServices();
  // The latest tick can precede `readAt`, and so an entry that has just started.
  const now = Math.max(useCurrentTime(MINUTE_MS), readAt);

  const days = useMemo(
    () =>
      sliceByDay({
        clock,
        records: entries,
        dates: listDates(fromDate, toDate),
        now,
      }),
    [clock, entries, fromDate, toDate, now],
  );

  return { days, now };
};
