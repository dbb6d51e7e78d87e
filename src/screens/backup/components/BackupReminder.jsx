import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { isBackupReminderDue } from '../../../domain/backupReminder';
import { MINUTE_MS } from '../../../domain/durations';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUpdateSettings } from '../../../hooks/useSettings';
import { useDaysSinceBackup } from '../hooks/useDaysSinceBackup';

const BackupReminder = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const isDue = useSelector(state => isBackupReminderDue(state.settings, now));
  const dayCount = useDaysSinceBackup();
  const updateSettings = useUpdateSettings();

  if (!isDue) {
    return null;
  }

  return (
    <Notice
      icon={faShieldHalved}
      title={
        dayCount === null
          ? t('backup.reminder.never')
          : t('backup.reminder.last', { count: dayCount })
      }
      message={t('backup.reminder.message')}
    >
      <Button
        title={t('backup.reminder.action')}
        size="small"
        onPress={() => navigation.navigate('ExportBackup')}
      />
      <Button
        title={t('backup.reminder.dismiss')}
        label={t('backup.reminder.dismissLabel')}
        variant="secondary"
        size="small"
        onPress={() => updateSettings({ backupReminderDismissedAt: now })}
      />
    </Notice>
  );
};

export default BackupReminder;
