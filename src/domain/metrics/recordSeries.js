import { countDaysBetween } from '../localTime';
import { getWallHour, isHourlyRange } from './chartRanges';
import { getFocusValues, listFocusOutcomes } from './focusValues';
import { getLogValues } from './logValues';
import { listCustomMetrics } from './metricCatalog';
import { sliceByBucket } from './sliceByBucket';

/** A reflection counts on the day that it is about, at the hour of its writing. */
const countReflections = ({ clock, range, buckets, reflections }) => {
  const counts = buckets.map(() => 0);
  for (const { date, createdAt, timeZone } of reflections) {
    const index = isHourlyRange(range)
      ? getWallHour(clock, timeZone, createdAt)
      : countDaysBetween(range.fromDate, date);
    counts[index] += 1;
  }
  return counts;
};

/**
 * Returns the Series of every log, focus and custom metric, by id. On a day with
 * any record, zero is a value. A day without one was not tracked, and is a gap.
 */
export const getRecordSeries = ({
  clock,
  now,
  range,
  buckets,
  catalog,
  entries,
  focusSessions,
  reflections,
}) => {
  const entryBuckets = sliceByBucket({ clock, now, range, records: entries });
  const focusBuckets = sliceByBucket({
    clock,
    now,
    range,
    records: [...focusSessions, ...listFocusOutcomes(focusSessions)],
  });
  const reflectionCounts = countReflections({
    clock,
    range,
    buckets,
    reflections,
  });
  const logContext = {
    catalog,
    customMetrics: listCustomMetrics(catalog),
    now,
  };

  const isDayTracked = index =>
    entryBuckets[index].length > 0 ||
    focusBuckets[index].length > 0 ||
    reflections.some(({ date }) => date === buckets[index].date);
  const gapFlags = buckets.map(
    ({ hasStarted }, index) => !hasStarted || !isDayTracked(index),
  );

  const transposeToSeries = bucketValues =>
    Object.fromEntries(
      Object.keys(bucketValues[0]).map(metricId => [
        metricId,
        bucketValues.map((values, index) =>
          gapFlags[index] ? null : values[metricId],
        ),
      ]),
    );

  return {
    ...transposeToSeries(
      entryBuckets.map(slices => getLogValues(slices, logContext)),
    ),
    ...transposeToSeries(focusBuckets.map(getFocusValues)),
    ...transposeToSeries(
      reflectionCounts.map(count => ({ reflections: count })),
    ),
  };
};
