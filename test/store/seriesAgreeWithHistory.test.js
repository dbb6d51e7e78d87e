import { sum } from 'd3-array';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { countCompletedSessions } from '../../src/database/focusSessionRepository';
import { sliceByDay } from '../../src/domain/daySlices';
import { createStackedBars } from '../../src/domain/historySummaries';
import { listDates } from '../../src/domain/localTime';
import { getChartRange } from '../../src/domain/metrics/chartRanges';
import { readEntryRange } from '../../src/store/databaseApi';
import { readDatabaseSeries } from '../../src/store/insightsApi';
import { TODAY } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { seedStorage } from '../support/seedStorage';

// The range includes 25 October, which has 25 hours in Berlin.
const RANGE = getChartRange('threeMonths', TODAY);
const DATES = listDates(RANGE.fromDate, RANGE.toDate);

let readDatabase;

const readSeries = async range =>
  (await readDatabase(context => readDatabaseSeries(context, range)))
    .seriesById;

const readHistoryBars = () =>
  readDatabase(async context => {
    const { entries, catalog } = await readEntryRange(context, RANGE);
    const days = sliceByDay({ ...context, records: entries, dates: DATES });
    return createStackedBars(days, catalog).bars;
  });

beforeAll(async () => {
  ({ readDatabase } = await createTestContext({
    timeZone: 'Europe/Berlin',
    configureServices: ({ clock, storage }) =>
      seedStorage(
        storage,
        createSampleData({ clock, dayCount: 92, entriesPerDay: 30 }),
      ),
  }));
});

it.each([
  ['hoursLogged', 'totalMs'],
  ['moments', 'momentCount'],
])('gives %s the %s of each History bar', async (metricId, barProperty) => {
  const series = await readSeries(RANGE);
  const bars = await readHistoryBars();

  expect(series[metricId]).toEqual(bars.map(bar => bar[barProperty]));
});

it('counts the completed sessions that the daily goal counts', async () => {
  const series = await readSeries(RANGE);
  const goalCounts = await readDatabase(({ transaction, clock }) =>
    Promise.all(
      DATES.map(date => countCompletedSessions(transaction, { clock, date })),
    ),
  );

  expect(series.completedSessions).toEqual(goalCounts);
});

describe.each(['2026-10-25', '2027-01-13', TODAY])('on %s', date => {
  it.each([
    'hoursLogged',
    'moments',
    'pausedTime',
    'focusTime',
    'group:work',
    'scheduledTime',
  ])('sums the hours of %s to the value of the day', async metricId => {
    const hourlySeries = await readSeries(getChartRange('day', date));
    const dailySeries = await readSeries(getChartRange('week', date));

    expect(sum(hourlySeries[metricId])).toBe(dailySeries[metricId].at(-1));
  });
});
