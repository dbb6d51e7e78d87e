import { pairs, range } from 'd3-array';
import { HOUR_MS } from '../../src/domain/durations';
import { getWallTime } from '../../src/domain/localTime';
import { aggregateValues } from '../../src/domain/metrics/aggregateValues';
import { createHourReadings, createSleepSamples } from './createHealthSamples';
import { createFakePermission } from './fakePermission';

const SUMMED_QUANTITIES = [
  'steps',
  'distance',
  'activeEnergy',
  'exerciseTime',
  'floors',
];

/** Generates the same plausible samples for any range, up to the current time. */
export const createFakeHealthSource = clock => {
  const state = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    /** False for a phone without health data, and for a denial that iOS hides. */
    hasSamples: true,
    /** Replaces the generated SleepSamples. */
    sleepSamples: null,
    /** Android grants each HealthQuantity, and 'sleep', separately. */
    deniedDataTypes: [],
    /** `{ message }` makes every read reject. */
    readError: null,
    readCount: 0,
    settingsOpenCount: 0,
  };

  const runRead = async (dataType, getResult) => {
    state.readCount += 1;
    if (state.readError) {
      throw new Error(state.readError.message);
    }
    const isDenied =
      state.permissionStatus === 'denied' ||
      state.deniedDataTypes.includes(dataType);
    return isDenied ? 'denied' : getResult();
  };

  const getBucketValue = (quantity, startAt, endAt) => {
    const wallTime = getWallTime(clock, clock.getTimeZone(), startAt);
    const elapsedMs = Math.min(endAt, clock.getCurrentTime()) - startAt;
    const values = range(0, elapsedMs, HOUR_MS).map(
      offsetMs => createHourReadings(wallTime + offsetMs)[quantity] ?? null,
    );
    return aggregateValues(
      SUMMED_QUANTITIES.includes(quantity) ? 'sum' : 'mean',
      values,
    );
  };

  const listSleepSamples = (startAt, endAt) =>
    (state.sleepSamples ?? createSleepSamples(clock, startAt, endAt)).filter(
      sample =>
        sample.endAt > startAt &&
        sample.startAt < endAt &&
        sample.endAt <= clock.getCurrentTime(),
    );

  return {
    state,
    ...createFakePermission(state),
    openHealthSettings: async () => {
      state.settingsOpenCount += 1;
    },
    readBuckets: (quantity, boundaries) =>
      runRead(quantity, () =>
        pairs(boundaries, (startAt, endAt) =>
          state.hasSamples ? getBucketValue(quantity, startAt, endAt) : null,
        ),
      ),
    readSleepSamples: (startAt, endAt) =>
      runRead('sleep', () =>
        state.hasSamples ? listSleepSamples(startAt, endAt) : [],
      ),
  };
};
