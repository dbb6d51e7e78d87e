import { getLocalDay } from '../../src/domain/localTime';
import { createTimelineLayout } from '../../src/domain/timelineLayout';
import { createFakeClock } from '../fakes/fakeClock';
import { parseTime, TODAY } from './builders';
import { sliceEntries } from './sliceEntries';

export const buildTimelineLayout = (
  entries,
  {
    date = TODAY,
    now = '2030-01-01T00:00',
    timeZone = 'UTC',
    focusSessions = [],
  } = {},
) =>
  createTimelineLayout({
    day: getLocalDay(createFakeClock(), timeZone, date),
    slices: sliceEntries(entries, { date, now }),
    focusSlices: sliceEntries(focusSessions, { date, now }),
    now: parseTime(now),
    maxLaneCount: 3,
  });
