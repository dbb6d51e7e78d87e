import { BUILT_IN_METRICS } from '../../../src/domain/metrics/builtInMetrics';
import {
  listVisibleMetrics,
  moveChart,
  setChartVisibility,
} from '../../../src/domain/metrics/chartPrefs';

const CHART_PREFS = [
  { metric: 'steps', visible: true },
  { metric: 'activity:deleted', visible: true },
  { metric: 'wind', visible: false },
  { metric: 'sleep', visible: true },
];

const listVisibleIds = chartPrefs =>
  listVisibleMetrics(chartPrefs, BUILT_IN_METRICS).map(({ id }) => id);

it('ignores hidden and unknown metrics', () => {
  expect(listVisibleIds(CHART_PREFS)).toEqual(['steps', 'sleep']);
});

it('keeps the other default charts when the first preference is set', () => {
  expect(listVisibleIds(setChartVisibility([], 'moments', false))).toEqual([
    'hoursLogged',
    'focusTime',
  ]);
});

it('keeps the preference of an unknown metric', () => {
  expect(setChartVisibility(CHART_PREFS, 'wind', true)).toContainEqual({
    metric: 'activity:deleted',
    visible: true,
  });
});

it.each([
  ['steps', 'sleep'],
  ['sleep', 'steps'],
])(
  'moves %s past hidden and unknown metrics to the index of %s',
  (metricId, targetMetricId) => {
    expect(
      listVisibleIds(moveChart(CHART_PREFS, metricId, targetMetricId)),
    ).toEqual(['sleep', 'steps']);
  },
);
