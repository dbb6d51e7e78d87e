import { ensureInstallation } from '../database/installationRepository';
import { migrateDatabase } from '../database/migrateDatabase';
import { createAppStore } from './createAppStore';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { applyDeadlines } from './executeCommand';
import { runInBackground } from './runInBackground';
import { subscribeToDeadlines } from './subscriptions/subscribeToDeadlines';
import { subscribeToForeground } from './subscriptions/subscribeToForeground';
import { subscribeToPurchases } from './subscriptions/subscribeToPurchases';
import { subscribeToSettings } from './subscriptions/subscribeToSettings';
import { subscribeToWatch } from './subscriptions/subscribeToWatch';

/** Each returns a thunk, which returns the function that unsubscribes. */
const SUBSCRIPTIONS = [
  subscribeToDeadlines,
  subscribeToForeground,
  subscribeToSettings,
  subscribeToPurchases,
  subscribeToWatch,
];

const waitForEffects =
  () =>
  (_dispatch, _getState, { enqueueEffects }) =>
    enqueueEffects(() => null);

/**
 * Opens and migrates storage, and starts a store on it. `stopStore` removes its
 * subscriptions, waits for running side effects and closes storage.
 */
export const openAppStore = async services => {
  const storage = await services.storage.openStorage();
  await migrateDatabase(storage.database);
  const { deviceId } = await storage.database.runTransaction(transaction =>
    ensureInstallation(transaction, services.crypto.randomUUID),
  );

  const store = createAppStore({ ...services, ...storage, deviceId });
  // Transactions are serial, so this write precedes the first screen's queries.
  // A full disk must not prevent reading or exporting.
  runInBackground('applyDeadlines', store.dispatch(applyDeadlines()));
  runInBackground('deleteUnusedFiles', store.dispatch(deleteUnusedFiles()));
  const unsubscribers = SUBSCRIPTIONS.map(subscribe =>
    store.dispatch(subscribe()),
  );

  const stopStore = async () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    await store.dispatch(waitForEffects());
    await services.storage.closeStorage();
  };

  return { store, stopStore };
};
