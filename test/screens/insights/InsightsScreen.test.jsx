import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CHART_PREFS } from '../../../dev/sampleData/sampleChartPrefs';
import { MINUTE_MS } from '../../../src/domain/durations';
import { BASIC_CATALOG, buildEntry } from '../../support/builders';
import {
  dragOnChart,
  getChart,
  layOutPlots,
  LISBON,
  listChartTitles,
  listCursorTexts,
  openInsights,
} from '../../support/insights';
import { openTab, pressButton, pressControl } from '../../support/renderApp';

const RUNNING_TIMER_RECORDS = {
  ...BASIC_CATALOG,
  entries: [buildEntry({ start: '14:00', end: null })],
};

it('shows three charts that need no permission by default', async () => {
  await openInsights();

  expect(listChartTitles()).toEqual(['Hours logged', 'Moments', 'Focus time']);
});

it('shows the medical disclaimer', async () => {
  await openInsights();

  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

it('shows an empty state without groups or records', async () => {
  await openInsights({ records: {} });

  expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
});

it('runs no series, health or weather query for a free user', async () => {
  const { services, getState } = await openInsights({
    settings: { chartPrefs: SAMPLE_CHART_PREFS, weatherConfig: LISBON },
    serviceStates: {
      purchaseStore: { ownership: 'notOwned' },
      healthSource: { permissionStatus: 'granted' },
    },
  });

  expect(Object.keys(getState().databaseApi.queries)).not.toContainEqual(
    expect.stringContaining('getDatabaseSeries'),
  );
  expect(services.healthSource.state.readCount).toBe(0);
  expect(services.weatherSource.state.requestedRanges).toEqual([]);
});

describe('ranges', () => {
  it.each([
    ['Day', 'Thursday 14 January'],
    ['Week', '8 Jan – 14 Jan'],
    ['Month', '16 Dec – 14 Jan'],
    ['3 months', '17 Oct – 14 Jan'],
  ])('ends the range "%s" today', async (rangeTitle, expectedCaption) => {
    await openInsights();

    await pressControl('radio', rangeTitle);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Next/ })).toBeDisabled();
  });

  it('keeps a chart mounted when the range changes', async () => {
    await openInsights({ metricIds: ['hoursLogged'] });
    const chart = getChart('Hours logged');

    await pressControl('radio', 'Week');

    expect(chart).toBeOnTheScreen();
    expect(chart).toHaveAccessibilityValue({ max: 6 });
  });

  it('moves back by the length of the range', async () => {
    await openInsights();

    await pressButton('Previous month');

    expect(screen.getByText('16 Nov – 15 Dec 2026')).toBeOnTheScreen();
  });

  it('moves forward no further than today', async () => {
    await openInsights();
    await pressControl('radio', 'Day');
    await pressButton('Previous day');
    await pressControl('radio', 'Week');

    await pressButton('Next week');

    expect(screen.getByText('8 Jan – 14 Jan')).toBeOnTheScreen();
  });

  it('opens the day under the cursor', async () => {
    await openInsights({ metricIds: ['hoursLogged'] });
    await layOutPlots();
    await dragOnChart('hoursLogged', [150, 205]);

    await pressControl('radio', 'Day');

    expect(screen.getByText('Tuesday 5 January')).toBeOnTheScreen();
    expect(screen.getByText('Total 2h 30m')).toBeOnTheScreen();
  });

  it('returns to the same day if "Day" is pressed while another range loads', async () => {
    await openInsights({ metricIds: ['hoursLogged'] });
    await pressButton('Previous month');
    await pressControl('radio', 'Day');

    fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
    await pressControl('radio', 'Day');

    expect(screen.getByText('Tuesday 15 December 2026')).toBeOnTheScreen();
  });

  it('follows the date at midnight', async () => {
    const { advanceTime } = await openInsights({ now: '23:59' });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('17 Dec – 15 Jan')).toBeOnTheScreen();
  });
});

describe('a running timer', () => {
  it('is counted again each minute', async () => {
    const { advanceTime } = await openInsights({
      metricIds: ['hoursLogged'],
      records: RUNNING_TIMER_RECORDS,
    });

    await advanceTime(2 * MINUTE_MS);

    expect(listCursorTexts()).toEqual(['Today: 32m']);
  });

  it('is counted up to now after a visit to another tab', async () => {
    const { setTime } = await openInsights({
      metricIds: ['hoursLogged'],
      records: RUNNING_TIMER_RECORDS,
    });
    await openTab('Today');
    setTime('14:45');

    await openTab('Insights');

    expect(listCursorTexts()).toEqual(['Today: 45m']);
  });
});
