import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext';
import { selectActiveMethodName } from '../../../store/purchaseSlice';
import { buyPro, restorePro } from '../../../store/purchaseThunks';
import {
  runWithErrorToast,
  showInfoToast,
  showSuccessToast,
} from '../../../utils/toasts';

/** Returns the handlers of Buy and Restore, which show each outcome as a toast. */
export const usePurchaseActions = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const activeMethodName = useSelector(selectActiveMethodName);

  const runRequest = async (thunk, outcomesKey) => {
    const { value: status } = await runWithErrorToast(() => dispatch(thunk));
    if (status === 'owned') {
      haptics.playSuccess();
      showSuccessToast(t(`${outcomesKey}.owned`));
    } else if (status) {
      showInfoToast(t(`${outcomesKey}.${status}`));
    }
  };

  return {
    isBuying: activeMethodName === 'buy',
    isRestoring: activeMethodName === 'restore',
    handleBuy: () => {
      runRequest(buyPro(), 'purchase.buyOutcomes');
    },
    handleRestore: () => {
      runRequest(restorePro(), 'purchase.restoreOutcomes');
    },
  };
};
