import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { createSerialQueue } from '../utils/createSerialQueue';
import { databaseApi } from './databaseApi';
import { externalApi } from './externalApi';
import { purchaseSlice, readStoredPurchase } from './purchaseSlice';
import { readStoredSettings, settingsSlice } from './settingsSlice';

/** `services` includes the opened storage, and is every thunk's third argument. */
export const createAppStore = services =>
  configureStore({
    reducer: combineSlices(
      settingsSlice,
      purchaseSlice,
      databaseApi,
      externalApi,
    ),
    preloadedState: {
      settings: readStoredSettings(services.keyValueStorage),
      purchase: readStoredPurchase(services.keyValueStorage),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { ...services, enqueueEffects: createSerialQueue() },
        },
        // Both checks traverse every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(databaseApi.middleware, externalApi.middleware),
    // The default waits for an animation frame before it renders a query result.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
