import { screen } from '@testing-library/react-native';
import { buildInterval } from '../../support/builders';
import {
  getChart,
  listChartTitles,
  listCursorTexts,
  openInsights,
} from '../../support/insights';
import { pressButton, pressControl } from '../../support/renderApp';

const openHealthCharts = (healthState, metricIds = ['steps']) =>
  openInsights({
    metricIds,
    serviceStates: {
      healthSource: { permissionStatus: 'granted', ...healthState },
    },
  });

it.each([
  ['undetermined', 'Health isn’t connected'],
  ['denied', 'No access'],
  ['unavailable', 'Health data isn’t available'],
])(
  'reads nothing while the permission is %s',
  async (permissionStatus, expectedText) => {
    const { services } = await openHealthCharts({ permissionStatus });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.healthSource.state.readCount).toBe(0);
  },
);

it.each([
  ['unknown', 'No data or no access'],
  ['granted', 'No data in this period'],
])(
  'explains an empty result while the permission is %s',
  async (permissionStatus, expectedText) => {
    await openHealthCharts({ permissionStatus, hasSamples: false });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it.each(['denied', 'unknown'])(
  'links to the health settings while the permission is %s',
  async permissionStatus => {
    const { services } = await openHealthCharts({
      permissionStatus,
      hasSamples: false,
    });

    await pressButton('Open Settings');

    expect(services.healthSource.state.settingsOpenCount).toBe(1);
  },
);

it.each(['granted', 'unknown'])(
  'shows the chart after the prompt answers %s',
  async promptAnswer => {
    await openHealthCharts({ permissionStatus: 'undetermined', promptAnswer });

    await pressButton('Allow health access');

    expect(listChartTitles()).toEqual(['Steps']);
  },
);

it('shows "No access" only for the data type that is denied', async () => {
  await openHealthCharts({ deniedDataTypes: ['weight'] }, ['weight', 'steps']);

  expect(screen.getByText('No access')).toBeOnTheScreen();
  expect(listChartTitles()).toEqual(['Steps']);
});

it('removes the chart on foreground after access is revoked', async () => {
  const { services, enterForeground } = await openHealthCharts();
  services.healthSource.state.permissionStatus = 'denied';

  await enterForeground();

  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('retries a failed read', async () => {
  const { services } = await openHealthCharts({
    readError: { message: 'database inaccessible' },
  });
  services.healthSource.state.readError = null;

  await pressButton('Try again');

  expect(listChartTitles()).toEqual(['Steps']);
});

it('reads the samples once for all sleep charts', async () => {
  const sleepSamples = [
    { ...buildInterval('00:00', '06:00'), stage: 'light' },
    { ...buildInterval('06:00', '07:10'), stage: 'deep' },
  ];

  const { services } = await openHealthCharts({ sleepSamples }, [
    'sleep',
    'deepSleep',
    'remSleep',
  ]);

  expect(listCursorTexts()).toEqual([
    'Today: 7h 10m',
    'Today: 1h 10m',
    'Today: 0m',
  ]);
  expect(services.healthSource.state.readCount).toBe(1);
});

it('keeps its chart mounted on a return to a range that it has read', async () => {
  await openHealthCharts();
  await pressControl('radio', 'Week');
  const chart = getChart('Steps');

  await pressControl('radio', 'Month');

  expect(chart).toBeOnTheScreen();
});
