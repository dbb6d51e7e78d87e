import { NativeModules } from 'react-native';
import { createClock } from '../../src/services/clock';

const createClockWithOffset = offsetMinutes => {
  NativeModules.HourgroveTimeZone = {
    getUtcOffsetMinutes: () => offsetMinutes,
  };
  return createClock();
};

it.each([
  ['UTC', 0],
  ['Asia/Kathmandu', 345],
])('returns the native offset of %s', (timeZone, offsetMinutes) => {
  const clock = createClockWithOffset(offsetMinutes);

  expect(clock.getUtcOffsetMinutes(timeZone, Date.UTC(2026, 0))).toBe(
    offsetMinutes,
  );
});

it('throws a RangeError for a zone that the platform does not know', () => {
  const clock = createClockWithOffset(null);

  expect(() => clock.getUtcOffsetMinutes('Mars/Olympus', 0)).toThrow(
    RangeError,
  );
});
