import { BUILT_IN_METRICS } from '../../src/domain/metrics/builtInMetrics';

const FIRST_METRIC_IDS = ['focusTime', 'sleep', 'temperature'];

const metricIds = new Set([
  ...FIRST_METRIC_IDS,
  ...BUILT_IN_METRICS.map(({ id }) => id),
]);

/** Shows every built-in chart. */
export const SAMPLE_CHART_PREFS = Array.from(metricIds, metric => ({
  metric,
  visible: true,
}));
