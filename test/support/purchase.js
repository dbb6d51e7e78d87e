import { createTestContext, flushPromises } from './createTestContext';

export const BUY_LABEL = 'Buy Pro for €14.99';

/** Returns the options that launch the app with this state of the fake store. */
export const buildStoreOptions = storeState => ({
  configureServices: ({ purchaseStore }) => {
    Object.assign(purchaseStore.state, storeState);
  },
});

export const createPurchaseTestContext = async initialStoreState => {
  const testContext = await createTestContext(
    buildStoreOptions(initialStoreState),
  );
  const storeState = testContext.services.purchaseStore.state;

  return {
    ...testContext,
    storeState,
    getPurchase: () => testContext.getState().purchase.record,
    emitStoreChange: () => testContext.runStep(storeState.emitChange),
    /** Delays the store's answer to `startCall`, and to no later call. */
    startSlowCall: async startCall => {
      storeState.connection = 'slow';
      startCall();
      await flushPromises();
      storeState.connection = 'available';
    },
  };
};
