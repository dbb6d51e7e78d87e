import { range } from 'd3-array';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
} from '../../src/domain/durations';
import {
  getLocalDate,
  getLocalDay,
  getTimestampAtMinute,
  listDates,
} from '../../src/domain/localTime';

const STEPS_BY_HOUR = [
  0, 0, 0, 0, 0, 0, 60, 1500, 900, 180, 140, 260, 950, 620, 150, 220, 340, 1250,
  880, 420, 260, 120, 60, 0,
];
const METERS_PER_STEP = 0.76;
const KILOCALORIES_PER_STEP = 0.052;
const STEPS_PER_EXERCISE_MINUTE = 130;
const STEPS_PER_FLOOR = 600;
const EXERCISE_STEP_THRESHOLD = 800;
const DAILY_READING_HOUR = 7;

const BEDTIME_MINUTE = 22.5 * MINUTES_PER_HOUR;
const MAX_BEDTIME_DELAY_MINUTES = 60;
const SLEEP_CYCLE_COUNT = 5;
const STAGE_MINUTES = { light: 52, deep: 16, rem: 20 };

const SINE_HASH = { frequency: 12.9898, amplitude: 43758.5453 };

/** Returns a deterministic number from 0 to 1 for the integer `seed`. */
const getNoise = seed => {
  const wave = Math.sin(seed * SINE_HASH.frequency) * SINE_HASH.amplitude;
  return Math.abs(wave) % 1;
};

/** Returns a number from -1 to 1 that drifts over about nine days. */
const getDayVariation = dayNumber =>
  0.6 * Math.sin(dayNumber * 0.7) + 0.8 * (getNoise(dayNumber) - 0.5);

const getMovementReadings = steps => ({
  steps,
  distance: steps * METERS_PER_STEP,
  activeEnergy: steps * KILOCALORIES_PER_STEP,
  floors: Math.round(steps / STEPS_PER_FLOOR),
});

/**
 * Returns the readings of the hour that starts at `wallTime`, by HealthQuantity.
 * Each formula is a typical value plus amplitudes for `variation` and `noise`.
 */
export const createHourReadings = wallTime => {
  const dayNumber = Math.floor(wallTime / DAY_MS);
  const hour = Math.floor((wallTime % DAY_MS) / HOUR_MS);
  const variation = getDayVariation(dayNumber);
  const noise = getNoise(Math.floor(wallTime / HOUR_MS));
  const steps = Math.round(
    STEPS_BY_HOUR[hour] * (1 + 0.35 * variation) * (0.85 + 0.3 * noise),
  );

  return {
    heartRate: 56 + Math.sqrt(steps) + 6 * noise,
    heartRateVariability: 48 + 9 * variation + 12 * noise,
    respiratoryRate: 13.8 - 0.7 * variation + noise,
    bloodOxygen: 96 + variation + 2 * noise,
    ...(steps > 0 && getMovementReadings(steps)),
    ...(steps > EXERCISE_STEP_THRESHOLD && {
      exerciseTime: Math.round(steps / STEPS_PER_EXERCISE_MINUTE),
    }),
    ...(hour === DAILY_READING_HOUR && {
      restingHeartRate: Math.round(57 - 3 * variation),
      weight: 71.5 + 0.8 * Math.sin(dayNumber / 19) + 0.4 * noise,
    }),
  };
};

/** A watch reports the stages, and a phone reports the same night as one sample. */
const createNightSamples = day => {
  const dayNumber = day.midnightWallTime / DAY_MS;
  const lengthRatio = 1 + 0.2 * getDayVariation(dayNumber + 3);
  const bedtimeAt = getTimestampAtMinute(
    day,
    BEDTIME_MINUTE +
      Math.round(MAX_BEDTIME_DELAY_MINUTES * getNoise(dayNumber)),
  );

  let endAt = bedtimeAt;
  const stageSamples = range(SLEEP_CYCLE_COUNT).flatMap(() =>
    Object.entries(STAGE_MINUTES).map(([stage, minutes]) => {
      const startAt = endAt;
      const stageRatio =
        lengthRatio * (0.8 + 0.4 * getNoise(startAt / MINUTE_MS));
      endAt += Math.round(minutes * stageRatio) * MINUTE_MS;
      return { startAt, endAt, stage };
    }),
  );
  return [{ startAt: bedtimeAt, endAt, stage: 'unspecified' }, ...stageSamples];
};

/** Returns the SleepSamples of every night that can overlap the range. */
export const createSleepSamples = (clock, startAt, endAt) => {
  const timeZone = clock.getTimeZone();
  return listDates(
    getLocalDate(clock, timeZone, startAt - DAY_MS),
    getLocalDate(clock, timeZone, endAt),
  ).flatMap(date => createNightSamples(getLocalDay(clock, timeZone, date)));
};
