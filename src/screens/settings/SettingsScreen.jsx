import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar header={<ScreenHeader title={t('tabs.settings')} />} />
  );
};

export default SettingsScreen;
