import { deleteEntry, updateEntry } from '../../src/commands/entryCommands';
import {
  startTimer,
  stopTimer,
  switchTimer,
  undoStop,
} from '../../src/commands/timerCommands';
import { buildEntry, buildInterval, parseTime } from '../support/builders';
import { buildRecords } from '../support/buildRecords';
import { createTestContext } from '../support/createTestContext';

const RUNNING_ENTRY = buildEntry({ end: null });
const PAUSED_MEETING = buildEntry({
  activityId: 'meeting',
  start: '09:10',
  end: null,
  state: 'paused',
  pauses: [buildInterval('09:20', null)],
});

/** Switches from the first of `entries` to Meeting at 10:00. */
const switchToMeeting = async entries => {
  const testContext = await createTestContext({
    now: '10:00',
    records: buildRecords({ entries }),
  });
  const timerStop = await testContext.runCommand(switchTimer, {
    entryId: entries[0].id,
    activityId: 'meeting',
  });
  return { testContext, timerStop };
};

describe('switchTimer', () => {
  it('stops one timer and starts the other at the same instant', async () => {
    const { testContext } = await switchToMeeting([RUNNING_ENTRY]);

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'deep-work', ...buildInterval('09:00', '10:00') },
      { activityId: 'meeting', ...buildInterval('10:00', null) },
    ]);
  });

  it('resumes the paused timer of the other activity', async () => {
    const { testContext } = await switchToMeeting([
      RUNNING_ENTRY,
      PAUSED_MEETING,
    ]);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'stopped' },
      { state: 'running', pauses: [buildInterval('09:20', '10:00')] },
    ]);
  });

  it('starts the other timer when the first has auto-stopped', async () => {
    const { testContext } = await switchToMeeting([
      { ...RUNNING_ENTRY, autoStopMinutes: 30 },
    ]);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'autoStopped', endAt: parseTime('09:30') },
      { state: 'running', startAt: parseTime('10:00') },
    ]);
  });
});

describe('undoStop', () => {
  it('leaves only the first timer, running', async () => {
    const { testContext, timerStop } = await switchToMeeting([RUNNING_ENTRY]);

    await testContext.runCommand(undoStop, timerStop);

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'deep-work', state: 'running', endAt: null },
    ]);
  });

  it('restores the pause of a timer that the switch resumed', async () => {
    const { testContext, timerStop } = await switchToMeeting([
      RUNNING_ENTRY,
      PAUSED_MEETING,
    ]);

    await testContext.runCommand(undoStop, timerStop);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'running' },
      { state: 'paused', pauses: [buildInterval('09:20', null)] },
    ]);
  });

  it.each([
    ['stopped', stopTimer, ['running', 'stopped']],
    ['deleted', deleteEntry, ['running']],
  ])(
    'leaves a resumed timer that has since been %s',
    async (_change, command, expectedStates) => {
      const { testContext, timerStop } = await switchToMeeting([
        RUNNING_ENTRY,
        PAUSED_MEETING,
      ]);
      await testContext.runCommand(command, { entryId: PAUSED_MEETING.id });

      await testContext.runCommand(undoStop, timerStop);

      const entries = await testContext.listEntries();
      expect(entries.map(entry => entry.state)).toEqual(expectedStates);
    },
  );

  it('keeps a start that was edited after the stop', async () => {
    const { testContext, timerStop } = await switchToMeeting([RUNNING_ENTRY]);
    await testContext.runCommand(updateEntry, {
      entryId: RUNNING_ENTRY.id,
      changes: { startAt: parseTime('08:30') },
    });

    await testContext.runCommand(undoStop, timerStop);

    expect(await testContext.listEntries()).toMatchObject([
      buildInterval('08:30', null),
    ]);
  });

  it('rejects when the first activity has been started again', async () => {
    const { testContext, timerStop } = await switchToMeeting([RUNNING_ENTRY]);
    await testContext.runCommand(startTimer, { activityId: 'deep-work' });

    await expect(
      testContext.runCommand(undoStop, timerStop),
    ).rejects.toMatchObject({
      code: 'TIMER_ALREADY_OPEN',
    });
  });
});
