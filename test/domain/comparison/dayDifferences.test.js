import { listTopDifferences } from '../../../src/domain/comparison/dayDifferences';
import { MINUTE_MS } from '../../../src/domain/durations';
import { buildEntry, TODAY } from '../../support/builders';
import {
  buildCoffees,
  buildDayPair,
  buildTimedEntry,
  CATALOG,
  CHANGED_DAY_ENTRIES,
  YESTERDAY,
} from '../../support/comparisonFixtures';

const listDifferences = entries =>
  listTopDifferences(buildDayPair(entries), CATALOG);

const listNames = entries =>
  listDifferences(entries).map(({ activity }) => activity.name);

const buildChange = (activityId, [yesterdayRange, todayRange]) => [
  buildTimedEntry(activityId, YESTERDAY, yesterdayRange),
  buildTimedEntry(activityId, TODAY, todayRange),
];

describe('a difference', () => {
  it('is day B minus day A', () => {
    const entries = buildChange('run', ['07:35-07:55', '07:15-08:00']);

    expect(listDifferences(entries)).toMatchObject([
      { delta: 25 * MINUTE_MS, shiftMinutes: -20 },
    ]);
  });

  it('subtracts totals that are rounded down to minutes', () => {
    const entries = buildChange('run', ['07:00-07:20:50', '07:00-07:45:10']);

    expect(listDifferences(entries)).toMatchObject([{ delta: 25 * MINUTE_MS }]);
  });

  it('has no shift if the activity only continues into one of the days', () => {
    const entries = [
      buildEntry({ start: '2027-01-12T23:00', end: `${YESTERDAY}T02:00` }),
      buildTimedEntry('deep-work', TODAY, '09:00-10:00'),
    ];

    expect(listDifferences(entries)).toMatchObject([{ shiftMinutes: null }]);
  });

  it('is a count for a moment activity', () => {
    const entries = [
      ...buildCoffees(YESTERDAY, ['08:00']),
      ...buildCoffees(TODAY, ['08:00', '10:00', '12:00']),
    ];

    expect(listDifferences(entries)).toMatchObject([
      { measure: 'count', totals: [1, 3], delta: 2 },
    ]);
  });
});

describe('the 10-minute threshold', () => {
  it.each([
    ['ignores a delta and a shift of 9 minutes', '07:09-07:48', []],
    ['includes a delta of 10 minutes', '07:00-07:40', ['Run']],
    ['includes a delta of -10 minutes', '07:00-07:20', ['Run']],
    ['includes a shift of -10 minutes', '06:50-07:20', ['Run']],
  ])('%s', (_, todayRange, expected) => {
    const entries = buildChange('run', ['07:00-07:30', todayRange]);

    expect(listNames(entries)).toEqual(expected);
  });

  it('ignores moments with an equal count and a shift of 9 minutes', () => {
    const entries = [
      ...buildCoffees(YESTERDAY, ['08:00']),
      ...buildCoffees(TODAY, ['08:09']),
    ];

    expect(listNames(entries)).toEqual([]);
  });
});

describe('the ranking', () => {
  it('orders by the delta relative to day A', () => {
    expect(listNames(CHANGED_DAY_ENTRIES)).toEqual([
      'Run',
      'Meeting',
      'Deep work',
    ]);
  });

  it('keeps the top three', () => {
    const entries = [
      ...CHANGED_DAY_ENTRIES,
      buildTimedEntry('read', TODAY, '13:00-13:10'),
    ];

    expect(listNames(entries)).toEqual(['Read', 'Run', 'Meeting']);
  });

  it.each([
    {
      rule: 'counts a delta under 10 minutes as 0',
      run: ['07:00-09:00', '07:00-09:10'],
      meeting: ['05:00-05:01', '06:00-06:10'],
    },
    {
      rule: 'resolves equal ratios by the absolute delta',
      run: ['07:00-08:00', '07:00-07:30'],
      meeting: ['05:00-05:20', '06:00-06:30'],
    },
    {
      rule: 'resolves equal deltas by the absolute shift',
      run: ['07:00-07:20', '06:00-06:30'],
      meeting: ['05:00-05:20', '05:30-06:00'],
    },
  ])('$rule', ({ run, meeting }) => {
    const entries = [
      ...buildChange('meeting', meeting),
      ...buildChange('run', run),
    ];

    expect(listNames(entries)).toEqual(['Run', 'Meeting']);
  });

  it('resolves equal shifts by name', () => {
    const timeRanges = ['07:00-07:20', '07:00-07:30'];
    const entries = [
      ...buildChange('run', timeRanges),
      ...buildChange('meeting', timeRanges),
    ];

    expect(listNames(entries)).toEqual(['Meeting', 'Run']);
  });
});
