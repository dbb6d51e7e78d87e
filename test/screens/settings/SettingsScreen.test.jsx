import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const openSettings = async () => {
  const testContext = await renderApp();
  await openTab('Settings');
  return testContext;
};

describe('SettingsScreen', () => {
  it('keeps the appearance across a relaunch', async () => {
    const testContext = await openSettings();

    await pressControl('radio', 'Dark');
    await testContext.relaunchApp('15:00');

    expect(testContext.getState().settings.appearance).toBe('dark');
  });

  it('opens the site of a credit in About', async () => {
    const { services } = await openSettings();
    await pressButton('About');

    await pressControl('link', 'GeoNames');

    expect(services.linking.state.openedUrls).toEqual([
      'https://www.geonames.org/',
    ]);
  });

  it('applies the appearance to the system dialogs of the app', async () => {
    const { services } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(services.systemAppearance.state.appearance).toBe('dark');
  });

  it('turns the entry sheet off', async () => {
    const testContext = await openSettings();

    await pressControl('switch', 'Ask for details');

    expect(testContext.getState().settings.opensEntrySheet).toBe(false);
  });

  it('shows an error and keeps the setting when the write fails', async () => {
    const testContext = await openSettings();
    testContext.services.storage.state.writeError = new Error('disk full');

    await pressControl('switch', 'Ask for details');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(
      screen.getByRole('switch', { name: 'Ask for details' }),
    ).toBeChecked();
  });

  it('opens the disclaimer', async () => {
    await openSettings();

    await pressButton('Disclaimer');

    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  });
});
