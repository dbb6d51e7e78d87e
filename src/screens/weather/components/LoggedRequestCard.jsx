import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { getLocalDate } from '../../../domain/localTime';

const LoggedRequestCard = ({ request: { requestedAt, host, parameters } }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const { formatDay, formatRelativeDay, formatTime } = useFormatters();

  const details = {
    recipient: host,
    position: t('networkLog.coordinates', parameters),
    dates: t('networkLog.dateRange', {
      from: formatDay(parameters.start_date, 'short'),
      to: formatDay(parameters.end_date, 'short'),
    }),
  };

  return (
    <Card accessible tabIndex={0} className="mt-3 gap-1">
      <AppText variant="label">
        {t('networkLog.requestedAt', {
          day: formatRelativeDay(
            getLocalDate(clock, timeZone, requestedAt),
            'medium',
          ),
          time: formatTime(requestedAt),
        })}
      </AppText>
      {Object.entries(details).map(([name, value]) => (
        <View key={name} className="flex-row justify-between gap-4">
          <AppText variant="caption" tone="muted">
            {t(`networkLog.details.${name}`)}
          </AppText>
          <AppText variant="caption" className="shrink text-right">
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default LoggedRequestCard;
