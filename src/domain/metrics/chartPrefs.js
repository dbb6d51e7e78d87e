/**
 * `chartPrefs` can name a metric that was archived or deleted. Such a preference
 * is kept and ignored, so that a restored activity has its chart again.
 */
import { moveItem } from '../../utils/moveItem';

// These need no permission and no network request.
const DEFAULT_CHART_PREFS = ['hoursLogged', 'moments', 'focusTime'].map(
  metric => ({ metric, visible: true }),
);

const applyDefaults = chartPrefs =>
  chartPrefs.length > 0 ? chartPrefs : DEFAULT_CHART_PREFS;

/** Returns the visible ones of `metrics`, in display order. */
export const listVisibleMetrics = (chartPrefs, metrics) => {
  const metricsById = new Map(metrics.map(metric => [metric.id, metric]));
  return applyDefaults(chartPrefs)
    .filter(pref => pref.visible && metricsById.has(pref.metric))
    .map(pref => metricsById.get(pref.metric));
};

export const isChartVisible = (chartPrefs, metricId) =>
  applyDefaults(chartPrefs).some(
    pref => pref.metric === metricId && pref.visible,
  );

/** A chart that becomes visible is the last in display order. */
export const setChartVisibility = (chartPrefs, metricId, visible) => [
  ...applyDefaults(chartPrefs).filter(pref => pref.metric !== metricId),
  { metric: metricId, visible },
];

/** Moves the chart `metricId` to the index of the chart `targetMetricId`. */
export const moveChart = (chartPrefs, metricId, targetMetricId) => {
  const prefs = applyDefaults(chartPrefs);
  const fromIndex = prefs.findIndex(pref => pref.metric === metricId);
  const toIndex = prefs.findIndex(pref => pref.metric === targetMetricId);
  return moveItem(prefs, fromIndex, toIndex);
};
