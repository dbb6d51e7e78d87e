import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import Notice from '../../../components/Notice';
import Skeleton from '../../../components/Skeleton';
import { useDevice } from '../../../context/DeviceContext';
import { isSameOccurrence } from '../../../domain/calendarEvents';
import { isActive } from '../../../domain/catalog';
import { findById } from '../../../domain/catalogItems';
import { DATA_ONLY_OPTIONS } from '../../../hooks/queryOptions';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useSetting } from '../../../hooks/useSettings';
import {
  useGetCalendarsQuery,
  useGetTodayEventsQuery,
  useGetTrackedOccurrencesQuery,
} from '../../../store/calendarApi';
import CalendarErrorNotice from './CalendarErrorNotice';
import EventRow from './EventRow';
import TrackEventSheet from './TrackEventSheet';

const TodayEvents = ({ groups, onEntryLogged }) => {
  const { t } = useTranslation();
  const { todayDate, timeZone } = useDevice();
  const calendarIds = useSetting('calendarIds');
  const [selectedEvent, setSelectedEvent] = useState(null);

  const calendarsQuery = useGetCalendarsQuery(undefined, DATA_ONLY_OPTIONS);
  const eventsQuery = useGetTodayEventsQuery(
    { calendarIds, todayDate, timeZone },
    DATA_ONLY_OPTIONS,
  );
  const events = eventsQuery.data;
  const trackedQuery = useFocusedQuery(
    useGetTrackedOccurrencesQuery,
    events ? events.map(event => event.startAt) : skipToken,
  );

  const queries = [calendarsQuery, eventsQuery, trackedQuery];
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length > 0) {
    return (
      <CalendarErrorNotice
        onRetry={() => failedQueries.forEach(query => query.refetch())}
      />
    );
  }
  if (queries.some(query => !query.data)) {
    return <Skeleton heights={[72]} />;
  }
  if (events.length === 0) {
    return (
      <Notice
        icon={faCalendarCheck}
        color="blue"
        title={t('calendar.emptyTitle')}
        message={t('calendar.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ListCard>
        {events.map(event => (
          <EventRow
            key={`${event.calendarId}/${event.id}/${event.startAt}`}
            event={event}
            color={findById(calendarsQuery.data, event.calendarId)?.color}
            isTracked={trackedQuery.data.some(occurrence =>
              isSameOccurrence(occurrence, event),
            )}
            onTrack={setSelectedEvent}
          />
        ))}
      </ListCard>
      {selectedEvent && (
        <TrackEventSheet
          event={selectedEvent}
          activeGroups={groups.filter(isActive)}
          onTracked={onEntryLogged}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </>
  );
};

export default TodayEvents;
