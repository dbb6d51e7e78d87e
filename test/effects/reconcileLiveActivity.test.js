import { MINUTE_MS } from '../../src/domain/durations';
import { updateSettings } from '../../src/store/settingsSlice';
import {
  buildEntry,
  buildFocusSession,
  buildInterval,
  parseTime,
} from '../support/builders';
import { createWatchTestContext } from '../support/createWatchTestContext';

const PAUSED = { state: 'paused', pauses: [buildInterval('09:02', null)] };
const SHORT_BREAK = { phase: 'shortBreak', plannedSec: 300 };

const createContextWithSession = (properties, options) =>
  createWatchTestContext({
    now: '09:03',
    records: {
      focusSessions: [buildFocusSession({ end: null, ...properties })],
    },
    ...options,
  });

describe.each([
  [
    'the Live Activity',
    ({ liveActivity }) => liveActivity.state.content?.countdown ?? null,
  ],
  [
    'the watch snapshot',
    ({ watchConnection }) => watchConnection.state.snapshot.focus,
  ],
])('the countdown in %s', (_targetName, getCountdown) => {
  it.each([
    [
      'a running focus phase',
      {},
      {
        phase: 'focus',
        durationMs: 1500000,
        endAt: parseTime('09:25'),
        pausedRemainingMs: null,
        nextBreak: { phase: 'shortBreak', durationMs: 300000 },
      },
    ],
    [
      'a paused focus phase',
      PAUSED,
      { phase: 'focus', endAt: null, pausedRemainingMs: 1380000 },
    ],
    [
      'a resumed focus phase',
      { pauses: [buildInterval('09:01', '09:03')] },
      { durationMs: 1500000, endAt: parseTime('09:27') },
    ],
    [
      'a short break',
      SHORT_BREAK,
      { phase: 'shortBreak', endAt: parseTime('09:05'), nextBreak: null },
    ],
    [
      'a long break',
      { phase: 'longBreak', plannedSec: 900 },
      { phase: 'longBreak', endAt: parseTime('09:15'), nextBreak: null },
    ],
    [
      'a paused break',
      { ...SHORT_BREAK, ...PAUSED },
      { phase: 'shortBreak', endAt: null, pausedRemainingMs: 180000 },
    ],
  ])('describes %s', async (_name, session, expectedCountdown) => {
    const { services } = await createContextWithSession(session);

    expect(getCountdown(services)).toMatchObject(expectedCountdown);
  });

  it.each(['completed', 'ended'])(
    'is null for a phase in state %s',
    async state => {
      const { services } = await createContextWithSession({
        state,
        end: '09:02',
      });

      expect(getCountdown(services)).toBeNull();
    },
  );

  it('announces a long break when one is due', async () => {
    const { services } = await createContextWithSession(
      {},
      { settings: { focus: { longEvery: 1 } } },
    );

    expect(getCountdown(services).nextBreak).toEqual({
      phase: 'longBreak',
      durationMs: 900000,
    });
  });

  it('advances to the break at the deadline', async () => {
    const { services, advanceTime } = await createContextWithSession();

    await advanceTime(22 * MINUTE_MS);

    expect(getCountdown(services)).toMatchObject({
      phase: 'shortBreak',
      endAt: parseTime('09:30'),
    });
  });

  it('is removed on a launch after the break has ended', async () => {
    const { services, relaunchApp } = await createContextWithSession();

    await relaunchApp('17:00');

    expect(getCountdown(services)).toBeNull();
  });
});

describe('reconcileLiveActivity', () => {
  it.each([
    [false, 'Thesis', null],
    [true, 'Thesis', 'Thesis'],
    [true, '', null],
  ])(
    'with showsNamesOnLockScreen %s and goalLabel "%s" shows the label %s',
    async (showsNamesOnLockScreen, goalLabel, expectedLabel) => {
      const { services } = await createContextWithSession(
        {},
        { settings: { showsNamesOnLockScreen, focus: { goalLabel } } },
      );

      expect(services.liveActivity.state.content.goalLabel).toBe(expectedLabel);
    },
  );

  it('removes the label when the setting is turned off during a session', async () => {
    const settings = {
      showsNamesOnLockScreen: true,
      focus: { goalLabel: 'Thesis' },
    };
    const { services, dispatchAction } = await createContextWithSession(
      {},
      { settings },
    );

    await dispatchAction(updateSettings({ showsNamesOnLockScreen: false }));

    expect(services.liveActivity.state.content.goalLabel).toBeNull();
  });

  it('shows nothing for an activity timer', async () => {
    const { services } = await createWatchTestContext({
      records: { entries: [buildEntry({ end: null })] },
    });

    expect(services.liveActivity.state.content).toBeNull();
  });

  it('shows nothing when Live Activities are turned off', async () => {
    const serviceStates = { liveActivity: { isEnabled: false } };

    const { services } = await createContextWithSession({}, { serviceStates });

    expect(services.liveActivity.state.content).toBeNull();
  });
});
