import { createSlice } from '@reduxjs/toolkit';

const STORAGE_KEY = 'purchase';
const NO_PURCHASE = {
  proUnlocked: false,
  transactionId: null,
  verifiedAt: null,
};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: NO_PURCHASE,
  reducers: { purchaseChanged: (_purchase, action) => action.payload },
});

export const selectProUnlocked = state => state.purchase.proUnlocked;

export const readStoredPurchase = keyValueStorage =>
  keyValueStorage.getItem(STORAGE_KEY) ?? NO_PURCHASE;

export const verifyOwnership =
  () =>
  async (dispatch, _getState, { clock, keyValueStorage, purchaseStore }) => {
    const { status, transactionId } = await purchaseStore.isOwned();
    const purchase = {
      proUnlocked: status === 'owned',
      transactionId,
      verifiedAt: clock.getCurrentTime(),
    };
    keyValueStorage.setItem(STORAGE_KEY, purchase);
    dispatch(purchaseSlice.actions.purchaseChanged(purchase));
  };
