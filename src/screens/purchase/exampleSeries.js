import { MINUTE_MS } from '../../domain/durations';
import { BUILT_IN_METRICS } from '../../domain/metrics/builtInMetrics';

// Each array has a value for each day of the month range.
const MINUTES_BY_METRIC_ID = {
  focusTime: [
    125, 150, 100, 25, 50, 110, 135, 160, 75, 20, 35, 60, 100, 125, 145, 90, 25,
    45, 70, 150, 175, 140, 165, 115, 40, 25, 130, 155, 120, 145,
  ],
  sleep: [
    432, 455, 410, 335, 488, 425, 446, 470, 392, 350, 505, 462, 418, 440, 452,
    401, 295, 478, 495, 458, 474, 436, 465, 405, 362, 498, 428, 461, 415, 452,
  ],
};

export const EXAMPLE_SERIES = Object.entries(MINUTES_BY_METRIC_ID).map(
  ([metricId, minuteCounts]) => ({
    metric: BUILT_IN_METRICS.find(({ id }) => id === metricId),
    series: minuteCounts.map(minuteCount => minuteCount * MINUTE_MS),
  }),
);
