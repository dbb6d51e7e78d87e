import { MINUTE_MS, MINUTES_PER_HOUR } from '../../src/domain/durations';
import { getTimestampAtMinute } from '../../src/domain/localTime';
import { buildEntry } from '../../test/support/builders';
import { pickRandomItem, pickRandomNumber } from './randomValues';
import { AUTO_STOP_MINUTES } from './sampleCatalog';
import {
  FILLER_ITEMS,
  WEEKDAY_ROUTINE,
  WEEKEND_ROUTINE,
} from './sampleRoutines';

const ENTRY_DEFAULTS = buildEntry();
const START_JITTER_MINUTES = { min: -12, max: 12 };
const DEFAULT_VARIATION = 0.3;
const PAUSE_START_MINUTES = 50;
const PAUSE_END_MINUTES = { min: 55, max: 70 };
const NOTE_PROBABILITY = 0.35;
const EFFORT_OPTION_IDS = [1, 2, 3];
const FILLER_HOURS = { min: 8, max: 22 };

const pickStartTime = (random, day, { hour }) => {
  const jitterMinutes = pickRandomNumber(random, START_JITTER_MINUTES);
  return getTimestampAtMinute(
    day,
    Math.round(hour * MINUTES_PER_HOUR + jitterMinutes),
  );
};

const pickDurationMinutes = (
  random,
  { minutes = 0, variation = DEFAULT_VARIATION },
) => {
  const deviation = pickRandomNumber(random, {
    min: -variation,
    max: variation,
  });
  return Math.round(minutes * (1 + deviation));
};

const createPause = (random, entryStartAt) => {
  const endMinutes = Math.round(pickRandomNumber(random, PAUSE_END_MINUTES));
  return {
    startAt: entryStartAt + PAUSE_START_MINUTES * MINUTE_MS,
    endAt: entryStartAt + endMinutes * MINUTE_MS,
  };
};

const createValues = (random, item, minutes) => {
  if (!item.speedKmh) {
    return item.values ?? {};
  }
  const distance = (item.speedKmh * minutes) / MINUTES_PER_HOUR;
  return {
    distance: Number(distance.toFixed(1)),
    effort: pickRandomItem(random, EFFORT_OPTION_IDS),
  };
};

const createItemEntry = (generator, day, item) => {
  const { random, createId, now, timeZone } = generator;
  const startAt = pickStartTime(random, day, item);
  const minutes = pickDurationMinutes(random, item);
  const endAt = startAt + minutes * MINUTE_MS;
  const isRunning = endAt > now;
  const hasNote = item.notes && random() < NOTE_PROBABILITY;
  const pause = createPause(random, startAt);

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
    values: createValues(random, item, minutes),
    note: hasNote ? pickRandomItem(random, item.notes) : '',
    updatedAt: isRunning ? startAt : endAt,
  };
};

/** Returns the routine of `day`, with filler entries up to `entriesPerDay`. */
export const createDayEntries = (generator, day, entriesPerDay) => {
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
        hour: pickRandomNumber(random, FILLER_HOURS),
      }),
  );

  // A running filler could be a second open timer of its activity.
  return [
    ...routineEntries,
    ...fillerEntries.filter(entry => entry.endAt !== null),
  ].filter(entry => entry.startAt <= now);
};
