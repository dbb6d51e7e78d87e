import { MINUTE_MS } from '../../src/domain/durations';
import {
  addDays,
  getLocalDate,
  getLocalDay,
  getMinuteOfDay,
  getMinuteRange,
  listDates,
  resolveWallTime,
} from '../../src/domain/localTime';
import { createFakeClock } from '../fakes/fakeClock';
import { buildInterval, parseTime } from '../support/builders';

const clock = createFakeClock();
const BERLIN = 'Europe/Berlin';

describe('getLocalDay', () => {
  it.each([
    [BERLIN, '2027-01-14', '2027-01-13T23:00Z', 1440],
    [BERLIN, '2027-03-28', '2027-03-27T23:00Z', 1380],
    [BERLIN, '2026-10-25', '2026-10-24T22:00Z', 1500],
    ['America/Havana', '2026-03-08', '2026-03-08T05:00Z', 1380],
    ['America/Havana', '2026-11-01', '2026-11-01T04:00Z', 1500],
    ['America/Santiago', '2026-04-04', '2026-04-04T03:00Z', 1500],
    ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30Z', 1410],
    ['Pacific/Kiritimati', '2027-01-14', '2027-01-13T10:00Z', 1440],
  ])('starts %s %s at %s for %i minutes', (zone, date, start, minuteCount) => {
    const { startAt, endAt } = getLocalDay(clock, zone, date);

    expect(startAt).toBe(parseTime(start));
    expect((endAt - startAt) / MINUTE_MS).toBe(minuteCount);
  });
});

describe('resolveWallTime', () => {
  it('maps a skipped time to the transition', () => {
    expect(resolveWallTime(clock, BERLIN, parseTime('2027-03-28T02:30'))).toBe(
      parseTime('2027-03-28T03:00+02:00'),
    );
  });

  it('maps a repeated time to its first occurrence', () => {
    expect(resolveWallTime(clock, BERLIN, parseTime('2026-10-25T02:30'))).toBe(
      parseTime('2026-10-25T02:30+02:00'),
    );
  });
});

describe('wall-clock minutes of a 25-hour day', () => {
  const day = getLocalDay(clock, BERLIN, '2026-10-25');

  it('gives 23:10 the minute 1390', () => {
    expect(getMinuteOfDay(day, parseTime('2026-10-25T23:10+01:00'))).toBe(1390);
  });

  it('never ends a range before its start in the repeated hour', () => {
    const interval = buildInterval(
      '2026-10-25T02:50+02:00',
      '2026-10-25T02:10+01:00',
    );

    expect(getMinuteRange(day, interval)).toEqual({
      startMinute: 170,
      endMinute: 180,
    });
  });
});

describe('dates', () => {
  it.each([
    ['Europe/Paris', '2027-01-15'],
    ['Europe/London', '2027-01-14'],
  ])('dates 23:30 UTC in %s as %s', (zone, expectedDate) => {
    expect(getLocalDate(clock, zone, parseTime('23:30'))).toBe(expectedDate);
  });

  it('adds days across a year boundary', () => {
    expect(addDays('2027-01-03', -6)).toBe('2026-12-28');
  });

  it('lists both bounds and a leap day', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });
});
