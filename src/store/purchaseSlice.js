import { createSlice } from '@reduxjs/toolkit';
import { NO_PURCHASE } from '../domain/purchase';

export const PURCHASE_STORAGE_KEY = 'purchase';

// Only `record` is stored. Sequence numbers order answers that arrive out of order.
const INITIAL_STATE = {
  record: NO_PURCHASE,
  activeMethodName: null,
  lastSequenceNumber: 0,
  minSequenceNumber: 0,
};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: INITIAL_STATE,
  reducers: {
    sequenceNumberIssued: state => {
      state.lastSequenceNumber += 1;
    },
    answerAccepted: (state, { payload: { record, sequenceNumber } }) => {
      state.record = record;
      state.minSequenceNumber = sequenceNumber;
    },
    activeMethodChanged: (state, { payload: methodName }) => {
      state.activeMethodName = methodName;
    },
    // Storage closes next, so no outstanding answer may be written to it.
    subscriptionEnded: state => {
      state.minSequenceNumber = Infinity;
    },
  },
});

export const selectProUnlocked = state => state.purchase.record.proUnlocked;

export const selectLockReason = state => state.purchase.record.lockReason;

/** Returns 'buy' or 'restore' while the user waits for that call, or null. */
export const selectActiveMethodName = state => state.purchase.activeMethodName;

export const readStoredPurchase = keyValueStorage => ({
  ...INITIAL_STATE,
  record: keyValueStorage.getItem(PURCHASE_STORAGE_KEY) ?? NO_PURCHASE,
});
