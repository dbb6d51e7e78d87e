import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../../support/renderApp';
import { renderCalendarApp } from '../../support/renderCalendarApp';

const openCalendarSettings = async options => {
  const testContext = await renderCalendarApp(options);
  await openTab('Settings');
  await pressButton('Calendars');
  return testContext;
};

describe('CalendarSettingsScreen', () => {
  it.each([
    ['Personal', '2 calendars chosen'],
    ['Work', 'None chosen'],
  ])(
    'summarizes the selection in Settings after toggling %s',
    async (title, summary) => {
      await openCalendarSettings();

      await pressControl('switch', title);
      await pressButton('Back');

      expect(screen.getByText(summary)).toBeOnTheScreen();
    },
  );

  it('drops a selected id that the device no longer has', async () => {
    const { getState } = await openCalendarSettings({
      settings: { calendarIds: ['removed'] },
    });

    await pressControl('switch', 'Family');

    expect(getState().settings.calendarIds).toEqual(['family']);
  });

  it('lists the calendars once access is granted', async () => {
    await openCalendarSettings({ permissionStatus: 'undetermined' });

    await pressButton('Allow calendar');

    expect(screen.getByRole('switch', { name: 'Personal' })).not.toBeChecked();
  });

  it('shows an empty state on a device without calendars', async () => {
    await openCalendarSettings({ calendars: [], events: [] });

    expect(screen.getByText('No calendars on this phone')).toBeOnTheScreen();
  });
});
