import { MINUTE_MS } from '../src/domain/durations';

const STORAGE_KEY = 'serviceStates';

/** Changes the `state` of fake services, and restores those changes on reload. */
export const createPreviewControls = services => {
  const readSavedStates = () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');

  const restoreServiceStates = () => {
    for (const [serviceName, changes] of Object.entries(readSavedStates())) {
      Object.assign(services[serviceName].state, changes);
    }
  };

  const setServiceState = (serviceName, changes) => {
    const savedStates = readSavedStates();
    savedStates[serviceName] = { ...savedStates[serviceName], ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(savedStates));
    Object.assign(services[serviceName].state, changes);
    // On a phone, permissions and device settings change while the app is in the
    // background, so the app reads them again on foreground.
    services.appState.state.enterForeground();
  };

  const advanceClock = minuteCount =>
    setServiceState('clock', {
      offsetMs: services.clock.state.offsetMs + minuteCount * MINUTE_MS,
    });

  // A store account outlives the page, so a purchase is restored on reload too.
  services.purchaseStore.state.subscribeToPurchases(ownership =>
    setServiceState('purchaseStore', { ownership }),
  );

  return { services, restoreServiceStates, setServiceState, advanceClock };
};
