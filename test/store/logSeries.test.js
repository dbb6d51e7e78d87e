import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import {
  buildEntry,
  buildField,
  buildInterval,
  buildMoment,
  buildReflection,
} from '../support/builders';
import { readChartSeries } from '../support/readChartSeries';

const OVERNIGHT_ENTRY = buildEntry({
  start: '2027-01-13T22:00',
  end: '02:00',
  pauses: [buildInterval('2027-01-13T23:00', '00:15')],
});

describe('daily buckets', () => {
  it('counts overlapping time once for the day and the group', async () => {
    const series = await readChartSeries({
      entries: [
        buildEntry({ start: '08:00', end: '09:00' }),
        buildEntry({ start: '08:15', end: '08:45', activityId: 'meeting' }),
      ],
    });

    expect(series.hoursLogged.at(-1)).toBe(60 * MINUTE_MS);
    expect(series['group:group'].at(-1)).toBe(60 * MINUTE_MS);
    expect(series['activity:meeting'].at(-1)).toBe(30 * MINUTE_MS);
  });

  it.each([
    ['hoursLogged', [60 * MINUTE_MS, 105 * MINUTE_MS]],
    ['pausedTime', [60 * MINUTE_MS, 15 * MINUTE_MS]],
    ['timersStarted', [1, 0]],
    ['longestTimer', [165 * MINUTE_MS, null]],
  ])(
    'assigns the %s of an overnight timer to its days',
    async (metricId, expectedValues) => {
      const series = await readChartSeries({ entries: [OVERNIGHT_ENTRY] });

      expect(series[metricId].slice(-2)).toEqual(expectedValues);
    },
  );

  it('takes the maximum for longestTimer', async () => {
    const series = await readChartSeries({
      entries: [
        buildEntry({ start: '08:00', end: '09:30' }),
        buildEntry({ start: '10:00', end: '10:20' }),
      ],
    });

    expect(series.longestTimer.at(-1)).toBe(90 * MINUTE_MS);
  });

  it('counts the entries of a moment activity', async () => {
    const series = await readChartSeries({
      entries: [
        buildMoment({ start: '00:00' }),
        buildMoment({ start: '13:00' }),
      ],
    });

    expect(series['activity:coffee'].slice(-2)).toEqual([null, 2]);
  });

  it('does not count a tracked event that starts after now', async () => {
    const series = await readChartSeries({
      entries: [
        buildEntry({ start: '16:00', end: '17:00', source: 'calendar' }),
      ],
    });

    expect(series.timersStarted.at(-1)).toBe(0);
  });

  it('has a gap on a day without records, and zero on a day with other records', async () => {
    const series = await readChartSeries({ reflections: [buildReflection()] });

    expect(series.hoursLogged.slice(-2)).toEqual([null, 0]);
  });

  it('counts a reflection on the day that it is about', async () => {
    const series = await readChartSeries({
      reflections: [buildReflection({ date: '2027-01-13' })],
    });

    expect(series.reflections.slice(-2)).toEqual([1, null]);
  });

  it('keeps an entry on the date of its own time zone', async () => {
    const series = await readChartSeries({
      entries: [
        buildMoment({
          start: '2027-01-14T00:30+01:00',
          timeZone: 'Europe/Paris',
        }),
      ],
    });

    expect(series.moments.slice(-2)).toEqual([null, 1]);
  });
});

describe('number fields', () => {
  const entries = [
    buildMoment({ start: '2027-01-13T09:00' }),
    buildMoment({ start: '08:00', values: { amount: 2 } }),
    buildMoment({ start: '09:00', values: { amount: 7 } }),
    buildMoment({ start: '10:00' }),
  ];

  it.each([
    ['sum', { unit: 'ml' }, 9],
    ['mean', { unit: '', max: 10 }, 4.5],
  ])(
    'takes the %s of the values that were entered',
    async (_aggregation, properties, expectedValue) => {
      const series = await readChartSeries({
        entries,
        fields: [buildField(properties)],
      });

      expect(series['field:amount'].slice(-2)).toEqual([null, expectedValue]);
    },
  );
});

describe('hourly buckets', () => {
  const readBerlinDay = (toDate, start, end) =>
    readChartSeries(
      { entries: [buildEntry({ start, end, timeZone: 'Europe/Berlin' })] },
      {
        rangeName: 'day',
        toDate,
        timeZone: 'Europe/Berlin',
        now: '2027-04-01T12:00',
      },
    );

  it('splits an entry at each hour', async () => {
    const series = await readChartSeries(
      { entries: [buildEntry({ start: '09:40', end: '11:05' })] },
      { rangeName: 'day' },
    );

    expect(series.hoursLogged.slice(8, 13)).toEqual([
      0,
      20 * MINUTE_MS,
      HOUR_MS,
      5 * MINUTE_MS,
      0,
    ]);
  });

  it('has gaps after the current hour', async () => {
    const series = await readChartSeries(
      { entries: [buildEntry({ start: '14:00', end: null })] },
      { rangeName: 'day' },
    );

    expect(series.hoursLogged.slice(14)).toEqual([
      30 * MINUTE_MS,
      ...Array(9).fill(null),
    ]);
  });

  it('counts a reflection at the hour of its writing', async () => {
    const series = await readChartSeries(
      { reflections: [buildReflection()] },
      { rangeName: 'day' },
    );

    expect(series.reflections.slice(11, 14)).toEqual([0, 1, 0]);
  });

  it('has a gap for the hour that daylight saving skips', async () => {
    const series = await readBerlinDay(
      '2027-03-28',
      '2027-03-28T01:00+01:00',
      '2027-03-28T04:00+02:00',
    );

    expect(series.hoursLogged.slice(1, 5)).toEqual([HOUR_MS, null, HOUR_MS, 0]);
  });

  it('assigns both occurrences of a repeated hour to one bucket', async () => {
    const series = await readBerlinDay(
      '2026-10-25',
      '2026-10-25T01:00+02:00',
      '2026-10-25T04:00+01:00',
    );

    expect(series.hoursLogged.slice(1, 5)).toEqual([
      HOUR_MS,
      2 * HOUR_MS,
      HOUR_MS,
      0,
    ]);
  });
});
