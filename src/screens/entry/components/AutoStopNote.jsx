import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';
import { getAutoStopDeadline } from '../../../domain/timers';

/** An earlier start also moves the deadline, possibly into the past. */
const AutoStopNote = ({ entry }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const deadline = getAutoStopDeadline(entry);

  return (
    deadline !== null && (
      <AppText variant="caption" tone="muted" className="-mt-2 px-1">
        {t('entry.autoStop', { time: formatTime(deadline, entry.timeZone) })}
      </AppText>
    )
  );
};

export default AutoStopNote;
