import { TODAY } from '../support/builders';
import { readChartSeries } from '../support/readChartSeries';

const buildHourlyValues = valuesByHour =>
  Object.assign(Array(24).fill(0), valuesByHour);

const RECORDS = {
  calendarDays: [
    {
      date: '2027-01-12',
      eventCounts: buildHourlyValues(),
      scheduledMinutes: buildHourlyValues(),
    },
    {
      date: TODAY,
      eventCounts: buildHourlyValues({ 9: 1, 13: 2, 18: 1 }),
      scheduledMinutes: buildHourlyValues({ 9: 30, 13: 60, 18: 45 }),
    },
  ],
};

it('sums each day that was read up to now, and has a gap on the others', async () => {
  const series = await readChartSeries(RECORDS);

  expect(series.events.slice(-3)).toEqual([0, null, 3]);
  expect(series.scheduledTime.slice(-3)).toEqual([0, null, 90]);
});

it('has the hours of today up to the current one', async () => {
  const series = await readChartSeries(RECORDS, { rangeName: 'day' });

  expect(series.events.slice(12, 16)).toEqual([0, 2, 0, null]);
});
