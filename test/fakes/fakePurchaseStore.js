import { createEmitter } from './createEmitter';

export const createFakePurchaseStore = () => {
  const changes = createEmitter();
  const state = { ownership: 'notOwned' };

  return {
    state,
    isOwned: async () => ({ status: state.ownership, transactionId: null }),
    subscribeToChanges: changes.addListener,
  };
};
