import { AppError } from '../../src/domain/AppError';
import { createEmitter } from './createEmitter';

export const SLOW_STORE_DELAY_MS = 20000;

const createOwnership = status => ({
  status,
  transactionId: status === 'owned' ? 'transaction-1' : null,
});

export const createFakePurchaseStore = () => {
  const changes = createEmitter();
  const purchases = createEmitter();
  const state = {
    /** @type {'notOwned' | 'pending' | 'owned'} */
    ownership: 'notOwned',
    /** @type {'available' | 'slow' | 'unreachable'} */
    connection: 'available',
    /** @type {'owned' | 'pending' | 'cancelled' | 'failed'} */
    dialogOutcome: 'owned',
    /** Play Billing lists a pending purchase, and StoreKit does not. */
    listsPending: true,
    emitChange: changes.emitEvent,
    subscribeToPurchases: purchases.addListener,
  };

  /** `response` is computed before the delay, so a slow one can be stale. */
  const sendResponse = async (response, errorCode = 'STORE_UNAVAILABLE') => {
    if (state.connection === 'unreachable') {
      throw new AppError(errorCode, 'state.connection is unreachable');
    }
    if (state.connection === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_STORE_DELAY_MS));
    }
    return response;
  };

  const readOwnership = () => {
    const isUnlisted = state.ownership === 'pending' && !state.listsPending;
    return createOwnership(isUnlisted ? 'notOwned' : state.ownership);
  };

  return {
    state,
    getProduct: () => sendResponse({ displayPrice: '€14.99' }),
    buy: async () => {
      const outcome = await sendResponse(
        state.dialogOutcome,
        'PURCHASE_FAILED',
      );
      if (outcome === 'failed') {
        throw new AppError('PURCHASE_FAILED', 'state.dialogOutcome is failed');
      }
      if (outcome !== 'cancelled') {
        state.ownership = outcome;
        purchases.emitEvent(outcome);
      }
      return createOwnership(outcome);
    },
    restore: () =>
      sendResponse(
        state.dialogOutcome === 'cancelled'
          ? createOwnership('cancelled')
          : readOwnership(),
      ),
    isOwned: () => sendResponse(readOwnership()),
    subscribeToChanges: changes.addListener,
  };
};
