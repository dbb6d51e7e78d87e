import { useTranslation } from 'react-i18next';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { normalizeName } from '../../../domain/catalogItems';
import { getLocalDate } from '../../../domain/localTime';

/** Returns the displayed `title` and `timeRange` of a CalendarEvent. */
export const useEventText = event => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone, todayDate } = useDevice();
  const { formatDay, formatTime } = useFormatters();

  const formatBound = timestampMs => {
    const date = getLocalDate(clock, timeZone, timestampMs);
    const time = formatTime(timestampMs);
    return date === todayDate ? time : `${formatDay(date, 'short')} ${time}`;
  };

  return {
    title: normalizeName(event.title) || t('calendar.untitled'),
    timeRange: event.isAllDay
      ? t('calendar.allDay')
      : t('calendar.timeRange', {
          start: formatBound(event.startAt),
          end: formatBound(event.endAt),
        }),
  };
};
