import { HOUR_MS } from '../../../src/domain/durations';
import { BUILT_IN_METRICS } from '../../../src/domain/metrics/builtInMetrics';
import { listBuckets } from '../../../src/domain/metrics/chartRanges';
import { getWeatherSeries } from '../../../src/domain/metrics/weatherSeries';
import { createFakeClock } from '../../fakes/fakeClock';
import { parseTime } from '../../support/builders';

const FIRST_MIDNIGHT = parseTime('2026-10-24T00:00+02:00');
const BUCKETS = listBuckets(
  createFakeClock('Europe/Berlin'),
  { fromDate: '2026-10-24', toDate: '2026-10-25' },
  parseTime('14:30'),
);

/** `values` are those of consecutive hours from FIRST_MIDNIGHT. */
const getSeries = (metricId, values) =>
  getWeatherSeries(
    BUILT_IN_METRICS.find(({ id }) => id === metricId),
    values.map((value, index) => ({
      at: FIRST_MIDNIGHT + index * HOUR_MS,
      [metricId]: value,
    })),
    BUCKETS,
  );

it.each([
  ['temperature', 3],
  ['precipitation', 6],
])('aggregates %s without its null hours', (metricId, expectedValue) => {
  expect(getSeries(metricId, [2, null, 4])[0]).toBe(expectedValue);
});

it('has a gap for a day with only null values or without samples', () => {
  expect(getSeries('precipitation', [null, null])).toEqual([null, null]);
});

it('sums 25 samples on the day that daylight saving ends', () => {
  expect(getSeries('precipitation', Array(60).fill(1))).toEqual([24, 25]);
});
