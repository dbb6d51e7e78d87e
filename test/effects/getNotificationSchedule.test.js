import { MINUTE_MS } from '../../src/domain/durations';
import { getNotificationSchedule } from '../../src/effects/getNotificationSchedule';
import { buildEntry, buildInterval, parseTime } from '../support/builders';
import {
  buildActiveState,
  buildPausedSession,
  buildRunningBreak,
  buildRunningSession,
} from '../support/focusBuilders';

const getSchedule = properties =>
  getNotificationSchedule(buildActiveState(properties));

const buildLimitedEntry = properties =>
  buildEntry({ id: 'entry', end: null, autoStopMinutes: 90, ...properties });

const BREAK_END = {
  id: `break-end:${parseTime('09:30')}`,
  fireAt: parseTime('09:30'),
  title: 'Break finished',
  body: 'Start the next session when you’re ready.',
  isTimeSensitive: true,
};

describe('getNotificationSchedule', () => {
  it('has the focus end and the break end for a running focus phase', () => {
    expect(getSchedule({ focusSession: buildRunningSession() })).toEqual([
      {
        id: 'focus-end:open',
        fireAt: parseTime('09:25'),
        title: 'Focus session complete',
        body: 'You earned a break of 5 minutes.',
        isTimeSensitive: true,
      },
      BREAK_END,
    ]);
  });

  it('uses the duration of a long break that is next', () => {
    const nextBreak = { phase: 'longBreak', durationMs: 15 * MINUTE_MS };

    expect(
      getSchedule({ focusSession: buildRunningSession(), nextBreak }),
    ).toMatchObject([
      { body: 'You earned a long break of 15 minutes.' },
      { fireAt: parseTime('09:40') },
    ]);
  });

  it('keeps the id of the break end after the break has started', () => {
    expect(
      getSchedule({ now: '09:26', focusSession: buildRunningBreak() }),
    ).toEqual([BREAK_END]);
  });

  it('delays an auto-stop by the duration of its pauses', () => {
    const entry = buildLimitedEntry({
      pauses: [buildInterval('09:05', '09:10')],
    });

    expect(getSchedule({ openEntries: [entry] })).toEqual([
      {
        id: 'auto-stop:entry',
        fireAt: parseTime('10:35'),
        title: 'Timer stopped',
        body: 'It reached its limit of 1h 30m.',
        isTimeSensitive: false,
      },
    ]);
  });

  it.each([
    ['an idle app', {}],
    ['a paused focus phase', { focusSession: buildPausedSession() }],
    [
      'a paused break',
      { focusSession: buildPausedSession({ phase: 'longBreak' }) },
    ],
    ['a timer without a limit', { openEntries: [buildEntry({ end: null })] }],
    [
      'a paused timer',
      {
        openEntries: [
          buildLimitedEntry({
            state: 'paused',
            pauses: [buildInterval('09:10', null)],
          }),
        ],
      },
    ],
    [
      'a deadline that has passed',
      { now: '10:30', openEntries: [buildLimitedEntry()] },
    ],
  ])('is empty for %s', (_description, properties) => {
    expect(getSchedule(properties)).toEqual([]);
  });

  it('keeps the earliest 50 notifications', () => {
    const openEntries = Array.from({ length: 60 }, (_, index) =>
      buildLimitedEntry({ id: `entry-${index}`, autoStopMinutes: 120 - index }),
    );

    const schedule = getSchedule({ openEntries });

    expect(schedule).toHaveLength(50);
    expect(schedule.at(-1).fireAt).toBe(parseTime('10:50'));
  });

  it.each([
    [
      false,
      'Thesis',
      ['Focus session complete', 'Break finished', 'Timer stopped'],
    ],
    [
      true,
      'Thesis',
      [
        'Focus session complete · Thesis',
        'Break finished',
        'Deep work stopped',
      ],
    ],
    [
      true,
      '',
      ['Focus session complete', 'Break finished', 'Deep work stopped'],
    ],
  ])(
    'with showsNamesOnLockScreen %s and goalLabel "%s", has the titles %j',
    (showsNamesOnLockScreen, goalLabel, expectedTitles) => {
      const schedule = getSchedule({
        showsNamesOnLockScreen,
        goalLabel,
        focusSession: buildRunningSession(),
        openEntries: [buildLimitedEntry()],
      });

      expect(schedule.map(({ title }) => title)).toEqual(expectedTitles);
    },
  );
});
