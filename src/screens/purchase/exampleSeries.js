import { MINUTE_MS } from '../../domain/durations';
import { BUILT_IN_METRICS } from '../../domain/metrics/builtInMetrics';

// Each array has a value for each day of the month range.
const MINUTES_BY_METRIC_ID = {
  focusTime: [
    125, 150, 100, 25, 50, 110, 135, 160, 75, 20, 35, 60, 100, 125, 145, 90, 25,
    45, 70, 150, 175, 140, 165, 115, 40, 25, 130, 155, 120, 115,
  ],
  sleep: [
    432, 455, 390, 315, 468, 405, 446, 470, 372, 330, 476, 452, 398, 430, 452,
    381, 285, 458, 478, 428, 474, 416, 465, 385, 332, 472, 408, 451, 395, 442,
  ],
};

export const EXAMPLE_SERIES = Object.entries(MINUTES_BY_METRIC_ID).map(
  ([metricId, minuteCounts]) => ({
    metric: BUILT_IN_METRICS.find(({ id }) => id === metricId),
    series: minuteCounts.map(minuteCount => minuteCount * MINUTE_MS),
  }),
);
