import { buildCalendarEvent } from './buildCalendarEvent';
import { BASIC_CATALOG } from './builders';
import { renderApp } from './renderApp';

/**
 * Renders Today with calendar access, the calendar 'work' selected and one event.
 * The other options override the state of the fake calendar source.
 */
export const renderCalendarApp = ({
  settings,
  records = BASIC_CATALOG,
  ...calendarState
} = {}) =>
  renderApp({
    records,
    settings: { calendarIds: ['work'], ...settings },
    serviceStates: {
      calendarSource: {
        permissionStatus: 'granted',
        events: [buildCalendarEvent()],
        ...calendarState,
      },
    },
  });
