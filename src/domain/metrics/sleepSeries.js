import { bisector } from 'd3-array';
import { clipIntervals, mergeIntervals, sumDurations } from '../intervals';

export const SLEEP_METRIC_IDS = ['sleep', 'deepSleep', 'remSleep'];

// In sorted, disjoint intervals, these counts are also indexes.
const countEndedBy = bisector(interval => interval.endAt).right;
const countStartedBefore = bisector(interval => interval.startAt).left;

const getBucketDurations = (samples, buckets) => {
  const union = mergeIntervals(samples);
  return buckets.map(({ startAt, endAt }) => {
    const overlappingIntervals = union.slice(
      countEndedBy(union, startAt),
      countStartedBefore(union, endAt),
    );
    return sumDurations(clipIntervals(overlappingIntervals, startAt, endAt));
  });
};

/** Returns the time of `samples`, on the days that `coveringSamples` overlap. */
const getDurationSeries = (samples, coveringSamples, buckets) => {
  const coveredDurations = getBucketDurations(coveringSamples, buckets);
  const coveredDates = new Set(
    buckets
      .filter((_, index) => coveredDurations[index] > 0)
      .map(({ date }) => date),
  );
  const durations = getBucketDurations(samples, buckets);

  return buckets.map(({ date, hasStarted }, index) =>
    hasStarted && coveredDates.has(date) ? durations[index] : null,
  );
};

/**
 * Returns the Series of each sleep metric. Time that several devices report
 * counts once. A day whose samples name no stage is a gap in the stage metrics.
 */
export const getSleepSeries = (samples, buckets) => {
  const stagedSamples = samples.filter(({ stage }) => stage !== 'unspecified');
  const getStageSeries = stage =>
    getDurationSeries(
      stagedSamples.filter(sample => sample.stage === stage),
      stagedSamples,
      buckets,
    );

  return {
    sleep: getDurationSeries(samples, samples, buckets),
    deepSleep: getStageSeries('deep'),
    remSleep: getStageSeries('rem'),
  };
};
