import { createTestContext, flushPromises } from './createTestContext';

export const BUY_LABEL = 'Buy Pro for €14.99';

export const createPurchaseTestContext = async initialStoreState => {
  const testContext = await createTestContext({
    serviceStates: { purchaseStore: initialStoreState },
  });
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
