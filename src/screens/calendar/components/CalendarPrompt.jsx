import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { usePermission } from '../../../hooks/usePermission';
import { useUpdateSettings } from '../../../hooks/useSettings';

/** Asks for the calendar permission or, once that is granted, for a selection. */
const CalendarPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, requestAccess } = usePermission('calendarSource');
  const updateSettings = useUpdateSettings();
  const isGranted = status === 'granted';

  const handleChoose = () => navigation.navigate('CalendarSettings');

  const handleAllow = async () => {
    const { value: newStatus } = await requestAccess();
    if (newStatus === 'granted') {
      handleChoose();
    }
  };

  return (
    <Notice
      icon={faCalendarDays}
      color="blue"
      title={t(`calendar.prompt.${status}.title`)}
      message={t(`calendar.prompt.${status}.message`)}
    >
      <Button
        title={t(isGranted ? 'calendar.choose' : 'calendar.allow')}
        variant="secondary"
        size="small"
        onPress={isGranted ? handleChoose : handleAllow}
      />
      <Button
        title={t('calendar.hide')}
        label={t('calendar.hideLabel')}
        variant="text"
        size="small"
        onPress={() => updateSettings({ isCalendarPromptDismissed: true })}
      />
    </Notice>
  );
};

export default CalendarPrompt;
