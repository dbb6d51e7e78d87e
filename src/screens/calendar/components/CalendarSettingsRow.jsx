import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { usePermission } from '../../../hooks/usePermission';
import { useSetting } from '../../../hooks/useSettings';

const CalendarSettingsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = usePermission('calendarSource');
  const count = useSetting('calendarIds').length;

  return (
    <ListRow
      icon={faCalendarDays}
      color="blue"
      title={t('calendar.settings.title')}
      subtitle={
        status === 'denied'
          ? t('calendar.prompt.denied.title')
          : t('calendar.settings.selectedCount', { count })
      }
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
};

export default CalendarSettingsRow;
