import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';
import {
  dragAcrossChart,
  getChart,
  openSampleCharts,
} from '../support/insights';
import { scrollDownTo } from '../support/scrolling';

const DEFAULT_CHART_TITLES = ['Hours logged', 'Moments', 'Focus time'];

const CUSTOM_CHART_TITLES = [
  'Coffee',
  'Amount',
  'Watering the greenhouse and raised beds!',
];

const selectRange = async (page, name) => {
  await getControl(page, 'radio', name).click();
  await getChart(page, 'Sleep').waitFor();
};

const waitForText = (page, text) => page.getByText(text).first().waitFor();

const toggleChart = async (page, title) => {
  const chartSwitch = getControl(page, 'switch', title);
  if ((await chartSwitch.count()) === 0) {
    await scrollDownTo(page, chartSwitch);
  }
  await chartSwitch.click();
};

test('each chart range is accessible', async ({ page }) => {
  await openSampleCharts(page);
  await dragAcrossChart(page, 'Focus time', 0.3, 0.6);
  await captureScreen(page, 'insights-month');
  await selectRange(page, 'Week');
  await captureScreen(page, 'insights-week');
  await selectRange(page, '3 months');
  await captureScreen(page, 'insights-three-months');
  await selectRange(page, 'Day');
  await captureScreen(page, 'insights-day');
});

test('each section of charts is accessible', async ({ page }) => {
  await openSampleCharts(page);
  await scrollDownTo(page, getChart(page, 'Sessions ended early'));
  await captureScreen(page, 'insights-charts-focus');
  await scrollDownTo(page, getChart(page, 'Resting heart rate'));
  await captureScreen(page, 'insights-charts-health');
  await scrollDownTo(page, getChart(page, 'Pressure'));
  await captureScreen(page, 'insights-charts-weather');
});

test('a chart whose source has no data is accessible', async ({ page }) => {
  await openSampleCharts(page);
  await setServiceState(page, 'weatherSource', { outcome: 'unreachable' });
  await selectRange(page, '3 months');
  await setServiceState(page, 'healthSource', { permissionStatus: 'denied' });
  await waitForText(page, 'No access');
  await captureScreen(page, 'insights-denied-and-offline');

  await setServiceState(page, 'healthSource', {
    permissionStatus: 'unknown',
    hasSamples: false,
  });
  await getButton(page, 'Previous 3 months').click();
  await waitForText(page, 'No data or no access');
  await captureScreen(page, 'insights-unknown-and-uncached');

  await setServiceState(page, 'weatherSource', { outcome: 'slow' });
  await setServiceState(page, 'healthSource', {
    readError: { message: 'database inaccessible' },
  });
  await getButton(page, 'Previous 3 months').click();
  await waitForText(page, 'This chart couldn’t be loaded');
  await captureScreen(page, 'insights-error-and-loading');
});

test('Insights without records is accessible', async ({ page }) => {
  await openApp(page, 'scenario=empty&pro=1');
  await openTab(page, 'Insights');
  await waitForText(page, 'Nothing to chart yet');
  await captureScreen(page, 'insights-empty');

  await getButton(page, 'Edit charts').click();
  await captureScreen(page, 'insights-edit');
  for (const title of DEFAULT_CHART_TITLES) {
    await toggleChart(page, title);
  }
  await getButton(page, 'Back').click();
  await waitForText(page, 'All charts are hidden');
  await captureScreen(page, 'insights-hidden');

  await getButton(page, 'Choose charts').click();
  await toggleChart(page, 'Steps');
  await toggleChart(page, 'Temperature');
  await getButton(page, 'Back').click();
  await waitForText(page, 'No place chosen');
  await captureScreen(page, 'insights-not-connected');
});

test('Insights with many custom charts is accessible', async ({ page }) => {
  await openApp(page, 'scenario=crowded&pro=1');
  await openTab(page, 'Insights');
  await getButton(page, 'Edit charts').click();
  for (const title of CUSTOM_CHART_TITLES) {
    await toggleChart(page, title);
  }
  await captureScreen(page, 'insights-edit-crowded');
  await getControl(page, 'radio', 'Reorder').click();
  await captureScreen(page, 'insights-reorder');
  await getButton(page, 'Back').click();
  await scrollDownTo(page, getChart(page, CUSTOM_CHART_TITLES.at(-1)));
  await captureScreen(page, 'insights-crowded');
});
