import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/durations';
import { buildCalendarEvent } from '../../support/buildCalendarEvent';
import { buildInterval } from '../../support/builders';
import { pressButton, pressControl } from '../../support/renderApp';
import { renderCalendarApp } from '../../support/renderCalendarApp';

describe('CalendarSection', () => {
  it('reads only today and only the selected calendars, once', async () => {
    const { services } = await renderCalendarApp();

    expect(services.calendarSource.state.eventRequests).toEqual([
      { calendarIds: ['work'], ...buildInterval('00:00', '2027-01-15T00:00') },
    ]);
  });

  it('reads no events while no calendar is selected', async () => {
    const { services } = await renderCalendarApp({
      settings: { calendarIds: [] },
    });

    expect(
      screen.getByRole('button', { name: 'Choose calendars' }),
    ).toBeOnTheScreen();
    expect(services.calendarSource.state.eventRequests).toEqual([]);
  });

  it.each([
    [{}, '09:30 – 10:15'],
    [{ isAllDay: true }, 'All day'],
    [{ start: '2027-01-13T22:00' }, '13 Jan 22:00 – 10:15'],
  ])('shows the time of event %j as %s', async (properties, expected) => {
    await renderCalendarApp({ events: [buildCalendarEvent(properties)] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('replaces the events at midnight', async () => {
    const { advanceTime } = await renderCalendarApp();

    await advanceTime(10 * HOUR_MS);

    expect(screen.getByText('No events today')).toBeOnTheScreen();
  });

  it('opens the system settings from "Allow calendar" when denied', async () => {
    const { services } = await renderCalendarApp({
      permissionStatus: 'denied',
    });

    await pressButton('Allow calendar');

    expect(services.linking.state.settingsOpenCount).toBe(1);
  });

  it('shows the events after access is granted and a calendar is selected', async () => {
    await renderCalendarApp({
      permissionStatus: 'undetermined',
      settings: { calendarIds: [] },
    });

    await pressButton('Allow calendar');
    await pressControl('switch', 'Work');
    await pressButton('Back');

    expect(screen.getByText('Design review')).toBeOnTheScreen();
  });

  it('keeps a dismissed prompt hidden after a relaunch', async () => {
    const { relaunchApp } = await renderCalendarApp({
      permissionStatus: 'undetermined',
    });

    await pressButton('Hide the calendar suggestion');
    await relaunchApp('15:00');

    expect(screen.getByText('Daily')).toBeOnTheScreen();
    expect(screen.queryByText('From your calendar')).not.toBeOnTheScreen();
  });

  it('shows the events when a failed read is retried', async () => {
    const { services } = await renderCalendarApp({
      readError: new Error('provider unavailable'),
    });
    services.calendarSource.state.readError = null;

    await pressButton('Try again');

    expect(screen.getByText('Design review')).toBeOnTheScreen();
  });
});
