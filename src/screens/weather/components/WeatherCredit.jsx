import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { CREDIT_URLS } from '../../../constants/creditUrls';
import { useServices } from '../../../context/ServicesContext';
import { runWithErrorToast } from '../../../utils/toasts';

/** The weather data's licence requires this link beside each display. */
const WeatherCredit = () => {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <Touchable
      role="link"
      label={t('weatherSettings.credit')}
      className="min-h-[44px] justify-center self-center"
      onPress={() =>
        runWithErrorToast(() => linking.openUrl(CREDIT_URLS.openMeteo))
      }
    >
      <AppText variant="caption" tone="muted" className="text-center underline">
        {t('weatherSettings.credit')}
      </AppText>
    </Touchable>
  );
};

export default WeatherCredit;
