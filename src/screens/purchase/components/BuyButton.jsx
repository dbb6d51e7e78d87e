import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { useGetProductQuery } from '../../../store/purchaseApi';
import { selectLockReason } from '../../../store/purchaseSlice';
import { usePurchaseActions } from '../hooks/usePurchaseActions';

/** Starts a purchase only once it shows the store's price. */
const BuyButton = ({ size }) => {
  const { t } = useTranslation();
  const { data: product, isError, refetch } = useGetProductQuery();
  const { isBuying, isRestoring, handleBuy } = usePurchaseActions();
  const isPending = useSelector(selectLockReason) === 'pending';

  if (isBuying) {
    return <Button title={t('purchase.buying')} size={size} isBusy />;
  }
  if (isError) {
    return (
      <Button
        title={t('common.retry')}
        variant="tonal"
        size={size}
        onPress={refetch}
      />
    );
  }
  if (!product) {
    return (
      <Button
        title={t('purchase.loadingPrice')}
        variant="tonal"
        size={size}
        isBusy
      />
    );
  }
  // StoreKit does not report a declined request, so Buy remains while pending.
  return (
    <Button
      title={t(isPending ? 'purchase.buyAgain' : 'purchase.buy', {
        price: product.displayPrice,
      })}
      variant={isPending ? 'tonal' : 'primary'}
      size={size}
      disabled={isRestoring}
      onPress={handleBuy}
    />
  );
};

export default BuyButton;
