import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const InsightsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar header={<ScreenHeader title={t('tabs.insights')} />} />
  );
};

export default InsightsScreen;
