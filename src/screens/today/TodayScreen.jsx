import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const TodayScreen = () => {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<ScreenHeader title={t('tabs.today')} />} />;
};

export default TodayScreen;
