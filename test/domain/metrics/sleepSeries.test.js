import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { listBuckets } from '../../../src/domain/metrics/chartRanges';
import { getSleepSeries } from '../../../src/domain/metrics/sleepSeries';
import { createFakeClock } from '../../fakes/fakeClock';
import { buildInterval, parseTime, TODAY } from '../../support/builders';

const buildSample = (stage, start, end) => ({
  stage,
  ...buildInterval(start, end),
});

const getSeries = (samples, fromDate = '2027-01-13') =>
  getSleepSeries(
    samples,
    listBuckets(
      createFakeClock(),
      { fromDate, toDate: TODAY },
      parseTime('14:30'),
    ),
  );

it('counts overlapping samples of two devices once', () => {
  const series = getSeries([
    buildSample('unspecified', '00:00', '06:00'),
    buildSample('deep', '01:00', '02:00'),
    buildSample('deep', '01:30', '02:30'),
    buildSample('rem', '05:00', '07:00'),
  ]);

  expect(series).toEqual({
    sleep: [null, 7 * HOUR_MS],
    deepSleep: [null, 90 * MINUTE_MS],
    remSleep: [null, 2 * HOUR_MS],
  });
});

it('splits a night at midnight', () => {
  const { sleep } = getSeries([
    buildSample('light', '2027-01-13T23:00', '06:00'),
  ]);

  expect(sleep).toEqual([HOUR_MS, 6 * HOUR_MS]);
});

it('has gaps in a stage when no sample names one', () => {
  const { deepSleep } = getSeries([
    buildSample('unspecified', '00:00', '06:00'),
  ]);

  expect(deepSleep).toEqual([null, null]);
});

it('has zero for an hour awake, and a gap for a future hour', () => {
  const { sleep } = getSeries([buildSample('light', '13:00', '13:20')], TODAY);

  expect(sleep.slice(13, 16)).toEqual([20 * MINUTE_MS, 0, null]);
});
