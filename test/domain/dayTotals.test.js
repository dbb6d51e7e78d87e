import {
  getDayPartTotals,
  getTotalMs,
  listActivityTotals,
} from '../../src/domain/dayTotals';
import { MINUTE_MS } from '../../src/domain/durations';
import { buildEntry, buildInterval, buildMoment } from '../support/builders';
import { sliceEntries } from '../support/sliceEntries';

const getMinuteCount = (entries, options) =>
  getTotalMs(sliceEntries(entries, options)) / MINUTE_MS;

describe('the day of an entry', () => {
  it('comes from the entry’s own zone', () => {
    const entries = [
      buildMoment({
        start: '2027-01-15T00:30+01:00',
        timeZone: 'Europe/Paris',
      }),
    ];

    expect(sliceEntries(entries, { date: '2027-01-14' })).toHaveLength(0);
    expect(sliceEntries(entries, { date: '2027-01-15' })).toHaveLength(1);
  });

  it('is the starting day for a moment at exactly 00:00', () => {
    const entries = [buildMoment({ start: '2027-01-15T00:00' })];

    expect(sliceEntries(entries, { date: '2027-01-14' })).toHaveLength(0);
    expect(sliceEntries(entries, { date: '2027-01-15' })).toHaveLength(1);
  });

  it.each([
    ['paused', null],
    ['stopped', '2027-01-15T08:00'],
  ])('excludes a day inside the final pause of a %s timer', (state, end) => {
    const entry = buildEntry({
      state,
      start: '2027-01-13T14:00',
      end,
      pauses: [buildInterval('2027-01-13T15:37', end)],
    });

    expect(sliceEntries([entry])).toEqual([]);
  });

  it('excludes the day that starts when the entry ends', () => {
    const entries = [buildEntry({ start: '23:00', end: '2027-01-15T00:00' })];

    expect(sliceEntries(entries, { date: '2027-01-15' })).toHaveLength(0);
  });
});

describe('the total of a day', () => {
  it('clips an entry at midnight and removes its pauses', () => {
    const entries = [
      buildEntry({
        start: '22:00',
        end: '2027-01-15T02:00',
        pauses: [buildInterval('22:30', '23:30')],
      }),
    ];

    expect(getMinuteCount(entries, { date: '2027-01-14' })).toBe(60);
    expect(getMinuteCount(entries, { date: '2027-01-15' })).toBe(120);
  });

  it.each([
    ['a running timer', null],
    ['an entry that ends in the future', '11:00'],
  ])('counts %s up to now', (_name, end) => {
    const entries = [buildEntry({ start: '09:00', end })];

    expect(getMinuteCount(entries, { now: '09:40' })).toBe(40);
  });

  it('counts 420 minutes from 23:00 to 07:00 across a skipped hour', () => {
    const entries = [
      buildEntry({
        start: '2027-03-27T23:00+01:00',
        end: '2027-03-28T07:00+02:00',
        timeZone: 'Europe/Berlin',
      }),
    ];

    expect(getMinuteCount(entries, { date: '2027-03-27' })).toBe(60);
    expect(getMinuteCount(entries, { date: '2027-03-28' })).toBe(360);
  });
});

describe('overlapping entries', () => {
  const entries = [
    buildEntry({ activityId: 'podcast', start: '08:15', end: '08:45' }),
    buildEntry({ activityId: 'commute', start: '08:00', end: '09:00' }),
  ];

  it('count once for the day', () => {
    expect(getMinuteCount(entries)).toBe(60);
  });

  it('count in full for their activities, longest first', () => {
    expect(listActivityTotals(sliceEntries(entries))).toMatchObject([
      { activityId: 'commute', totalMs: 60 * MINUTE_MS },
      { activityId: 'podcast', totalMs: 30 * MINUTE_MS },
    ]);
  });

  it('count once for an activity with a linked focus phase during its timer', () => {
    const timer = buildEntry({ start: '09:00', end: null });
    const focusEntry = buildEntry({ start: '09:10', end: '09:35' });

    const slices = sliceEntries([timer, focusEntry], { now: '10:00' });

    expect(listActivityTotals(slices)).toMatchObject([
      { totalMs: 60 * MINUTE_MS },
    ]);
  });
});

describe('getDayPartTotals', () => {
  it('splits at 12:00 and 18:00', () => {
    const slices = sliceEntries([buildEntry({ start: '11:15', end: '18:20' })]);

    expect(getDayPartTotals(slices)).toEqual({
      morningMs: 45 * MINUTE_MS,
      afternoonMs: 360 * MINUTE_MS,
      eveningMs: 20 * MINUTE_MS,
    });
  });

  it('gives the morning of a 25-hour day 13 hours', () => {
    const entry = buildEntry({
      start: '2026-10-24T12:00',
      end: '2026-10-26T12:00',
      timeZone: 'Europe/Berlin',
    });

    const slices = sliceEntries([entry], { date: '2026-10-25' });

    expect(getDayPartTotals(slices).morningMs).toBe(780 * MINUTE_MS);
  });
});
