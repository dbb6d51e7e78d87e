import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const FocusScreen = () => {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<ScreenHeader title={t('tabs.focus')} />} />;
};

export default FocusScreen;
