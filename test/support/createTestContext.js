import { ENTRY_TABLE } from '../../src/database/entryRepository';
import { FOCUS_SESSION_TABLE } from '../../src/database/focusSessionRepository';
import { selectRecords } from '../../src/database/records';
import { createAppRuntime } from '../../src/store/createAppRuntime';
import { executeCommand } from '../../src/store/executeCommand';
import { registerNotificationActions } from '../../src/store/registerNotificationActions';
import { runInTransaction } from '../../src/store/runInTransaction';
import { createFakeServices } from '../fakes/createFakeServices';
import { parseTime } from './builders';
import { seedStorage } from './seedStorage';

/** Resolves when every pending promise callback has run. */
export const flushPromises = () =>
  new Promise(jest.requireActual('timers').setImmediate);

export const createTestServices = async ({
  now = '14:30',
  timeZone,
  settings,
  records,
  serviceStates = {},
  configureServices,
}) => {
  jest.useFakeTimers({
    now: parseTime(now),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const services = createFakeServices(timeZone);
  await seedStorage(services.storage, { settings, records });
  for (const [serviceName, state] of Object.entries(serviceStates)) {
    Object.assign(services[serviceName].state, state);
  }
  await configureServices?.(services);
  return services;
};

/** `runStep(callback)` runs each action that can change the app's state. */
export const createContextForServices = (services, runStep) => {
  const runtime = createAppRuntime(services);
  registerNotificationActions(runtime);

  const getStore = () => runtime.getState().store;
  const dispatchAction = action => runStep(() => getStore().dispatch(action));
  const readDatabase = callback =>
    getStore().dispatch(runInTransaction(callback));
  const listRecords = (table, orderColumn = 'rowid') =>
    readDatabase(({ transaction }) =>
      selectRecords(
        transaction,
        table,
        `SELECT * FROM ${table.name} ORDER BY ${orderColumn}`,
      ),
    );

  return {
    services,
    runtime,
    runStep,
    dispatchAction,
    readDatabase,
    listRecords,
    getState: () => getStore().getState(),
    runCommand: (command, input) =>
      dispatchAction(executeCommand(command, input)),
    listEntries: () => listRecords(ENTRY_TABLE, 'start_at'),
    listFocusSessions: () => listRecords(FOCUS_SESSION_TABLE, 'start_at'),
    /** Sets the system clock without running timeouts. */
    setTime: time => jest.setSystemTime(parseTime(time)),
    /** Advances the system clock, and runs the timeouts that become due. */
    advanceTime: durationMs =>
      runStep(() => jest.advanceTimersByTimeAsync(durationMs)),
    enterForeground: () => runStep(services.appState.state.enterForeground),
    enterBackground: () => runStep(services.appState.state.enterBackground),
    /** Closes the store, and opens a new one on the same storage at `time`. */
    relaunchApp: async time => {
      await runStep(runtime.closeStore);
      jest.setSystemTime(parseTime(time));
      await runStep(runtime.openStore);
    },
  };
};

export const runAndFlush = async callback => {
  try {
    return await callback();
  } finally {
    await flushPromises();
  }
};

/**
 * Opens the real store over real SQLite, with fake services and fake timers.
 *
 * @param {object} [options]
 * @param {string} [options.now] An argument of `parseTime`.
 * @param {string} [options.timeZone]
 * @param {object} [options.settings]
 * @param {object} [options.records] Arrays by type, as `seedStorage` takes them.
 * @param {object} [options.serviceStates] Overrides of each fake's `state`, by service name.
 * @param {(services: object) => void} [options.configureServices] Runs before launch.
 */
export const createTestContext = async (options = {}) => {
  const testContext = createContextForServices(
    await createTestServices(options),
    runAndFlush,
  );
  await runAndFlush(testContext.runtime.openStore);
  return testContext;
};
