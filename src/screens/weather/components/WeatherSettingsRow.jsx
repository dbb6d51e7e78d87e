import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useSetting } from '../../../hooks/useSettings';

const WeatherSettingsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useSetting('weatherConfig');

  return (
    <ListRow
      icon={faCloudSun}
      color="amber"
      title={t('weatherSettings.title')}
      subtitle={
        config === null
          ? t('weatherSettings.off')
          : (config.cityName ?? t('weatherSettings.approx'))
      }
      onPress={() => navigation.navigate('WeatherSettings')}
    />
  );
};

export default WeatherSettingsRow;
