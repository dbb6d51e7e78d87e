import { createFormatters } from '../../src/localization/createFormatters';
import {
  formatDuration,
  formatTimerDigits,
} from '../../src/localization/formatDuration';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeLocale } from '../fakes/fakeLocale';
import { parseTime, TODAY } from '../support/builders';

const createTestFormatters = device =>
  createFormatters(createFakeClock(), {
    ...createFakeLocale().getLocaleSettings(),
    timeZone: 'UTC',
    todayDate: TODAY,
    ...device,
  });

describe('formatTime', () => {
  it.each([
    ['00:05', true, '00:05'],
    ['00:05', false, '12:05 AM'],
    ['12:00', false, '12:00 PM'],
    ['23:59:59', false, '11:59 PM'],
  ])(
    'formats %s with uses24HourClock %s as %s',
    (time, uses24HourClock, expected) => {
      expect(
        createTestFormatters({ uses24HourClock }).formatTime(parseTime(time)),
      ).toBe(expected);
    },
  );

  it('uses the given zone instead of the device zone', () => {
    expect(
      createTestFormatters().formatTime(parseTime('10:00'), 'Asia/Kolkata'),
    ).toBe('15:30');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-14', 'GB', 'Today'],
    ['2027-01-13', 'GB', 'Yesterday'],
    ['2027-01-12', 'GB', 'Tue 12 January'],
    ['2027-01-12', 'US', 'Tue, January 12'],
    ['2026-12-31', 'GB', 'Thu 31 Dec 2026'],
  ])('formats %s in %s as %s', (date, countryCode, expected) => {
    expect(
      createTestFormatters({ countryCode }).formatRelativeDay(date, 'medium'),
    ).toBe(expected);
  });
});

describe('formatNumber', () => {
  it('uses the separators of the device', () => {
    const { formatNumber } = createTestFormatters({
      decimalSeparator: ',',
      groupingSeparator: '.',
    });

    expect(formatNumber(1234.5)).toBe('1.234,5');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(createTestFormatters().formatNumber(-0.2, 0)).toBe('0');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0m'],
    [20, '20s'],
    [119, '1m'],
    [7200, '2h'],
    [7500, '2h 5m'],
  ])('formats %i s as %s', (seconds, expected) => {
    expect(formatDuration(seconds * 1000)).toBe(expected);
  });
});

describe('formatTimerDigits', () => {
  it.each([
    [5, '00:05'],
    [2712, '45:12'],
    [3723, '1:02:03'],
  ])('formats %i s as %s', (seconds, expected) => {
    expect(formatTimerDigits(seconds * 1000)).toBe(expected);
  });
});
