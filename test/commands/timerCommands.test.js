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

const createApp = () =>
  createTestContext({
    now: '09:00',
    records: buildRecords({ autoStopMinutes: 30 }),
  });

/** Starts Deep work at 09:00, with a 30-minute limit. */
const createAppWithTimer = async () => {
  const app = await createApp();
  const entry = await app.runCommand(startTimer, DEEP_WORK);
  const runCommandAt = (time, command) => {
    app.setTime(time);
    return app.runCommand(command, { entryId: entry.id });
  };
  return { ...app, runCommandAt };
};

describe('startTimer', () => {
  it('creates one entry for concurrent starts of one activity', async () => {
    const app = await createApp();

    await Promise.all([
      app.runCommand(startTimer, DEEP_WORK),
      app.runCommand(startTimer, DEEP_WORK),
    ]);

    expect(await app.listEntries()).toHaveLength(1);
  });

  it('runs timers of different activities at once', async () => {
    const app = await createAppWithTimer();

    await app.runCommand(startTimer, { activityId: 'meeting' });

    expect(await app.listEntries()).toMatchObject([
      { state: 'running' },
      { state: 'running' },
    ]);
  });

  it('rejects an activity that does not exist', async () => {
    const app = await createApp();

    await expect(
      app.runCommand(startTimer, { activityId: 'deleted' }),
    ).rejects.toMatchObject({ code: 'ACTIVITY_NOT_FOUND' });
  });
});

describe('the auto-stop limit', () => {
  it('does not stop a timer that was paused before it', async () => {
    const app = await createAppWithTimer();
    await app.runCommandAt('09:10', pauseTimer);

    await app.relaunchApp('10:00');

    expect(await app.listEntries()).toMatchObject([
      { state: 'paused', pauses: [buildInterval('09:10', null)] },
    ]);
  });

  it('counts active time only', async () => {
    const app = await createAppWithTimer();
    await app.runCommandAt('09:10', pauseTimer);
    await app.runCommandAt('10:00', resumeTimer);

    await app.advanceTime(20 * MINUTE_MS);

    expect(await app.listEntries()).toMatchObject([
      { state: 'autoStopped', endAt: parseTime('10:20') },
    ]);
  });

  it('changes nothing when it is applied twice', async () => {
    const app = await createAppWithTimer();
    await app.relaunchApp('09:40');
    const entriesAfterLaunch = await app.listEntries();

    app.setTime('09:50');
    await app.dispatchAction(applyDeadlines());

    expect(await app.listEntries()).toEqual(entriesAfterLaunch);
  });
});

describe.each(Object.entries({ pauseTimer, resumeTimer, stopTimer }))(
  'a late %s',
  (_name, command) => {
    it('keeps the auto-stop of a timer past its deadline', async () => {
      const app = await createAppWithTimer();

      await app.runCommandAt('09:40', command);

      expect(await app.listEntries()).toMatchObject([
        { state: 'autoStopped', endAt: parseTime('09:30'), pauses: [] },
      ]);
    });

    it('keeps an earlier stop', async () => {
      const app = await createAppWithTimer();
      await app.runCommandAt('09:10', stopTimer);

      await app.runCommandAt('09:10:00.100', command);

      expect(await app.listEntries()).toMatchObject([
        { state: 'stopped', endAt: parseTime('09:10'), pauses: [] },
      ]);
    });

    it('resolves to null for a deleted entry', async () => {
      const app = await createApp();

      expect(await app.runCommand(command, { entryId: 'deleted' })).toBeNull();
    });
  },
);

describe('after the system clock moves back', () => {
  it('stops the timer', async () => {
    const app = await createAppWithTimer();

    await app.runCommandAt('08:00', stopTimer);

    expect(await app.listEntries()).toMatchObject([{ state: 'stopped' }]);
  });

  it('advances updatedAt by 1 ms', async () => {
    const app = await createAppWithTimer();

    const entry = await app.runCommandAt('08:00', pauseTimer);

    expect(entry.updatedAt).toBe(parseTime('09:00:00.001'));
  });
});

describe('convertMomentToTimer', () => {
  it('starts a timer with the limit at the time of the moment', async () => {
    const app = await createApp();
    const moment = await app.runCommand(logMoment, DEEP_WORK);
    app.setTime('09:01');

    await app.runCommand(convertMomentToTimer, { entryId: moment.id });

    expect(await app.listEntries()).toMatchObject([
      { kind: 'timed', autoStopMinutes: 30, ...buildInterval('09:00', null) },
    ]);
  });

  it('rejects an activity that has an open timer', async () => {
    const app = await createAppWithTimer();
    const moment = await app.runCommand(logMoment, DEEP_WORK);

    await expect(
      app.runCommand(convertMomentToTimer, { entryId: moment.id }),
    ).rejects.toMatchObject({ code: 'TIMER_ALREADY_OPEN' });
  });
});
