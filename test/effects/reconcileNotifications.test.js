import {
  endFocusSession,
  pauseFocusSession,
  resumeFocusSession,
} from '../../src/commands/focusCommands';
import { MINUTE_MS } from '../../src/domain/durations';
import { reconcileNotifications } from '../../src/effects/reconcileNotifications';
import { requestPermission } from '../../src/store/requestPermission';
import { updateSettings } from '../../src/store/settingsSlice';
import { parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import {
  buildActiveState,
  buildPausedSession,
  buildRunningSession,
} from '../support/focusBuilders';

const SESSION_INPUT = { sessionId: 'open' };

const launchApp = async ({
  session = buildRunningSession(),
  permissionStatus = 'granted',
  settings,
} = {}) => {
  const testContext = await createTestContext({
    now: '09:15',
    settings,
    records: { focusSessions: [session] },
    serviceStates: { notifier: { permissionStatus } },
  });
  return { ...testContext, notifier: testContext.services.notifier };
};

const listFireTimes = notifier =>
  [...notifier.state.scheduled.values()].map(({ fireAt }) => fireAt);

describe('reconcileNotifications', () => {
  it('schedules both phase ends on launch', async () => {
    const { notifier } = await launchApp();

    expect(listFireTimes(notifier)).toEqual(['09:25', '09:30'].map(parseTime));
  });

  it.each([
    ['pause', pauseFocusSession],
    ['end', endFocusSession],
  ])('cancels both on %s', async (_description, command) => {
    const { notifier, runCommand } = await launchApp();

    await runCommand(command, SESSION_INPUT);

    expect(listFireTimes(notifier)).toEqual([]);
  });

  it('schedules both for the new deadline on resume', async () => {
    const { notifier, runCommand } = await launchApp({
      session: buildPausedSession(),
    });

    await runCommand(resumeFocusSession, SESSION_INPUT);

    expect(listFireTimes(notifier)).toEqual(['09:30', '09:35'].map(parseTime));
  });

  it('does not cancel a notification whose time has just passed', async () => {
    const { notifier, advanceTime } = await launchApp();

    await advanceTime(10 * MINUTE_MS);

    expect(listFireTimes(notifier)).toContain(parseTime('09:25'));
  });

  it('schedules unchanged notifications again on foreground', async () => {
    const { notifier, enterForeground } = await launchApp();
    jest.spyOn(notifier, 'schedule');

    await enterForeground();

    expect(notifier.schedule).toHaveBeenCalledTimes(2);
  });

  it('schedules after the permission is granted', async () => {
    const { notifier, dispatchAction } = await launchApp({
      permissionStatus: 'undetermined',
    });

    await dispatchAction(requestPermission('notifier'));

    expect(listFireTimes(notifier)).toHaveLength(2);
  });

  it('removes the goal label when showsNamesOnLockScreen is turned off', async () => {
    const { notifier, dispatchAction } = await launchApp({
      settings: {
        showsNamesOnLockScreen: true,
        focus: { goalLabel: 'Thesis' },
      },
    });

    await dispatchAction(updateSettings({ showsNamesOnLockScreen: false }));

    expect(notifier.state.scheduled.get('focus-end:open').title).toBe(
      'Focus session complete',
    );
  });

  it('continues if a deadline passes after the state was read', async () => {
    const { notifier, services, setTime } = await launchApp({
      session: buildPausedSession(),
    });
    const activeState = buildActiveState({
      now: '09:24:59.999',
      focusSession: buildRunningSession(),
    });
    setTime('09:25');

    await reconcileNotifications(services, activeState);

    expect(listFireTimes(notifier)).toEqual([parseTime('09:30')]);
  });
});

describe('a Notifier failure', () => {
  const resumeWithFailure = async () => {
    const testContext = await launchApp({ session: buildPausedSession() });
    testContext.notifier.state.scheduleError = new Error(
      'AlarmManager is unavailable',
    );
    console.warn.mockImplementation(() => {});
    await testContext.runCommand(resumeFocusSession, SESSION_INPUT);
    return testContext;
  };

  it('does not undo the write', async () => {
    const { listFocusSessions } = await resumeWithFailure();

    expect(await listFocusSessions()).toMatchObject([{ state: 'running' }]);
  });

  it('is logged', async () => {
    const { notifier } = await resumeWithFailure();

    expect(console.warn).toHaveBeenCalledWith(
      'Background task reconcileNotifications failed',
      notifier.state.scheduleError,
    );
  });

  it('is retried by the next reconciliation', async () => {
    const { notifier, enterForeground } = await resumeWithFailure();
    notifier.state.scheduleError = null;

    await enterForeground();

    expect(listFireTimes(notifier)).toHaveLength(2);
  });
});

describe('reconcileOngoingNotifications', () => {
  it('removes the countdown when the session ends', async () => {
    const { notifier, runCommand } = await launchApp();

    await runCommand(endFocusSession, SESSION_INPUT);

    expect(notifier.state.ongoing.size).toBe(0);
  });

  it('does not post an unchanged notification again', async () => {
    const { notifier, setTime, enterForeground } = await launchApp();
    jest.spyOn(notifier, 'showOngoing');

    setTime('09:20');
    await enterForeground();

    expect(notifier.showOngoing).not.toHaveBeenCalled();
  });

  it('restores a notification that the system removed', async () => {
    const { notifier, relaunchApp } = await launchApp();
    notifier.state.ongoing.clear();

    await relaunchApp('09:20');

    expect([...notifier.state.ongoing.keys()]).toEqual(['focus']);
  });
});
