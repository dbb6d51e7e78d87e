import { compareDays } from '../../../src/domain/comparison/dayComparison';
import { MINUTE_MS } from '../../../src/domain/durations';
import { buildEntry, buildInterval, TODAY } from '../../support/builders';
import {
  buildCoffees,
  buildDayPair,
  buildTimedEntry,
  CATALOG,
  YESTERDAY,
} from '../../support/comparisonFixtures';

const { 'deep-work': deepWork, coffee } = CATALOG.activitiesById;

const PAUSED_ENTRY = {
  ...buildTimedEntry('deep-work', YESTERDAY, '09:00-12:00'),
  pauses: [buildInterval(`${YESTERDAY}T10:30`, `${YESTERDAY}T11:30`)],
};

const listMinuteTotals = (entries, options) =>
  compareDays(buildDayPair(entries, options), deepWork).sides.map(
    side => side.total / MINUTE_MS,
  );

describe('the cut-off', () => {
  it.each([
    ['08:00', 0],
    ['10:00', 60],
    ['11:00', 90],
    ['23:59', 120],
  ])('at %s counts %i minutes of yesterday’s paused entry', (now, expected) => {
    expect(listMinuteTotals([PAUSED_ENTRY], { now })).toEqual([expected, 0]);
  });

  it('applies when today is day A', () => {
    const options = { dates: [TODAY, YESTERDAY], now: '10:00' };

    expect(listMinuteTotals([PAUSED_ENTRY], options)).toEqual([0, 60]);
  });

  it('does not apply to two past days', () => {
    const options = { dates: ['2027-01-12', YESTERDAY], now: '10:00' };

    expect(listMinuteTotals([PAUSED_ENTRY], options)).toEqual([0, 120]);
  });

  it('uses the wall-clock time of the entry’s own zone', () => {
    const entry = buildEntry({
      start: `${YESTERDAY}T09:00+09:00`,
      end: `${YESTERDAY}T12:00+09:00`,
      timeZone: 'Asia/Tokyo',
    });

    expect(listMinuteTotals([entry], { now: '10:00' })).toEqual([60, 0]);
  });

  it('includes the repeated hour of a day on which clocks go back', () => {
    const entry = buildEntry({
      start: '2026-10-25T00:00+02:00',
      end: '2026-10-25T12:00+01:00',
      timeZone: 'Europe/Paris',
    });
    const options = { dates: ['2026-10-25', TODAY], now: '10:00' };

    expect(listMinuteTotals([entry], options)).toEqual([660, 0]);
  });
});

describe('compareDays', () => {
  it('counts overlapping entries once', () => {
    const entries = [
      buildTimedEntry('deep-work', TODAY, '09:00-12:00'),
      buildTimedEntry('deep-work', TODAY, '10:00-10:05'),
    ];

    expect(listMinuteTotals(entries)).toEqual([0, 180]);
  });

  it('keeps the running total constant during a pause', () => {
    const { sides } = compareDays(buildDayPair([PAUSED_ENTRY]), deepWork);

    expect(
      sides[0].cumulativePoints.map(({ minute, value }) => [
        minute,
        value / MINUTE_MS,
      ]),
    ).toEqual([
      [0, 0],
      [540, 0],
      [630, 90],
      [690, 90],
      [720, 120],
      [870, 120],
    ]);
  });

  it('counts the moments up to and including the cut-off', () => {
    const entries = buildCoffees(YESTERDAY, ['08:00', '14:30', '14:31']);

    const { sides } = compareDays(buildDayPair(entries), coffee);

    expect(sides[0].cumulativePoints).toEqual([
      { minute: 0, value: 0 },
      { minute: 480, value: 1 },
      { minute: 870, value: 2 },
    ]);
  });

  it('measures timed entries by duration after the mode changes to moment', () => {
    const activity = { ...deepWork, mode: 'moment' };

    const { measure } = compareDays(buildDayPair([PAUSED_ENTRY]), activity);

    expect(measure).toBe('duration');
  });
});
