import { randomLcg } from 'd3-random';
import { MINUTE_MS, MINUTES_PER_HOUR } from '../../src/domain/durations';
import {
  addDays,
  getLocalDate,
  getLocalDay,
  getTimestampAtMinute,
  listDates,
} from '../../src/domain/localTime';
import { buildEntry } from '../../test/support/builders';
import {
  createCalendarDay,
  createFocusSessions,
  createReflections,
} from './createDayRecords';
import { AUTO_STOP_MINUTES, createSampleCatalog } from './sampleCatalog';
import { SAMPLE_CHART_PREFS } from './sampleChartPrefs';
import {
  FILLER_ITEMS,
  WEEKDAY_ROUTINE,
  WEEKEND_ROUTINE,
} from './sampleRoutines';

/** About 22,000 entries over two years. */
export const LARGE_HISTORY = { dayCount: 734, entriesPerDay: 30 };

const ENTRY_DEFAULTS = buildEntry();
const WEEKEND_DAYS = [0, 6];
const START_JITTER_MINUTES = 24;
const NOTE_PROBABILITY = 0.35;
const FILLER_HOURS = { first: 8, count: 14 };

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

const createValues = ({ random }, item, minutes) => {
  if (!item.speedKmh) {
    return item.values ?? {};
  }
  const distance = (item.speedKmh * minutes) / MINUTES_PER_HOUR;
  return {
    distance: Number(distance.toFixed(1)),
    effort: Math.ceil(random() * 3),
  };
};

const createItemEntry = (generator, day, item) => {
  const { random, createId, now, timeZone } = generator;
  const { minutes: typicalMinutes = 0, variation = 0.3, notes } = item;
  const jitterMinutes = (random() - 0.5) * START_JITTER_MINUTES;
  const startAt = getTimestampAtMinute(
    day,
    Math.round(item.hour * MINUTES_PER_HOUR + jitterMinutes),
  );
  const minutes = Math.round(
    typicalMinutes * (1 + (2 * random() - 1) * variation),
  );
  const endAt = startAt + minutes * MINUTE_MS;
  const isRunning = endAt > now;
  const hasNote = notes && random() < NOTE_PROBABILITY;
  const pause = {
    startAt: startAt + 50 * MINUTE_MS,
    endAt: startAt + Math.round(55 + 15 * random()) * MINUTE_MS,
  };

  return {
    ...ENTRY_DEFAULTS,
    id: createId(),
    activityId: item.activityId,
    kind: minutes === 0 ? 'moment' : 'timed',
    state: isRunning ? 'running' : 'stopped',
    startAt,
    endAt: isRunning ? null : endAt,
    pauses: item.hasPause && pause.endAt < now ? [pause] : [],
    timeZone,
    autoStopMinutes: AUTO_STOP_MINUTES[item.activityId] ?? null,
    values: createValues(generator, item, minutes),
    note: hasNote ? notes[Math.floor(random() * notes.length)] : '',
    updatedAt: isRunning ? startAt : endAt,
  };
};

const createDayEntries = (generator, day, entriesPerDay) => {
  const { random, now } = generator;
  const routine = day.isWeekend ? WEEKEND_ROUTINE : WEEKDAY_ROUTINE;
  const routineEntries = routine
    .filter(({ probability = 1 }) => random() < probability)
    .map(item => createItemEntry(generator, day, item));
  const fillerEntries = Array.from(
    { length: Math.max(0, entriesPerDay - routineEntries.length) },
    (_, index) =>
      createItemEntry(generator, day, {
        ...FILLER_ITEMS[index % FILLER_ITEMS.length],
        hour: FILLER_HOURS.first + random() * FILLER_HOURS.count,
      }),
  );

  // A running filler could be a second open timer of its activity.
  return [
    ...routineEntries,
    ...fillerEntries.filter(entry => entry.endAt !== null),
  ].filter(entry => entry.startAt <= now);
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
  const createId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () =>
      Math.floor(random() * 16).toString(16),
    );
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
