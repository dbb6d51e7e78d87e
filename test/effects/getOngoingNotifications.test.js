import { getOngoingNotifications } from '../../src/effects/getOngoingNotifications';
import { buildEntry, buildInterval, parseTime } from '../support/builders';
import {
  buildActiveState,
  buildPausedSession,
  buildRunningBreak,
  buildRunningSession,
} from '../support/focusBuilders';

const getNotifications = properties =>
  getOngoingNotifications(buildActiveState(properties));

const getTimerNotifications = properties =>
  getNotifications({ openEntries: [buildEntry({ end: null, ...properties })] });

describe('getOngoingNotifications', () => {
  it('is empty while nothing is open', () => {
    expect(getNotifications()).toEqual([]);
  });

  it('counts down to the end of a running focus phase, and then expires', () => {
    expect(
      getNotifications({ focusSession: buildRunningSession() }),
    ).toMatchObject([
      {
        body: 'A short break is next',
        chronometer: { direction: 'down', zeroAt: parseTime('09:25') },
        expiresAt: parseTime('09:25'),
        actions: [{ title: 'Pause' }],
      },
    ]);
  });

  it('has static text for a paused focus phase', () => {
    expect(
      getNotifications({ focusSession: buildPausedSession() }),
    ).toMatchObject([
      {
        body: 'Paused with 15:00 left',
        chronometer: null,
        expiresAt: null,
        actions: [{ title: 'Resume' }],
      },
    ]);
  });

  it.each([
    ['shortBreak', 'Short break'],
    ['longBreak', 'Long break'],
  ])('counts down to the end of a %s', (phase, title) => {
    expect(
      getNotifications({
        now: '09:26',
        focusSession: buildRunningBreak({ phase }),
      }),
    ).toMatchObject([{ title, chronometer: { zeroAt: parseTime('09:30') } }]);
  });

  it('counts the active time of a running timer', () => {
    expect(
      getTimerNotifications({ pauses: [buildInterval('09:05', '09:08')] }),
    ).toMatchObject([
      {
        body: 'Running',
        chronometer: { direction: 'up', zeroAt: parseTime('09:03') },
        expiresAt: null,
        actions: [{ title: 'Pause' }, { title: 'Stop' }],
      },
    ]);
  });

  it('expires at the auto-stop of a timer with a limit', () => {
    expect(getTimerNotifications({ autoStopMinutes: 30 })).toMatchObject([
      { body: 'Stops after 30m', expiresAt: parseTime('09:30') },
    ]);
  });

  it('has static text for a paused timer', () => {
    expect(
      getTimerNotifications({
        state: 'paused',
        pauses: [buildInterval('09:10', null)],
      }),
    ).toMatchObject([
      {
        body: 'Paused after 10m',
        chronometer: null,
        actions: [{ title: 'Resume' }, { title: 'Stop' }],
      },
    ]);
  });

  it.each([
    [false, ['Focus', 'Timer']],
    [true, ['Focus · Thesis', 'Deep work']],
  ])(
    'with showsNamesOnLockScreen %s, has the titles %j',
    (showsNamesOnLockScreen, expectedTitles) => {
      const notifications = getNotifications({
        showsNamesOnLockScreen,
        focusSession: buildRunningSession(),
        openEntries: [buildEntry({ end: null })],
      });

      expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
    },
  );
});
