import { MINUTES_PER_HOUR } from '../../src/domain/durations';
import {
  getLocalDate,
  getLocalDay,
  getTimestampAtMinute,
} from '../../src/domain/localTime';
import { createFakePermission } from './fakePermission';

const CALENDARS = [
  {
    id: 'personal',
    title: 'Personal',
    accountName: 'iCloud',
    color: '#34AADC',
  },
  { id: 'family', title: 'Family', accountName: 'iCloud', color: '#E6A100' },
  {
    id: 'birthdays',
    title: 'Birthdays',
    accountName: 'iCloud',
    color: '#CC73E1',
  },
  { id: 'work', title: 'Work', accountName: 'Exchange', color: '#E2574C' },
];

const DAILY_EVENTS = [
  {
    id: 'stand-up',
    calendarId: 'work',
    title: 'Team stand-up',
    hours: [9.5, 9.75],
  },
  { id: 'review', calendarId: 'work', title: 'Design review', hours: [15, 16] },
  {
    id: 'yoga',
    calendarId: 'personal',
    title: 'Yoga class',
    hours: [18.5, 19.5],
  },
  {
    id: 'parents-evening',
    calendarId: 'family',
    title: 'Parents’ evening in the main hall, bring the signed forms',
    hours: [17, 18],
  },
  {
    id: 'birthday',
    calendarId: 'birthdays',
    title: 'Mum’s birthday',
    hours: [0, 24],
    isAllDay: true,
  },
];

const createDailyEvents = clock => {
  const timeZone = clock.getTimeZone();
  const date = getLocalDate(clock, timeZone, clock.getCurrentTime());
  const day = getLocalDay(clock, timeZone, date);

  return DAILY_EVENTS.map(({ hours: [startHour, endHour], ...event }) => ({
    isAllDay: false,
    ...event,
    startAt: getTimestampAtMinute(day, startHour * MINUTES_PER_HOUR),
    endAt: getTimestampAtMinute(day, endHour * MINUTES_PER_HOUR),
  }));
};

/**
 * Serves `state.events`, or DAILY_EVENTS on the clock's date while that is null.
 * `state.readError` fails each read while it is set.
 */
export const createFakeCalendarSource = clock => {
  const state = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    calendars: CALENDARS,
    events: null,
    readError: null,
    eventRequests: [],
  };

  const assertReadable = () => {
    if (state.permissionStatus !== 'granted') {
      throw new Error(
        `permissionStatus must be granted, received ${state.permissionStatus}`,
      );
    }
    if (state.readError) {
      throw state.readError;
    }
  };

  return {
    state,
    ...createFakePermission(state),
    listCalendars: async () => {
      assertReadable();
      return state.calendars;
    },
    listEvents: async (calendarIds, startAt, endAt) => {
      state.eventRequests.push({ calendarIds, startAt, endAt });
      assertReadable();
      return (state.events ?? createDailyEvents(clock)).filter(
        event =>
          calendarIds.includes(event.calendarId) &&
          event.startAt < endAt &&
          event.endAt > startAt,
      );
    },
  };
};
