import {
  endFocusSession,
  linkFocusSession,
  pauseFocusSession,
  resumeFocusSession,
  startFocusSession,
} from '../../src/commands/focusCommands';
import { getRemainingMs } from '../../src/domain/focusPhases';
import {
  BASIC_CATALOG,
  buildActivity,
  buildGroup,
  buildInterval,
  parseTime,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import {
  buildPausedSession,
  buildRunningBreak,
  buildRunningSession,
} from '../support/focusBuilders';

/** Runs `command` on `session` at `now`, and returns the stored records. */
const runOnSession = async (command, session, now, input) => {
  const { runCommand, listFocusSessions, listEntries } =
    await createTestContext({
      now,
      records: { ...BASIC_CATALOG, focusSessions: [session] },
    });
  await runCommand(command, { sessionId: session.id, ...input });
  return { sessions: await listFocusSessions(), entries: await listEntries() };
};

describe('startFocusSession', () => {
  const settings = { focus: { focusMin: 50, linkedActivityId: 'deep-work' } };

  it('copies the duration and the linked activity from the settings', async () => {
    const { runCommand, listFocusSessions } = await createTestContext({
      now: '09:00',
      settings,
      records: BASIC_CATALOG,
    });

    await runCommand(startFocusSession);

    expect(await listFocusSessions()).toMatchObject([
      {
        phase: 'focus',
        state: 'running',
        startAt: parseTime('09:00'),
        plannedSec: 3000,
        linkedActivityId: 'deep-work',
      },
    ]);
  });

  it('starts one session for two concurrent commands', async () => {
    const { runCommand, listFocusSessions } = await createTestContext();

    await Promise.all([
      runCommand(startFocusSession),
      runCommand(startFocusSession),
    ]);

    expect(await listFocusSessions()).toHaveLength(1);
  });

  it.each([
    ['deleted', { activities: [] }],
    ['archived', { activities: [buildActivity({ archivedAt: 1 })] }],
    ['in an archived group', { groups: [buildGroup({ archivedAt: 1 })] }],
    ['a moment', { activities: [buildActivity({ mode: 'moment' })] }],
  ])('does not link an activity that is %s', async (_description, records) => {
    const { runCommand, listFocusSessions } = await createTestContext({
      settings,
      records: { ...BASIC_CATALOG, ...records },
    });

    await runCommand(startFocusSession);

    expect(await listFocusSessions()).toMatchObject([
      { linkedActivityId: null },
    ]);
  });
});

describe('pauseFocusSession', () => {
  it('opens a pause', async () => {
    const { sessions } = await runOnSession(
      pauseFocusSession,
      buildRunningSession(),
      '09:10',
    );

    expect(sessions).toMatchObject([
      { state: 'paused', pauses: [buildInterval('09:10', null)] },
    ]);
  });

  it('does not change a paused session', async () => {
    const { sessions } = await runOnSession(
      pauseFocusSession,
      buildPausedSession(),
      '09:20',
    );

    expect(sessions).toEqual([buildPausedSession()]);
  });
});

describe('resumeFocusSession', () => {
  it('closes the pause', async () => {
    const { sessions } = await runOnSession(
      resumeFocusSession,
      buildPausedSession(),
      '10:00',
    );

    expect(sessions).toMatchObject([
      { state: 'running', pauses: [buildInterval('09:10', '10:00')] },
    ]);
  });
});

describe('endFocusSession', () => {
  it('marks the session as ended and starts no break', async () => {
    const { sessions } = await runOnSession(
      endFocusSession,
      buildRunningSession(),
      '09:10',
    );

    expect(sessions).toMatchObject([
      { state: 'ended', endAt: parseTime('09:10') },
    ]);
  });

  it('logs the linked activity with the same pauses', async () => {
    const session = buildPausedSession({ linkedActivityId: 'deep-work' });

    const { entries } = await runOnSession(endFocusSession, session, '09:20');

    expect(entries).toMatchObject([
      {
        activityId: 'deep-work',
        kind: 'timed',
        ...buildInterval('09:00', '09:20'),
        pauses: [buildInterval('09:10', '09:20')],
      },
    ]);
  });

  it('logs no entry without a linked activity', async () => {
    const { entries } = await runOnSession(
      endFocusSession,
      buildRunningSession(),
      '09:10',
    );

    expect(entries).toEqual([]);
  });

  it('does not end the break if the session has just completed', async () => {
    const { sessions } = await runOnSession(
      endFocusSession,
      buildRunningSession(),
      '09:25:01',
    );

    expect(sessions).toMatchObject([
      { state: 'completed' },
      { phase: 'shortBreak', state: 'running' },
    ]);
  });
});

describe('linkFocusSession', () => {
  it('does not link a break', async () => {
    const { sessions } = await runOnSession(
      linkFocusSession,
      buildRunningBreak(),
      '09:26',
      { linkedActivityId: 'meeting' },
    );

    expect(sessions).toMatchObject([{ linkedActivityId: null }]);
  });
});

describe('after the system clock moves back', () => {
  it('limits the remaining time to the plan', () => {
    expect(getRemainingMs(buildRunningSession(), parseTime('08:00'))).toBe(
      1500000,
    );
  });

  it('ends the session after its start', async () => {
    const { sessions } = await runOnSession(
      endFocusSession,
      buildRunningSession(),
      '08:00',
    );

    expect(sessions).toMatchObject([
      { state: 'ended', endAt: parseTime('09:00:00.001') },
    ]);
  });
});
