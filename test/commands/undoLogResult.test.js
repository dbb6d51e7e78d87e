import { trackCalendarEvent } from '../../src/commands/calendarCommands';
import { logMoment } from '../../src/commands/entryCommands';
import { stopTimer } from '../../src/commands/timerCommands';
import { undoLogResult } from '../../src/commands/undoLogResult';
import { buildCalendarEvent } from '../support/buildCalendarEvent';
import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { listGroups } from '../support/groupFixtures';

const createContext = (entries = []) =>
  createTestContext({ records: { ...BASIC_CATALOG, entries } });

describe('undoLogResult', () => {
  it('deletes a logged moment', async () => {
    const { runCommand, listEntries } = await createContext();
    const entry = await runCommand(logMoment, { activityId: 'coffee' });

    await runCommand(undoLogResult, { entry });

    expect(await listEntries()).toEqual([]);
  });

  it('reopens a stopped timer', async () => {
    const { runCommand, listEntries } = await createContext([
      buildEntry({ id: 'timer', end: null }),
    ]);
    const timerStop = await runCommand(stopTimer, { entryId: 'timer' });

    await runCommand(undoLogResult, timerStop);

    expect(await listEntries()).toMatchObject([{ state: 'running' }]);
  });

  it('deletes the activity that a tracked event created', async () => {
    const testContext = await createContext();
    const entry = await testContext.runCommand(trackCalendarEvent, {
      event: buildCalendarEvent(),
      target: { groupId: 'group', activityName: 'Design review' },
    });

    await testContext.runCommand(undoLogResult, { entry });

    const [{ activities }] = await listGroups(testContext);
    expect(activities).toEqual(BASIC_CATALOG.activities);
  });
});
