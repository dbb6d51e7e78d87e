import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { usePermission } from '../../hooks/usePermission';
import CalendarList from './components/CalendarList';

const CalendarSettingsScreen = () => {
  const { t } = useTranslation();
  const { query, requestAccess } = usePermission('calendarSource');

  return (
    <Screen header={<DetailHeader title={t('calendar.settings.title')} />}>
      <QueryContent queries={[query]} skeletonHeights={[240]}>
        {status =>
          status === 'granted' ? (
            <CalendarList />
          ) : (
            <EmptyState
              icon={faCalendarDays}
              title={t(`calendar.prompt.${status}.title`)}
              message={t(`calendar.prompt.${status}.message`)}
            >
              <Button title={t('calendar.allow')} onPress={requestAccess} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
};

export default CalendarSettingsScreen;
