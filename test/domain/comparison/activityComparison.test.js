import { compareActivities } from '../../../src/domain/comparison/activityComparison';
import { MINUTE_MS } from '../../../src/domain/durations';
import { buildEntry, TODAY } from '../../support/builders';
import {
  buildCoffees,
  buildDays,
  buildTimedEntry,
  CATALOG,
  READ_AND_RUN_ENTRIES,
  YESTERDAY,
} from '../../support/comparisonFixtures';

const DATES = ['2027-01-12', YESTERDAY, TODAY];
const { read, run, coffee } = CATALOG.activitiesById;

const compareEntries = (entries, activities = [read, run]) =>
  compareActivities(buildDays(entries, DATES), activities);

const indexNonZeroValues = values =>
  Object.fromEntries([...values.entries()].filter(([, value]) => value > 0));

describe('Read at 21:00 on two days against Run at 07:00 on one', () => {
  it('totals 60 against 45 minutes', () => {
    expect(compareEntries(READ_AND_RUN_ENTRIES)).toMatchObject({
      sides: [{ total: 60 * MINUTE_MS }, { total: 45 * MINUTE_MS }],
      totalDelta: -15 * MINUTE_MS,
    });
  });

  it('counts 2 days against 1', () => {
    expect(compareEntries(READ_AND_RUN_ENTRIES)).toMatchObject({
      sides: [{ dayCount: 2 }, { dayCount: 1 }],
      dayCountDelta: -1,
    });
  });

  it('starts Run 14 hours earlier', () => {
    expect(compareEntries(READ_AND_RUN_ENTRIES).shiftMinutes).toBe(-840);
  });
});

describe('compareActivities', () => {
  it('sums time by hour of day over all days', () => {
    const { sides } = compareEntries([
      buildTimedEntry('read', '2027-01-12', '20:45-21:30'),
      buildTimedEntry('read', YESTERDAY, '21:00-21:20'),
    ]);

    expect(indexNonZeroValues(sides[0].hourlyValues)).toEqual({
      20: 15 * MINUTE_MS,
      21: 50 * MINUTE_MS,
    });
  });

  it('counts a running timer up to now', () => {
    const { sides } = compareEntries([
      buildEntry({ activityId: 'read', start: '14:00', end: null }),
    ]);

    expect(sides[0].total).toBe(30 * MINUTE_MS);
  });

  it('takes the median of the first start of each day', () => {
    const { sides } = compareEntries([
      buildTimedEntry('read', '2027-01-12', '06:00-06:30'),
      buildTimedEntry('read', YESTERDAY, '07:00-07:30'),
      buildTimedEntry('read', YESTERDAY, '22:00-22:30'),
      buildTimedEntry('read', TODAY, '13:00-13:30'),
    ]);

    expect(sides[0].medianStartMinute).toBe(420);
  });

  it.each([
    [0, ['23:50-23:55', '00:10-00:15']],
    [1420, ['23:10-23:15', '23:40-23:45', '00:20-00:25']],
    [780, ['06:00-06:30', '20:00-20:30']],
  ])('has the median start minute %i for %j', (expectedMinute, timeRanges) => {
    const { sides } = compareEntries(
      timeRanges.map((timeRange, index) =>
        buildTimedEntry('read', DATES[index], timeRange),
      ),
    );

    expect(sides[0].medianStartMinute).toBe(expectedMinute);
  });

  it('has no shift if one activity has no entry', () => {
    const entries = [buildTimedEntry('read', TODAY, '07:00-07:30')];

    expect(compareEntries(entries).shiftMinutes).toBeNull();
  });

  it('counts the starts of both if one is a moment activity', () => {
    const entries = [
      ...buildCoffees(TODAY, ['08:00', '08:59', '09:00']),
      buildTimedEntry('run', TODAY, '07:30-09:30'),
    ];

    const { sides } = compareEntries(entries, [coffee, run]);

    expect(sides.map(side => indexNonZeroValues(side.hourlyValues))).toEqual([
      { 8: 2, 9: 1 },
      { 7: 1 },
    ]);
  });

  it('counts an entry that crosses midnight once', () => {
    const entries = [
      buildEntry({
        activityId: 'read',
        start: `${YESTERDAY}T23:30`,
        end: '00:30',
      }),
    ];

    expect(compareEntries(entries, [read, coffee]).sides[0].total).toBe(1);
  });
});
