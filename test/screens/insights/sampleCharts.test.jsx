import { createSampleData } from '../../../dev/sampleData/createSampleData';
import { BUILT_IN_METRICS } from '../../../src/domain/metrics/builtInMetrics';
import { createFakeClock } from '../../fakes/fakeClock';
import { parseTime } from '../../support/builders';
import { LISBON, listChartTitles, openInsights } from '../../support/insights';
import { pressControl } from '../../support/renderApp';

// The list is virtualised, and mounts this many charts without scrolling.
const BATCH_SIZE = 7;
const RANGE_TITLES = ['Day', 'Week', 'Month', '3 months'];

const { records } = createSampleData({
  clock: { ...createFakeClock(), getCurrentTime: () => parseTime('14:30') },
  dayCount: 122,
});

it.each([0, 7, 14, 21, 28])(
  'plots sample data in each range for the 7 built-in charts from index %d',
  async startIndex => {
    const metrics = BUILT_IN_METRICS.slice(startIndex, startIndex + BATCH_SIZE);
    await openInsights({
      records,
      metricIds: metrics.map(({ id }) => id),
      settings: { weatherConfig: LISBON },
      serviceStates: { healthSource: { permissionStatus: 'granted' } },
    });

    const chartCounts = [];
    for (const rangeTitle of RANGE_TITLES) {
      await pressControl('radio', rangeTitle);
      chartCounts.push(listChartTitles().length);
    }

    expect(chartCounts).toEqual([7, 7, 7, 7]);
  },
);
