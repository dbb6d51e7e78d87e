import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/durations';
import { LISBON, listChartTitles, openInsights } from '../../support/insights';
import { openTab, pressButton, pressControl } from '../../support/renderApp';

const openWeatherCharts = (outcome, metricIds = ['temperature']) =>
  openInsights({
    metricIds,
    settings: { weatherConfig: LISBON },
    serviceStates: {
      weatherSource: { outcome },
      healthSource: { permissionStatus: 'granted' },
    },
  });

it('links to the weather settings and requests nothing without a weatherConfig', async () => {
  const { services } = await openInsights({ metricIds: ['temperature'] });

  await pressButton('Choose a place');

  expect(screen.getByRole('heading', { name: 'Weather' })).toBeOnTheScreen();
  expect(services.weatherSource.state.requestedRanges).toEqual([]);
});

it('names the city', async () => {
  await openWeatherCharts('available');

  expect(screen.getByText(/^Lisbon · average \d+°/)).toBeOnTheScreen();
});

it('credits the provider', async () => {
  await openWeatherCharts('available');

  expect(screen.getByRole('link', { name: /Open-Meteo/ })).toBeOnTheScreen();
});

it('opens the provider’s site from its credit', async () => {
  const { services } = await openWeatherCharts('available');

  await pressControl('link', /Open-Meteo/);

  expect(services.linking.state.openedUrls).toEqual([
    'https://open-meteo.com/',
  ]);
});

it('requests nothing while every weather chart is hidden', async () => {
  const { services } = await openWeatherCharts('available', ['hoursLogged']);

  expect(services.weatherSource.state.requestedRanges).toEqual([]);
});

it('makes one request for several weather charts', async () => {
  const { services } = await openWeatherCharts('available', [
    'temperature',
    'wind',
    'sunshine',
  ]);

  expect(services.weatherSource.state.requestedRanges).toHaveLength(1);
});

it('requests nothing on foreground while another tab is open', async () => {
  const { services, setTime, enterForeground } =
    await openWeatherCharts('available');
  await openTab('Today');
  setTime('20:00');

  await enterForeground();

  expect(services.weatherSource.state.requestedRanges).toHaveLength(1);
});

it('marks cached samples as offline when the source is unreachable', async () => {
  const { services } = await openWeatherCharts('available');
  services.weatherSource.state.outcome = 'unreachable';

  await pressControl('radio', '3 months');

  expect(screen.getByText(/^Lisbon · offline · average/)).toBeOnTheScreen();
});

it('shows an empty state when the source is unreachable and nothing is cached', async () => {
  await openWeatherCharts('unreachable');

  expect(screen.getByText('Weather is offline')).toBeOnTheScreen();
});

it('retries from the offline state', async () => {
  const { services } = await openWeatherCharts('unreachable');
  services.weatherSource.state.outcome = 'available';

  await pressButton('Try again');

  expect(listChartTitles()).toEqual(['Temperature']);
});

it('loads the other charts of a new range while the weather request is pending', async () => {
  await openWeatherCharts('slow', ['temperature', 'hoursLogged', 'steps']);

  await pressControl('radio', 'Week');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(listChartTitles()).toEqual(['Hours logged', 'Steps']);
});

it('keeps the chart while it reloads after a visit to another tab', async () => {
  const { services, advanceTime } = await openWeatherCharts('available');
  await openTab('Today');
  await advanceTime(2 * HOUR_MS);
  services.weatherSource.state.outcome = 'slow';

  await openTab('Insights');

  expect(services.weatherSource.state.requestedRanges).toHaveLength(2);
  expect(listChartTitles()).toEqual(['Temperature']);
});
