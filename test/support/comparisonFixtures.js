import { createDayPair } from '../../src/domain/comparison/dayComparison';
import { getLocalDay } from '../../src/domain/localTime';
import { createFakeClock } from '../fakes/fakeClock';
import {
  BASIC_CATALOG,
  buildActivity,
  buildCatalog,
  buildEntry,
  buildGroup,
  buildMoment,
  parseTime,
  TODAY,
} from './builders';
import { sliceEntries } from './sliceEntries';

export const YESTERDAY = '2027-01-13';

/** BASIC_CATALOG, and the group 'leisure' with the activities 'run' and 'read'. */
export const CATALOG_RECORDS = {
  groups: [
    ...BASIC_CATALOG.groups,
    buildGroup({ id: 'leisure', name: 'Leisure', sortOrder: 1 }),
  ],
  activities: [
    ...BASIC_CATALOG.activities,
    buildActivity({ id: 'run', name: 'Run', groupId: 'leisure' }),
    buildActivity({
      id: 'read',
      name: 'Read',
      groupId: 'leisure',
      sortOrder: 1,
    }),
  ],
};

export const CATALOG = buildCatalog(CATALOG_RECORDS);

/** `timeRange` is 'HH:mm-HH:mm'. */
export const buildTimedEntry = (activityId, date, timeRange) => {
  const [start, end] = timeRange.split('-').map(time => `${date}T${time}`);
  return buildEntry({ activityId, start, end });
};

export const buildCoffees = (date, times) =>
  times.map(time => buildMoment({ start: `${date}T${time}` }));

/** From yesterday to today: Run 20 to 45, Meeting 120 to 42, Deep work 125 to 195. */
export const CHANGED_DAY_ENTRIES = [
  buildTimedEntry('run', YESTERDAY, '07:35-07:55'),
  buildTimedEntry('meeting', YESTERDAY, '09:30-11:30'),
  buildTimedEntry('deep-work', YESTERDAY, '10:15-12:20'),
  buildTimedEntry('run', TODAY, '07:15-08:00'),
  buildTimedEntry('meeting', TODAY, '11:36-12:18'),
  buildTimedEntry('deep-work', TODAY, '09:00-12:15'),
];

export const READ_AND_RUN_ENTRIES = [
  buildTimedEntry('read', '2027-01-12', '21:00-21:30'),
  buildTimedEntry('read', YESTERDAY, '21:00-21:30'),
  buildTimedEntry('run', YESTERDAY, '07:00-07:45'),
];

export const buildDays = (entries, dates, now = '14:30') =>
  dates.map(date => ({ date, slices: sliceEntries(entries, { date, now }) }));

export const buildDayPair = (
  entries,
  { dates = [YESTERDAY, TODAY], now = '14:30' } = {},
) =>
  createDayPair({
    days: buildDays(entries, dates, now),
    today: getLocalDay(createFakeClock(), 'UTC', TODAY),
    now: parseTime(now),
  });
