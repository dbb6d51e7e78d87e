import { logMoment } from '../../src/commands/entryCommands';
import {
  convertMomentToTimer,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '../../src/commands/timerCommands';
import { MINUTE_MS } from '../../src/domain/durations';
import { applyDeadlines } from '../../src/store/executeCommand';
import { buildInterval, parseTime } from '../support/builders';
import { buildRecords } from '../support/buildRecords';
import { createTestContext } from '../support/createTestContext';

const DEEP_WORK = { activityId: 'deep-work' };

const createContext = () =>
  createTestContext({
    now: '09:00',
    records: buildRecords({ autoStopMinutes: 30 }),
  });

/** Starts Deep work at 09:00, with a 30-minute limit. */
const createContextWithTimer = async () => {
  const testContext = await createContext();
  const entry = await testContext.runCommand(startTimer, DEEP_WORK);
  const runCommandAt = (time, command) => {
    testContext.setTime(time);
    return testContext.runCommand(command, { entryId: entry.id });
  };
  return { ...testContext, runCommandAt };
};

describe('startTimer', () => {
  it('creates one entry for concurrent starts of one activity', async () => {
    const testContext = await createContext();

    await Promise.all([
      testContext.runCommand(startTimer, DEEP_WORK),
      testContext.runCommand(startTimer, DEEP_WORK),
    ]);

    expect(await testContext.listEntries()).toHaveLength(1);
  });

  it('runs timers of different activities at once', async () => {
    const testContext = await createContextWithTimer();

    await testContext.runCommand(startTimer, { activityId: 'meeting' });

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'running' },
      { state: 'running' },
    ]);
  });

  it('stores the current zone of the device', async () => {
    const { services, runCommand } = await createContext();
    services.clock.state.timeZone = 'Asia/Tokyo';

    const entry = await runCommand(startTimer, DEEP_WORK);

    expect(entry.timeZone).toBe('Asia/Tokyo');
  });

  it('rejects an activity that does not exist', async () => {
    const testContext = await createContext();

    await expect(
      testContext.runCommand(startTimer, { activityId: 'deleted' }),
    ).rejects.toMatchObject({ code: 'ACTIVITY_NOT_FOUND' });
  });
});

describe('the auto-stop limit', () => {
  it('does not stop a timer that was paused before it', async () => {
    const testContext = await createContextWithTimer();
    await testContext.runCommandAt('09:10', pauseTimer);

    await testContext.relaunchApp('10:00');

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'paused', pauses: [buildInterval('09:10', null)] },
    ]);
  });

  it('counts active time only', async () => {
    const testContext = await createContextWithTimer();
    await testContext.runCommandAt('09:10', pauseTimer);
    await testContext.runCommandAt('10:00', resumeTimer);

    await testContext.advanceTime(20 * MINUTE_MS);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'autoStopped', endAt: parseTime('10:20') },
    ]);
  });

  it('is applied on foreground', async () => {
    const { setTime, enterForeground, listEntries } =
      await createContextWithTimer();
    setTime('09:40');

    await enterForeground();

    expect(await listEntries()).toMatchObject([{ state: 'autoStopped' }]);
  });

  it('changes nothing when it is applied twice', async () => {
    const testContext = await createContextWithTimer();
    await testContext.relaunchApp('09:40');
    const entriesAfterLaunch = await testContext.listEntries();

    testContext.setTime('09:50');
    await testContext.dispatchAction(applyDeadlines());

    expect(await testContext.listEntries()).toEqual(entriesAfterLaunch);
  });
});

describe.each(Object.entries({ pauseTimer, resumeTimer, stopTimer }))(
  'a late %s',
  (_name, command) => {
    it('keeps the auto-stop of a timer past its deadline', async () => {
      const testContext = await createContextWithTimer();

      await testContext.runCommandAt('09:40', command);

      expect(await testContext.listEntries()).toMatchObject([
        { state: 'autoStopped', endAt: parseTime('09:30'), pauses: [] },
      ]);
    });

    it('keeps an earlier stop', async () => {
      const testContext = await createContextWithTimer();
      await testContext.runCommandAt('09:10', stopTimer);

      await testContext.runCommandAt('09:10:00.100', command);

      expect(await testContext.listEntries()).toMatchObject([
        { state: 'stopped', endAt: parseTime('09:10'), pauses: [] },
      ]);
    });

    it('resolves to null for a deleted entry', async () => {
      const testContext = await createContext();

      expect(
        await testContext.runCommand(command, { entryId: 'deleted' }),
      ).toBeNull();
    });
  },
);

describe('after the system clock moves back', () => {
  it('stops the timer', async () => {
    const testContext = await createContextWithTimer();

    await testContext.runCommandAt('08:00', stopTimer);

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'stopped' },
    ]);
  });

  it('advances updatedAt by 1 ms', async () => {
    const testContext = await createContextWithTimer();

    const entry = await testContext.runCommandAt('08:00', pauseTimer);

    expect(entry.updatedAt).toBe(parseTime('09:00:00.001'));
  });
});

describe('convertMomentToTimer', () => {
  it('starts a timer with the limit at the time of the moment', async () => {
    const testContext = await createContext();
    const moment = await testContext.runCommand(logMoment, DEEP_WORK);
    testContext.setTime('09:01');

    await testContext.runCommand(convertMomentToTimer, { entryId: moment.id });

    expect(await testContext.listEntries()).toMatchObject([
      { kind: 'timed', autoStopMinutes: 30, ...buildInterval('09:00', null) },
    ]);
  });

  it('rejects an activity that has an open timer', async () => {
    const testContext = await createContextWithTimer();
    const moment = await testContext.runCommand(logMoment, DEEP_WORK);

    await expect(
      testContext.runCommand(convertMomentToTimer, { entryId: moment.id }),
    ).rejects.toMatchObject({ code: 'TIMER_ALREADY_OPEN' });
  });
});
