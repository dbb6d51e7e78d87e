import { NativeModules, Platform } from 'react-native';
import { createAndroidPermission } from './androidPermission';

/**
 * @typedef {object} DeviceCalendar
 * @property {string} id
 * @property {string} title
 * @property {string} accountName
 * @property {string} color `#RRGGBB`.
 *
 * @typedef {object} CalendarEvent One occurrence. Occurrences share their `id`.
 * @property {string} id
 * @property {string} calendarId
 * @property {string} title Can be empty.
 * @property {number} startAt For an all-day event, midnight in the device's zone.
 * @property {number} endAt Exclusive.
 * @property {boolean} isAllDay
 *
 * @typedef {object} CalendarSource Read only.
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<DeviceCalendar[]>} listCalendars
 * @property {(calendarIds: string[], startAt: number, endAt: number) => Promise<CalendarEvent[]>} listEvents
 *   The occurrences that overlap the range, and none if `calendarIds` is empty.
 */

/** @returns {CalendarSource} */
export const createCalendarSource = () => {
  const { HourgroveCalendar } = NativeModules;
  const permission = Platform.select({
    android: createAndroidPermission('android.permission.READ_CALENDAR'),
    ios: {
      getPermissionStatus: () => HourgroveCalendar.getPermissionStatus(),
      requestPermission: () => HourgroveCalendar.requestPermission(),
    },
  });

  return {
    ...permission,
    listCalendars: () => HourgroveCalendar.listCalendars(),
    listEvents: (calendarIds, startAt, endAt) =>
      HourgroveCalendar.listEvents(calendarIds, startAt, endAt),
  };
};
