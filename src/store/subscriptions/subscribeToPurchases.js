import { purchaseSlice } from '../purchaseSlice';
import { verifyOwnership } from '../purchaseThunks';
import { runInBackground } from '../runInBackground';

/** A refund or an approval while the app is not active can come without an event. */
export const subscribeToPurchases =
  () =>
  (dispatch, _getState, { appState, purchaseStore }) => {
    const refreshOwnership = () => {
      runInBackground('verifyOwnership', dispatch(verifyOwnership()));
    };

    refreshOwnership();
    const unsubscribers = [
      appState.subscribeToForeground(refreshOwnership),
      purchaseStore.subscribeToChanges(refreshOwnership),
    ];

    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      dispatch(purchaseSlice.actions.subscriptionEnded());
    };
  };
