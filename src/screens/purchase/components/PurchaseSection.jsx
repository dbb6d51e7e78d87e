import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useTheme } from '../../../context/ThemeContext';
import { selectProUnlocked } from '../../../store/purchaseSlice';
import { usePurchaseActions } from '../hooks/usePurchaseActions';
import BuyButton from './BuyButton';
import OfferNotice from './OfferNotice';

const PurchaseSection = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isProUnlocked = useSelector(selectProUnlocked);
  const { isBuying, isRestoring, handleRestore } = usePurchaseActions();

  return (
    <Section title={t('purchase.title')}>
      <ListCard>
        {isProUnlocked ? (
          <ListRow
            icon={faCircleCheck}
            title={t('purchase.owned.title')}
            subtitle={t('purchase.owned.message')}
          />
        ) : (
          <View className="gap-1 pb-3">
            <OfferNotice
              fallback={
                <ListRow
                  icon={faChartLine}
                  title={t('purchase.shortSummary')}
                  subtitle={t('purchase.terms')}
                />
              }
            />
            <BuyButton size="small" />
          </View>
        )}
        <ListRow
          icon={faArrowRotateLeft}
          color="teal"
          title={t(isRestoring ? 'purchase.restoring' : 'purchase.restore')}
          subtitle={t('purchase.restoreHint')}
          trailing={
            isRestoring && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )
          }
          aria-busy={isRestoring}
          disabled={isBuying}
          onPress={handleRestore}
        />
      </ListCard>
    </Section>
  );
};

export default PurchaseSection;
