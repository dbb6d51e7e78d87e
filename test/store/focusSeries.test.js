import { MINUTE_MS } from '../../src/domain/durations';
import {
  buildFocusSession,
  buildInterval,
  buildMoment,
} from '../support/builders';
import { readChartSeries } from '../support/readChartSeries';

const FOCUS_SESSIONS = [
  buildFocusSession({ start: '09:00', end: '09:25' }),
  buildFocusSession({ start: '09:25', end: '09:30', phase: 'shortBreak' }),
  buildFocusSession({
    start: '09:45',
    end: '10:20',
    pauses: [buildInterval('09:50', '10:00')],
  }),
  buildFocusSession({ start: '10:20', end: '10:35', phase: 'longBreak' }),
  buildFocusSession({ start: '11:00', end: '11:10', state: 'ended' }),
  buildFocusSession({ start: '12:00', end: '12:25' }),
  buildFocusSession({ start: '14:25', end: null }),
];

it.each([
  ['focusTime', 90 * MINUTE_MS],
  ['breakTime', 20 * MINUTE_MS],
  ['completedSessions', 3],
  ['endedSessions', 1],
  ['completionRate', 75],
])('aggregates %s for a day', async (metricId, expectedValue) => {
  const series = await readChartSeries({ focusSessions: FOCUS_SESSIONS });

  expect(series[metricId].at(-1)).toBe(expectedValue);
});

it('counts a session in the hour in which it ends', async () => {
  const series = await readChartSeries(
    { focusSessions: FOCUS_SESSIONS },
    { rangeName: 'day' },
  );

  expect(series.completedSessions.slice(9, 13)).toEqual([1, 1, 0, 1]);
});

it('counts a session that completes at midnight on the day that starts then', async () => {
  const series = await readChartSeries(
    {
      focusSessions: [
        buildFocusSession({ start: '2027-01-13T23:35', end: '00:00' }),
      ],
    },
    { rangeName: 'day' },
  );

  expect(series.completedSessions[0]).toBe(1);
});

it('has a gap in completionRate on a tracked day without sessions', async () => {
  const series = await readChartSeries({ entries: [buildMoment()] });

  expect(series.completedSessions.at(-1)).toBe(0);
  expect(series.completionRate.at(-1)).toBeNull();
});
