import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { DATA_ONLY_OPTIONS } from '../../../hooks/queryOptions';
import { usePermission } from '../../../hooks/usePermission';
import { useCanScheduleExactAlarmsQuery } from '../../../store/notifierApi';
import { runWithErrorToast } from '../../../utils/toasts';

const NOTICE_ICONS = {
  undetermined: faBell,
  denied: faBellSlash,
  inexact: faClock,
};

/** Explains how to enable alerts. Renders nothing if they arrive on time. */
const NotificationNotice = () => {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const permission = usePermission('notifier');
  const { data: canScheduleExactAlarms } = useCanScheduleExactAlarmsQuery(
    undefined,
    DATA_ONLY_OPTIONS,
  );

  const isInexact =
    permission.status === 'granted' && canScheduleExactAlarms === false;
  const status = isInexact ? 'inexact' : permission.status;
  if (!(status in NOTICE_ICONS)) {
    return null;
  }

  const handlePress = () =>
    isInexact
      ? runWithErrorToast(notifier.openAlarmSettings)
      : permission.requestAccess();

  return (
    <Notice
      icon={NOTICE_ICONS[status]}
      title={t(`focus.alerts.${status}.title`)}
      message={t(`focus.alerts.${status}.message`)}
    >
      <Button
        size="small"
        variant="secondary"
        title={t(`focus.alerts.${status}.action`)}
        onPress={handlePress}
      />
    </Notice>
  );
};

export default NotificationNotice;
