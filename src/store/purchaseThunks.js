import { getNextPurchase, hasSameOwnership } from '../domain/purchase';
import {
  PURCHASE_STORAGE_KEY,
  purchaseSlice,
  selectActiveMethodName,
} from './purchaseSlice';
import { runInBackground } from './runInBackground';

const { activeMethodChanged, answerAccepted, sequenceNumberIssued } =
  purchaseSlice.actions;

const issueSequenceNumber = () => (dispatch, getState) => {
  dispatch(sequenceNumberIssued());
  return getState().purchase.lastSequenceNumber;
};

const savePurchase = async (keyValueStorage, record) =>
  keyValueStorage.setItem(PURCHASE_STORAGE_KEY, record);

/** Ignores an `answer` that is older than the one last accepted. */
const applyAnswer =
  (answer, sequenceNumber) =>
  (dispatch, getState, { clock, keyValueStorage }) => {
    const { purchase } = getState();
    if (sequenceNumber < purchase.minSequenceNumber) {
      return;
    }
    const now = clock.getCurrentTime();
    const record = getNextPurchase(purchase.record, answer, now);
    dispatch(answerAccepted({ record, sequenceNumber }));

    // Each foreground event verifies, and usually has no change to write.
    if (
      answer.methodName === 'isOwned' &&
      hasSameOwnership(purchase.record, record)
    ) {
      return;
    }
    // A full disk must not report a paid purchase as failed.
    runInBackground('savePurchase', savePurchase(keyValueStorage, record));
  };

/** Asks the store without a prompt. While it is unreachable, its last answer holds. */
export const verifyOwnership =
  () =>
  async (dispatch, _getState, { purchaseStore }) => {
    const sequenceNumber = dispatch(issueSequenceNumber());
    try {
      const ownership = await purchaseStore.isOwned();
      dispatch(
        applyAnswer({ methodName: 'isOwned', ownership }, sequenceNumber),
      );
    } catch (error) {
      if (error.code !== 'STORE_UNAVAILABLE') {
        throw error;
      }
    }
  };

/** Resolves to the Ownership's status, or to null if another call is active. */
const requestOwnership =
  methodName =>
  async (dispatch, getState, { purchaseStore }) => {
    if (selectActiveMethodName(getState()) !== null) {
      return null;
    }
    const startSequenceNumber = dispatch(issueSequenceNumber());
    dispatch(activeMethodChanged(methodName));
    try {
      const ownership = await purchaseStore[methodName]();
      // A purchase dates from the closing of the store's dialog, so it is newer
      // than each verification that started while the dialog was open.
      const sequenceNumber =
        ownership.status === 'notOwned'
          ? startSequenceNumber
          : dispatch(issueSequenceNumber());
      if (ownership.status !== 'cancelled') {
        dispatch(applyAnswer({ methodName, ownership }, sequenceNumber));
      }
      return ownership.status;
    } finally {
      dispatch(activeMethodChanged(null));
    }
  };

export const buyPro = () => requestOwnership('buy');

export const restorePro = () => requestOwnership('restore');
