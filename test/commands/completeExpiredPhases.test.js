import { applyDeadlines } from '../../src/store/executeCommand';
import { updateSettings } from '../../src/store/settingsSlice';
import {
  BASIC_CATALOG,
  buildFocusSession,
  buildInterval,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import {
  buildCompletedSessions,
  buildPausedSession,
  buildRunningSession,
} from '../support/focusBuilders';

const YESTERDAY = '2027-01-13';

const launchWithSessions = (now, focusSessions) =>
  createTestContext({ now, records: { ...BASIC_CATALOG, focusSessions } });

const readLastPhase = async ({ listFocusSessions }) =>
  (await listFocusSessions()).at(-1).phase;

describe('an expired focus phase', () => {
  it('completes with its break while the app is closed', async () => {
    const { listFocusSessions } = await launchWithSessions('17:00', [
      buildRunningSession(),
    ]);

    expect(await listFocusSessions()).toMatchObject([
      {
        phase: 'focus',
        state: 'completed',
        ...buildInterval('09:00', '09:25'),
      },
      {
        phase: 'shortBreak',
        state: 'completed',
        ...buildInterval('09:25', '09:30'),
      },
    ]);
  });

  it('is unchanged when deadlines are applied again', async () => {
    const { dispatchAction, listFocusSessions } = await launchWithSessions(
      '09:26',
      [buildRunningSession()],
    );
    const initialSessions = await listFocusSessions();

    await dispatchAction(applyDeadlines());

    expect(await listFocusSessions()).toEqual(initialSessions);
  });

  it('logs one entry for the linked activity, with the same pauses', async () => {
    const pauses = [buildInterval('09:10', '09:20')];

    const { listEntries } = await launchWithSessions('17:00', [
      buildRunningSession({ pauses, linkedActivityId: 'deep-work' }),
    ]);

    expect(await listEntries()).toMatchObject([
      {
        activityId: 'deep-work',
        state: 'stopped',
        ...buildInterval('09:00', '09:35'),
        pauses,
      },
    ]);
  });
});

describe('a focus phase that expires after a zone change', () => {
  const SESSION = buildRunningSession({
    timeZone: 'Asia/Tokyo',
    linkedActivityId: 'deep-work',
  });

  it('starts its break in its own zone', async () => {
    const { listFocusSessions } = await launchWithSessions('17:00', [SESSION]);

    const [, breakSession] = await listFocusSessions();
    expect(breakSession.timeZone).toBe('Asia/Tokyo');
  });

  it('logs its entry in its own zone', async () => {
    const { listEntries } = await launchWithSessions('17:00', [SESSION]);

    expect(await listEntries()).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
  });
});

describe('an open focus phase', () => {
  it('does not expire while paused', async () => {
    const { listFocusSessions } = await launchWithSessions('17:00', [
      buildPausedSession(),
    ]);

    expect(await listFocusSessions()).toMatchObject([{ state: 'paused' }]);
  });

  it('applies changed durations from the next phase', async () => {
    const testContext = await launchWithSessions('09:10', [
      buildRunningSession(),
    ]);
    const { focus } = testContext.getState().settings;

    await testContext.dispatchAction(
      updateSettings({ focus: { ...focus, focusMin: 50, shortMin: 10 } }),
    );
    await testContext.relaunchApp('09:26');

    expect(await testContext.listFocusSessions()).toMatchObject([
      { state: 'completed', plannedSec: 1500 },
      { state: 'running', plannedSec: 600 },
    ]);
  });
});

describe('the break with longEvery 4', () => {
  it.each([
    [1, 'shortBreak'],
    [4, 'longBreak'],
    [5, 'shortBreak'],
    [8, 'longBreak'],
  ])(
    'after 7 sessions yesterday and %i today is a %s',
    async (sessionCount, expectedPhase) => {
      const testContext = await launchWithSessions('09:25', [
        ...buildCompletedSessions(7, YESTERDAY),
        ...buildCompletedSessions(sessionCount - 1),
        buildRunningSession(),
      ]);

      expect(await readLastPhase(testContext)).toBe(expectedPhase);
    },
  );

  it('does not count an ended session', async () => {
    const testContext = await launchWithSessions('09:25', [
      ...buildCompletedSessions(2),
      buildFocusSession({ state: 'ended', start: '08:00', end: '08:20' }),
      buildRunningSession(),
    ]);

    expect(await readLastPhase(testContext)).toBe('shortBreak');
  });

  it('counts a session across midnight on the day of its completion', async () => {
    const testContext = await launchWithSessions('00:16', [
      ...buildCompletedSessions(3, YESTERDAY),
      buildRunningSession({ start: `${YESTERDAY}T23:50` }),
    ]);

    expect(await readLastPhase(testContext)).toBe('shortBreak');
  });
});
