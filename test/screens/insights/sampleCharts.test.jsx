import { createSampleData } from '../../../dev/sampleData/createSampleData';
import { BUILT_IN_METRICS } from '../../../src/domain/metrics/builtInMetrics';
import { createFakeClock } from '../../fakes/fakeClock';
import { parseTime } from '../../support/builders';
import { LISBON, listChartTitles, openInsights } from '../../support/insights';
import { pressControl } from '../../support/renderApp';

const RANGE_TITLES = ['Day', 'Week', 'Month', '3 months'];

const { records } = createSampleData({
  clock: { ...createFakeClock(), getCurrentTime: () => parseTime('14:30') },
  dayCount: 122,
});

it.each([
  [6, 'logs'],
  [5, 'focus'],
  [14, 'health'],
  [8, 'weather'],
  [2, 'calendar'],
])(
  'plots all %d %s charts of the sample in each range',
  async (expectedCount, source) => {
    await openInsights({
      records,
      metricIds: BUILT_IN_METRICS.filter(
        metric => metric.source === source,
      ).map(({ id }) => id),
      settings: { weatherConfig: LISBON },
      serviceStates: { healthSource: { permissionStatus: 'granted' } },
    });

    const chartCounts = [];
    for (const rangeTitle of RANGE_TITLES) {
      await pressControl('radio', rangeTitle);
      chartCounts.push(listChartTitles().length);
    }

    expect(chartCounts).toEqual(RANGE_TITLES.map(() => expectedCount));
  },
);
