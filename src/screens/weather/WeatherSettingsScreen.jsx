import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import RadioRow from '../../components/RadioRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { usePermission } from '../../hooks/usePermission';
import { useSetting } from '../../hooks/useSettings';
import {
  setWeatherConfig,
  setWeatherToCurrentPosition,
} from '../../store/weatherConfig';
import { runWithErrorToast } from '../../utils/toasts';
import WeatherCredit from './components/WeatherCredit';

const WeatherSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const config = useSetting('weatherConfig');
  const location = usePermission('locationSource');
  const [isLocating, setIsLocating] = useState(false);

  const mode = config === null ? 'off' : config.mode;
  const locationSubtitle =
    mode === 'approx'
      ? t('weatherSettings.position', config)
      : t('weatherSettings.approxHint');

  const handleUseLocation = async () => {
    setIsLocating(true);
    await runWithErrorToast(() => dispatch(setWeatherToCurrentPosition()));
    setIsLocating(false);
  };

  return (
    <Screen header={<DetailHeader title={t('weatherSettings.title')} />}>
      <Notice
        icon={faShieldHalved}
        color="primary"
        title={t('weatherSettings.privacyTitle')}
        message={t('weatherSettings.privacyMessage')}
      />
      <Section title={t('weatherSettings.source')}>
        <ListCard role="radiogroup" aria-label={t('weatherSettings.source')}>
          <RadioRow
            icon={faLocationArrow}
            color="blue"
            title={t('weatherSettings.approx')}
            subtitle={
              isLocating ? t('weatherSettings.locating') : locationSubtitle
            }
            isSelected={mode === 'approx'}
            disabled={isLocating}
            onPress={handleUseLocation}
          />
          <RadioRow
            icon={faCity}
            color="amber"
            title={t('weatherSettings.city')}
            subtitle={
              mode === 'city' ? config.cityName : t('weatherSettings.cityHint')
            }
            isSelected={mode === 'city'}
            disabled={isLocating}
            onPress={() => navigation.navigate('CitySearch')}
          />
          <RadioRow
            icon={faBan}
            color="slate"
            title={t('weatherSettings.off')}
            subtitle={t('weatherSettings.offHint')}
            isSelected={mode === 'off'}
            disabled={isLocating}
            onPress={() =>
              runWithErrorToast(() => dispatch(setWeatherConfig(null)))
            }
          />
        </ListCard>
      </Section>
      {location.status === 'denied' && (
        <Notice
          icon={faLocationArrow}
          title={t('weatherSettings.deniedTitle')}
          message={t('weatherSettings.deniedMessage')}
        >
          <Button
            title={t('common.openSettings')}
            variant="secondary"
            size="small"
            onPress={location.openSettings}
          />
        </Notice>
      )}
      <WeatherCredit />
    </Screen>
  );
};

export default WeatherSettingsScreen;
