import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import QueryContent from '../../../components/QueryContent';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { useGetCalendarsQuery } from '../../../store/calendarApi';

const CalendarSwitches = ({ calendars }) => {
  const { t } = useTranslation();
  const storedIds = useSetting('calendarIds');
  const updateSettings = useUpdateSettings();
  const accounts = groups(calendars, calendar => calendar.accountName);

  const handleChange = (changedId, isOn) => {
    // Built from `calendars`, so ids that the device no longer has are dropped.
    const calendarIds = calendars
      .map(calendar => calendar.id)
      .filter(id => (id === changedId ? isOn : storedIds.includes(id)));
    // With a selection, Today must report a revoked permission. After the last
    // calendar is turned off, it must not ask for a selection.
    updateSettings({
      calendarIds,
      isCalendarPromptDismissed: calendarIds.length === 0,
    });
  };

  return (
    <>
      <AppText tone="secondary" className="px-1">
        {t('calendar.settings.introduction')}
      </AppText>
      {accounts.map(([accountName, accountCalendars]) => (
        <Section key={accountName} title={accountName}>
          <ListCard>
            {accountCalendars.map(({ id, title, color }) => (
              <SwitchRow
                key={id}
                icon={faCalendarDays}
                color={color}
                title={title}
                isOn={storedIds.includes(id)}
                onChange={isOn => handleChange(id, isOn)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <AppText variant="caption" tone="muted" className="px-1">
        {t('calendar.settings.footnote')}
      </AppText>
    </>
  );
};

const CalendarList = () => {
  const { t } = useTranslation();
  const calendarsQuery = useGetCalendarsQuery();

  return (
    <QueryContent queries={[calendarsQuery]} skeletonHeights={[240]}>
      {calendars =>
        calendars.length > 0 ? (
          <CalendarSwitches calendars={calendars} />
        ) : (
          <EmptyState
            icon={faCalendarDays}
            title={t('calendar.settings.emptyTitle')}
            message={t('calendar.settings.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
};

export default CalendarList;
