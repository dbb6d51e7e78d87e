import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const HistoryScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar header={<ScreenHeader title={t('tabs.history')} />} />
  );
};

export default HistoryScreen;
