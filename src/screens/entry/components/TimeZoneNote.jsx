import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useDevice } from '../../../context/DeviceContext';
import { getZoneCity } from '../../../localization/getZoneCity';

/** Names `timeZone` if it is not the device's. */
const TimeZoneNote = ({ timeZone }) => {
  const { t } = useTranslation();
  const device = useDevice();

  if (timeZone === device.timeZone) {
    return null;
  }

  return (
    <AppText variant="caption" tone="muted" className="px-1">
      {t('entry.timeZone', { city: getZoneCity(timeZone) })}
    </AppText>
  );
};

export default TimeZoneNote;
