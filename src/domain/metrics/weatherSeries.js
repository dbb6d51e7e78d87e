import { bisector } from 'd3-array';
import { aggregateValues } from './aggregateValues';

const findSampleIndex = bisector(sample => sample.at).left;

/**
 * Returns the Series of a weather `metric` from hourly `samples` in ascending
 * order. A sample belongs to the bucket in which it starts.
 */
export const getWeatherSeries = (metric, samples, buckets) =>
  buckets.map(({ startAt, endAt }) => {
    const bucketSamples = samples.slice(
      findSampleIndex(samples, startAt),
      findSampleIndex(samples, endAt),
    );
    return aggregateValues(
      metric.aggregation,
      bucketSamples.map(sample => sample[metric.id]),
    );
  });
