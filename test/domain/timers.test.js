import { MINUTE_MS } from '../../src/domain/durations';
import {
  applyPause,
  applyResume,
  applyStop,
  getActiveIntervals,
  getActiveMs,
  getAutoStopDeadline,
} from '../../src/domain/timers';
import { buildEntry, buildInterval, parseTime } from '../support/builders';

/** An open timer from 09:00 with a 30-minute limit. */
const buildTimer = (...pauses) =>
  buildEntry({
    end: null,
    autoStopMinutes: 30,
    pauses: pauses.map(([start, end]) => buildInterval(start, end)),
  });

describe('getActiveIntervals', () => {
  it('returns the intervals between pauses', () => {
    const timer = buildTimer(['09:10', '09:20'], ['09:30', null]);

    expect(getActiveIntervals(timer, parseTime('10:00'))).toEqual([
      buildInterval('09:00', '09:10'),
      buildInterval('09:20', '09:30'),
    ]);
  });
});

describe('getActiveMs', () => {
  it.each([
    ['a running timer', buildTimer(), '09:25', 25],
    ['a paused timer', buildTimer(['09:10', null]), '10:00', 10],
    ['a resumed timer', buildTimer(['09:10', '10:00']), '10:05', 15],
    ['a stopped timer', buildEntry({ end: '09:40' }), '12:00', 40],
    ['a timer that starts after now', buildTimer(), '08:00', 0],
  ])('counts the active time of %s', (_name, timer, now, minuteCount) => {
    expect(getActiveMs(timer, parseTime(now))).toBe(minuteCount * MINUTE_MS);
  });
});

describe('getAutoStopDeadline', () => {
  it.each([
    ['09:30', []],
    ['10:20', [['09:10', '10:00']]],
    ['09:30', [['09:30', null]]],
  ])('returns %s for pauses %j', (deadline, pauses) => {
    expect(getAutoStopDeadline(buildTimer(...pauses))).toBe(
      parseTime(deadline),
    );
  });

  it('returns null for a timer that is paused before its limit', () => {
    expect(getAutoStopDeadline(buildTimer(['09:10', null]))).toBeNull();
  });

  it('returns null without a limit', () => {
    expect(getAutoStopDeadline(buildEntry({ end: null }))).toBeNull();
  });
});

describe('applyStop', () => {
  it('closes the open pause', () => {
    const timer = buildTimer(['09:10', null]);

    expect(applyStop(timer, 'stopped', parseTime('09:30')).pauses).toEqual([
      buildInterval('09:10', '09:30'),
    ]);
  });
});

describe('after the system clock moves back', () => {
  const now = parseTime('08:00');

  it('dates a pause no earlier than the previous resume', () => {
    const { pauses } = applyPause(buildTimer(['09:10', '09:20']), now);

    expect(pauses.at(-1)).toEqual(buildInterval('09:20', null));
  });

  it('drops a pause that would have a negative duration', () => {
    expect(applyResume(buildTimer(['09:10', null]), now).pauses).toEqual([]);
  });

  it('dates a stop after the start', () => {
    expect(applyStop(buildTimer(), 'stopped', now).endAt).toBe(
      parseTime('09:00:00.001'),
    );
  });
});
