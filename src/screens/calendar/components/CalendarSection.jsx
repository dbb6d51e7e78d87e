import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../../components/Section';
import { usePermission } from '../../../hooks/usePermission';
import { useSetting } from '../../../hooks/useSettings';
import CalendarErrorNotice from './CalendarErrorNotice';
import CalendarPrompt from './CalendarPrompt';
import TodayEvents from './TodayEvents';

/** `onEntryLogged` receives the result of `trackCalendarEvent`. */
const CalendarSection = ({ groups, onEntryLogged }) => {
  const { t } = useTranslation();
  const { query, status } = usePermission('calendarSource');
  const hasSelection = useSetting('calendarIds').length > 0;
  const isPromptDismissed = useSetting('isCalendarPromptDismissed');

  const renderContent = () => {
    if (query.isError) {
      return <CalendarErrorNotice onRetry={query.refetch} />;
    }
    if (status === 'granted' && hasSelection) {
      return <TodayEvents groups={groups} onEntryLogged={onEntryLogged} />;
    }
    return status && !isPromptDismissed ? <CalendarPrompt /> : null;
  };

  const content = renderContent();
  return content && <Section title={t('calendar.title')}>{content}</Section>;
};

export default memo(CalendarSection);
