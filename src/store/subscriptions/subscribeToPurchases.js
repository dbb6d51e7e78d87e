import { verifyOwnership } from '../purchaseSlice';
import { runInBackground } from '../runInBackground';

export const subscribeToPurchases =
  () =>
  (dispatch, _getState, { purchaseStore }) => {
    const refreshOwnership = () =>
      runInBackground('verifyOwnership', dispatch(verifyOwnership()));

    refreshOwnership();
    return purchaseStore.subscribeToChanges(refreshOwnership);
  };
