import { seedStorage } from '../test/support/seedStorage';
import { createCrowdedData } from './sampleData/createCrowdedData';
import { createSampleData, LARGE_HISTORY } from './sampleData/createSampleData';

const SAMPLE_DAY_COUNT = 122;
const PERMISSION_SERVICE_NAMES = [
  'notifier',
  'healthSource',
  'calendarSource',
  'locationSource',
];

const DATA_SCENARIOS = {
  sample: clock => createSampleData({ clock, dayCount: SAMPLE_DAY_COUNT }),
  large: (clock, seed) => createSampleData({ clock, seed, ...LARGE_HISTORY }),
  crowded: createCrowdedData,
};
const SCENARIO_NAMES = ['fresh', 'empty', ...Object.keys(DATA_SCENARIOS)];

const applyScenario = async (services, controls, parameters) => {
  const name = parameters.get('scenario');
  if (!SCENARIO_NAMES.includes(name)) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES}, received ${name}`,
    );
  }

  localStorage.clear();
  await services.storage.eraseStorage();

  if (name === 'empty') {
    await seedStorage(services.storage, {});
  }
  if (name in DATA_SCENARIOS) {
    const seed = parameters.has('seed')
      ? Number(parameters.get('seed'))
      : undefined;
    await seedStorage(
      services.storage,
      DATA_SCENARIOS[name](services.clock, seed),
    );
    for (const serviceName of PERMISSION_SERVICE_NAMES) {
      controls.setServiceState(serviceName, { permissionStatus: 'granted' });
    }
  }
};

/** Applies the URL's parameters and removes them, so that a reload is a relaunch. */
export const applyUrlScenario = async (services, controls) => {
  const parameters = new URLSearchParams(window.location.search);

  if (parameters.has('scenario')) {
    await applyScenario(services, controls, parameters);
  }
  if (parameters.get('pro') === '1') {
    controls.setServiceState('purchaseStore', { ownership: 'owned' });
  }
  controls.restoreServiceStates();
  window.history.replaceState(null, '', window.location.pathname);
};
