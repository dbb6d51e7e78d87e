import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import RingIllustration from '../../../components/RingIllustration';
import { usePurchaseActions } from '../hooks/usePurchaseActions';
import BuyButton from './BuyButton';
import OfferNotice from './OfferNotice';

const OfferCard = () => {
  const { t } = useTranslation();
  const { isBuying, isRestoring, handleRestore } = usePurchaseActions();

  return (
    <Card style={{ padding: 4 }}>
      <View className="flex-row items-center gap-3 rounded-[20px] bg-primaryContainer px-3 py-2.5">
        <RingIllustration size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="headline">
            {t('purchase.title')}
          </AppText>
          <AppText variant="caption" weight="semibold" tone="primary">
            {t('purchase.terms')}
          </AppText>
        </View>
      </View>
      <View className="gap-1 px-3 pt-0.5">
        <OfferNotice
          fallback={
            <AppText tone="secondary" className="py-2">
              {t('purchase.summary')}
            </AppText>
          }
        />
        <BuyButton />
        <Button
          title={t(isRestoring ? 'purchase.restoring' : 'purchase.restore')}
          variant="text"
          size="small"
          isBusy={isRestoring}
          disabled={isBuying}
          onPress={handleRestore}
        />
      </View>
    </Card>
  );
};

export default OfferCard;
