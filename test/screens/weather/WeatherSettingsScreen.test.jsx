import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';

const openWeatherSettings = async locationState => {
  const testContext = await renderApp({
    serviceStates: { locationSource: locationState },
  });
  await openTab('Settings');
  await pressButton('Weather');
  return testContext;
};

describe('WeatherSettingsScreen', () => {
  it('is off until a source is picked', async () => {
    await openWeatherSettings();

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });

  it('stores the approximate position', async () => {
    const testContext = await openWeatherSettings();

    await pressControl('radio', 'Approximate location');

    expect(testContext.getState().settings.weatherConfig).toEqual({
      mode: 'approx',
      cityName: null,
      lat: 52.52,
      lon: 13.4,
    });
  });

  it('stores a searched city', async () => {
    const testContext = await openWeatherSettings();

    await pressControl('radio', 'A city');
    await typeText('City name', 'lisbon');
    await pressButton('Lisbon, Lisbon, Portugal');

    expect(testContext.getState().settings.weatherConfig).toEqual({
      mode: 'city',
      cityName: 'Lisbon',
      lat: 38.72,
      lon: -9.13,
    });
  });

  it.each([
    [{ promptAnswer: 'denied' }, 'Without location access, choose a city.'],
    [{ position: null }, /Your location couldn’t be found/],
  ])(
    'asks for a city when the location state is %j',
    async (state, message) => {
      await openWeatherSettings(state);

      await pressControl('radio', 'Approximate location');

      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );
});
