import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';
import { scrollToCenter } from '../support/scrolling';

const captureSection = async (page, text, name) => {
  await scrollToCenter(page.getByText(text, { exact: true }));
  await captureScreen(page, name);
};

test('tracking a calendar event is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openTab(page, 'Settings');
  await getButton(page, 'Calendars').click();
  await captureScreen(page, 'calendar-settings');

  await getControl(page, 'switch', 'Family').click();
  await getControl(page, 'switch', 'Birthdays').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');
  await getButton(page, 'Track Team stand-up').click();
  await getControl(page, 'radio', 'Work').click();
  await captureScreen(page, 'calendar-track');

  await getButton(page, 'Track').click();
  await getButton(page, 'Save').click();
  await captureSection(page, 'Tracked', 'calendar-events');

  await getButton(page, /^Track Parents’ evening/).click();
  await getButton(page, 'Track').click();
  await captureScreen(page, 'calendar-track-invalid');
});

test('each calendar permission, empty and error state is accessible', async ({
  page,
}) => {
  const setCalendarState = changes =>
    setServiceState(page, 'calendarSource', changes);
  await openApp(page, 'scenario=empty');
  await getButton(page, 'Add Work').click();
  await captureSection(page, 'Track today’s events', 'calendar-prompt');

  await setCalendarState({ permissionStatus: 'denied' });
  await captureSection(page, 'Calendar access is off', 'calendar-denied');

  await setCalendarState({ permissionStatus: 'granted', events: [] });
  await getButton(page, 'Choose calendars').click();
  await getControl(page, 'switch', 'Work').click();
  await setCalendarState({ permissionStatus: 'denied' });
  await captureScreen(page, 'calendar-settings-denied');

  await getButton(page, 'Back').click();
  await setCalendarState({ permissionStatus: 'granted' });
  await captureSection(page, 'No events today', 'calendar-empty');

  await setCalendarState({ readError: { message: 'provider unavailable' } });
  await captureSection(page, 'Try again', 'calendar-error');
});
