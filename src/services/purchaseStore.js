import { NativeEventEmitter, NativeModules } from 'react-native';

const PRODUCT_ID = 'app.hourgrove.pro';

/**
 * @typedef {object} Ownership
 * @property {'owned' | 'notOwned' | 'pending' | 'cancelled'} status
 *   'cancelled' means that the user closed the store's dialog.
 * @property {string | null} transactionId
 *
 * @typedef {object} Store Each call rejects when the store gives no answer. The
 *   error's `code` is 'STORE_UNAVAILABLE' or 'PURCHASE_FAILED'.
 * @property {() => Promise<{ displayPrice: string }>} getProduct
 * @property {() => Promise<Ownership>} buy
 * @property {() => Promise<Ownership>} restore Can ask the user to sign in.
 * @property {() => Promise<Ownership>} isOwned Never prompts. StoreKit does not
 *   list pending purchases, so on iOS they are 'notOwned' here.
 * @property {(listener: () => void) => () => void} subscribeToChanges Reports
 *   approvals, refunds and purchases on other devices.
 */

/** @returns {Store} */
export const createPurchaseStore = () => {
  const { HourgroveStore } = NativeModules;

  return {
    getProduct: () => HourgroveStore.getProduct(PRODUCT_ID),
    buy: () => HourgroveStore.buyProduct(PRODUCT_ID),
    restore: () => HourgroveStore.restoreProduct(PRODUCT_ID),
    isOwned: () => HourgroveStore.getOwnership(PRODUCT_ID),
    subscribeToChanges: listener => {
      const emitter = new NativeEventEmitter(HourgroveStore);
      const subscription = emitter.addListener('ownershipChanged', listener);
      return () => subscription.remove();
    },
  };
};
