import { randomLcg } from 'd3-random';
import {
  addDays,
  getLocalDate,
  getLocalDay,
  listDates,
} from '../../src/domain/localTime';
import { createDayEntries } from './createDayEntries';
import {
  createCalendarDay,
  createFocusSessions,
  createReflections,
} from './createDayRecords';
import { createRandomUuid } from './randomValues';
import { createSampleCatalog } from './sampleCatalog';
import { SAMPLE_CHART_PREFS } from './sampleChartPrefs';

/** About 22,000 entries over two years. */
export const LARGE_HISTORY = { dayCount: 734, entriesPerDay: 30 };

const WEEKEND_DAYS = [0, 6];

const SAMPLE_SETTINGS = {
  focus: {
    dailyGoal: 6,
    goalLabel: 'Thesis chapter',
    linkedActivityId: 'deep-work',
  },
  weatherConfig: { mode: 'city', cityName: 'Lisbon', lat: 38.72, lon: -9.13 },
  chartPrefs: SAMPLE_CHART_PREFS,
  calendarIds: ['work', 'personal'],
};

/** Returns seeded settings and records for `dayCount` days up to the current time. */
export const createSampleData = ({
  clock,
  dayCount,
  entriesPerDay = 0,
  seed = 1,
}) => {
  const now = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  const random = randomLcg(seed);
  const createId = () => createRandomUuid(random);
  const generator = { random, createId, now, timeZone };

  const today = getLocalDate(clock, timeZone, now);
  const days = listDates(addDays(today, 1 - dayCount), today).map(date => ({
    ...getLocalDay(clock, timeZone, date),
    isWeekend: WEEKEND_DAYS.includes(new Date(date).getUTCDay()),
  }));

  return {
    settings: SAMPLE_SETTINGS,
    records: {
      ...createSampleCatalog(),
      entries: days.flatMap(day =>
        createDayEntries(generator, day, entriesPerDay),
      ),
      focusSessions: days.flatMap(day => createFocusSessions(generator, day)),
      reflections: days.flatMap(day => createReflections(generator, day)),
      calendarDays: days.map(day => createCalendarDay(generator, day)),
    },
  };
};
