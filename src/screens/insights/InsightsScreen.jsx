import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { selectProUnlocked } from '../../store/purchaseSlice';
import ProGate from '../purchase/ProGate';
import LinkedCharts from './components/LinkedCharts';

const InsightsScreen = () => {
  const { t } = useTranslation();
  const isProUnlocked = useSelector(selectProUnlocked);

  if (isProUnlocked) {
    return <LinkedCharts />;
  }
  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader
          caption={t('insights.lockedCaption')}
          title={t('tabs.insights')}
        />
      }
    >
      <ProGate />
    </Screen>
  );
};

export default InsightsScreen;
