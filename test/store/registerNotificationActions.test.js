import {
  BASIC_CATALOG,
  buildEntry,
  buildInterval,
  parseTime,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import {
  buildPausedSession,
  buildRunningSession,
} from '../support/focusBuilders';

const RUNNING_ENTRY = buildEntry({ id: 'entry', end: null });
const PAUSED_ENTRY = {
  ...RUNNING_ENTRY,
  state: 'paused',
  pauses: [buildInterval('09:10', null)],
};

const launchWithRecords = async records => {
  const testContext = await createTestContext({
    now: '09:15',
    records: { ...BASIC_CATALOG, ...records },
    configureServices: ({ notifier }) => notifier.requestPermission(),
  });
  return { ...testContext, notifierState: testContext.services.notifier.state };
};

describe('notification actions', () => {
  it.each([
    ['Pause', 'paused', buildRunningSession()],
    ['Resume', 'running', buildPausedSession()],
  ])('%s leaves the focus session %s', async (title, state, session) => {
    const { notifierState, listFocusSessions } = await launchWithRecords({
      focusSessions: [session],
    });

    await notifierState.pressAction('focus', title);

    expect(await listFocusSessions()).toMatchObject([{ state }]);
  });

  it.each([
    ['Pause', 'paused', RUNNING_ENTRY],
    ['Resume', 'running', PAUSED_ENTRY],
    ['Stop', 'stopped', RUNNING_ENTRY],
  ])('%s leaves the timer %s', async (title, state, entry) => {
    const { notifierState, listEntries } = await launchWithRecords({
      entries: [entry],
    });

    await notifierState.pressAction('timer:entry', title);

    expect(await listEntries()).toMatchObject([{ state }]);
  });

  it('opens the store if the process was not running', async () => {
    const { notifierState, runtime, setTime, listEntries } =
      await launchWithRecords({ entries: [RUNNING_ENTRY] });
    await runtime.closeStore();
    setTime('11:00');

    await notifierState.pressAction('timer:entry', 'Stop');

    expect(await listEntries()).toMatchObject([{ endAt: parseTime('11:00') }]);
  });

  it('finishes the side effects before the handler resolves', async () => {
    const { notifierState } = await launchWithRecords({
      focusSessions: [buildRunningSession()],
    });

    await notifierState.pressAction('focus', 'Pause');

    expect(notifierState.scheduled.size).toBe(0);
    expect(notifierState.ongoing.get('focus').body).toBe(
      'Paused with 10:00 left',
    );
  });

  it('logs the error if storage does not open', async () => {
    const { notifierState, runtime, services } = await launchWithRecords({
      entries: [RUNNING_ENTRY],
    });
    const openError = new Error('Keychain is locked');
    await runtime.closeStore();
    services.storage.state.openError = openError;
    console.warn.mockImplementation(() => {});

    await notifierState.pressAction('timer:entry', 'Stop');

    expect(console.warn).toHaveBeenCalledWith(
      'Background task stopTimer failed',
      openError,
    );
  });
});
