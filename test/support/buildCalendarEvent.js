import { buildInterval } from './builders';

export const buildCalendarEvent = ({
  start = '09:30',
  end = '10:15',
  ...properties
} = {}) => ({
  id: 'review',
  calendarId: 'work',
  title: 'Design review',
  ...buildInterval(start, end),
  isAllDay: false,
  ...properties,
});
