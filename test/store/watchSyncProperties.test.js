import fc from 'fast-check';
import { logMoment } from '../../src/commands/entryCommands';
import {
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '../../src/commands/timerCommands';
import { MINUTE_MS } from '../../src/domain/durations';
import { createFakeClock } from '../fakes/fakeClock';
import { createSimulatedWatch } from '../fakes/simulatedWatch';
import { buildActivity } from '../support/builders';
import { createWatchTestContext } from '../support/createWatchTestContext';

const PROPERTY_OPTIONS = { seed: 20270114, numRuns: 40 };
const ACTIVITIES = [
  buildActivity({ id: 'unlimited' }),
  buildActivity({ id: 'limited', autoStopMinutes: 30 }),
];
const PHONE_COMMANDS = {
  logMoment,
  startTimer,
  pauseTimer,
  resumeTimer,
  stopTimer,
};

const createScenarioArbitrary = devices =>
  fc.record({
    skewMinutes: fc.integer({ min: -45, max: 45 }),
    steps: fc.array(
      fc.record({
        device: fc.constantFrom(...devices),
        actionName: fc.constantFrom(
          'startTimer',
          ...Object.keys(PHONE_COMMANDS),
        ),
        activity: fc.constantFrom(...ACTIVITIES),
        // Indexes into all messages sent so far, which delays, reorders and duplicates them.
        deliveryIndexes: fc.array(fc.nat(), { maxLength: 2 }),
        deliversSnapshot: fc.boolean(),
        elapsedMinutes: fc.integer({ min: 1, max: 20 }),
      }),
      { minLength: 10, maxLength: 30, size: 'max' },
    ),
  });

const runPhoneAction = async (
  { listEntries, runCommand },
  { actionName, activity },
) => {
  const openEntry = (await listEntries()).find(
    entry => entry.activityId === activity.id && entry.endAt === null,
  );
  await runCommand(PHONE_COMMANDS[actionName], {
    activityId: activity.id,
    entryId: openEntry?.id ?? 'none',
  });
};

/** Runs the steps, and then delivers the watch's pending batch. */
const runScenario = async ({ skewMinutes, steps }) => {
  const testContext = await createWatchTestContext({
    now: '02:00',
    records: { activities: ACTIVITIES },
  });
  const { connectionState, receiveMessages, services } = testContext;
  const watchClock = createFakeClock();
  watchClock.state.offsetMs = skewMinutes * MINUTE_MS;
  const watch = createSimulatedWatch({
    clock: watchClock,
    createId: services.crypto.randomUUID,
  });
  watch.applySnapshot(connectionState.snapshot);
  const sentMessages = [];
  const snapshots = [];
  connectionState.subscribeToSnapshots(snapshot => snapshots.push(snapshot));

  for (const step of steps) {
    if (step.device === 'watch') {
      watch[step.actionName](step.activity);
    } else {
      await runPhoneAction(testContext, step);
    }
    if (watch.getPendingMessage() !== null) {
      sentMessages.push(watch.getPendingMessage());
    }
    if (sentMessages.length > 0) {
      await receiveMessages(
        ...step.deliveryIndexes.map(
          index => sentMessages[index % sentMessages.length],
        ),
      );
    }
    if (step.deliversSnapshot) {
      watch.applySnapshot(connectionState.snapshot);
    }
    jest.setSystemTime(Date.now() + step.elapsedMinutes * MINUTE_MS);
  }

  await receiveMessages(...sentMessages.slice(-1));
  watch.applySnapshot(connectionState.snapshot);
  return { ...testContext, watch, sentMessages, snapshots };
};

const assertForScenarios = (devices, assertScenario) =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(devices), assertScenario),
    PROPERTY_OPTIONS,
  );

const NEXT_STATES = {
  stopped: { startTimer: 'running' },
  running: { pauseTimer: 'paused', stopTimer: 'stopped' },
  paused: { resumeTimer: 'running', stopTimer: 'stopped' },
};

/** An oracle that steps through minutes, and shares no code with the app. */
const listActiveMinutes = (steps, activity) => {
  const activeMinutes = [];
  let minute = 0;
  let state = 'stopped';
  let timerMinuteCount = 0;

  for (const step of steps) {
    if (state === 'stopped') {
      timerMinuteCount = 0;
    }
    if (step.activity === activity) {
      state = NEXT_STATES[state][step.actionName] ?? state;
    }
    for (const end = minute + step.elapsedMinutes; minute < end; minute += 1) {
      if (state === 'running') {
        activeMinutes.push(minute);
        timerMinuteCount += 1;
      }
      if (timerMinuteCount === activity.autoStopMinutes) {
        state = 'stopped';
      }
    }
  }
  return activeMinutes;
};

const STOP_STEPS = ACTIVITIES.map(activity => ({
  device: 'watch',
  actionName: 'stopTimer',
  activity,
  deliveryIndexes: [],
  deliversSnapshot: false,
  elapsedMinutes: 60,
}));

describe('watch sync with duplicated, reordered and delayed batches and clock skew', () => {
  it('stores every entry that the watch created, once', () =>
    assertForScenarios(['watch', 'phone'], async scenario => {
      const { listEntries, sentMessages } = await runScenario(scenario);

      const sentIds = new Set(
        sentMessages.flatMap(message =>
          JSON.parse(message).records.map(({ id }) => id),
        ),
      );
      const storedIds = (await listEntries()).map(({ id }) => id);
      expect(storedIds.filter(id => sentIds.has(id))).toHaveLength(
        sentIds.size,
      );
    }));

  it('counts each minute that was logged on the watch once', () =>
    assertForScenarios(['watch'], async scenario => {
      // The oracle has only the watch's clock. A phone whose clock is ahead
      // auto-stops a timer sooner, which its snapshot would reveal.
      const isPhoneAhead = scenario.skewMinutes < 0;
      const steps = [...scenario.steps, ...STOP_STEPS].map(step =>
        isPhoneAhead ? { ...step, deliversSnapshot: false } : step,
      );

      const { readLoggedMinutes } = await runScenario({ ...scenario, steps });

      const expectedMinutes = new Set(
        ACTIVITIES.flatMap(activity => listActiveMinutes(steps, activity)),
      );
      expect(await readLoggedMinutes()).toBe(expectedMinutes.size);
    }));

  it('never has two open timers for one activity', () =>
    assertForScenarios(['watch', 'phone'], async scenario => {
      const { snapshots } = await runScenario(scenario);

      for (const { openEntries } of snapshots) {
        const activityIds = new Set(openEntries.map(entry => entry.activityId));
        expect(openEntries).toHaveLength(activityIds.size);
      }
    }));

  it('changes no entry when every batch is delivered again in reverse', () =>
    assertForScenarios(['watch', 'phone'], async scenario => {
      const { listEntries, receiveMessages, sentMessages } =
        await runScenario(scenario);
      const entries = await listEntries();

      for (const message of sentMessages.reverse()) {
        await receiveMessages(message);
      }

      expect(await listEntries()).toEqual(entries);
    }));

  it('leaves the watch without pending changes', () =>
    assertForScenarios(['watch', 'phone'], async scenario => {
      const { watch } = await runScenario(scenario);

      expect(watch.state.pendingRecords).toEqual([]);
    }));
});
