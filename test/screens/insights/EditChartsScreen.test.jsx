import { screen } from '@testing-library/react-native';
import { buildField } from '../../support/builders';
import {
  CHART_RECORDS,
  listChartTitles,
  openInsights,
} from '../../support/insights';
import { openTab, pressButton, pressControl } from '../../support/renderApp';

const openEditor = async options => {
  const testContext = await openInsights(options);
  await pressButton('Edit charts');
  return testContext;
};

it('lists the built-in charts by source, and custom charts by group', async () => {
  await openEditor({ records: { ...CHART_RECORDS, fields: [buildField()] } });

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual([
    'Edit charts',
    'Logs',
    'Focus',
    'Health',
    'Weather',
    'Calendar',
    'Daily',
  ]);
});

it('has a switch for each of 35 built-in and 5 custom charts', async () => {
  await openEditor({ records: { ...CHART_RECORDS, fields: [buildField()] } });

  expect(screen.getAllByRole('switch')).toHaveLength(40);
});

it('appends a chart that is switched on', async () => {
  await openEditor();

  await pressControl('switch', 'Deep work');
  await pressButton('Back');

  expect(listChartTitles()).toEqual([
    'Hours logged',
    'Moments',
    'Focus time',
    'Deep work',
  ]);
});

it('keeps a chart hidden after a relaunch', async () => {
  const { relaunchApp } = await openEditor();

  await pressControl('switch', 'Moments');
  await relaunchApp('15:00');
  await openTab('Insights');

  expect(listChartTitles()).toEqual(['Hours logged', 'Focus time']);
});

it('reorders the charts', async () => {
  await openEditor();
  await pressControl('radio', 'Reorder');

  await pressButton('Move Focus time up');
  await pressButton('Back');

  expect(listChartTitles()).toEqual(['Hours logged', 'Focus time', 'Moments']);
});

it('shows an empty state when the last chart is hidden', async () => {
  await openEditor({ metricIds: ['moments'] });

  await pressControl('switch', 'Moments');
  await pressButton('Back');

  expect(screen.getByText('All charts are hidden')).toBeOnTheScreen();
});
