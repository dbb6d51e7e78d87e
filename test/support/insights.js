import { fireEvent, screen } from '@testing-library/react-native';
import { sort } from 'd3-array';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  BASIC_CATALOG,
  buildEntry,
  buildFocusSession,
  buildMoment,
} from './builders';
import { openTab, renderApp, runStep } from './renderApp';

/** In the month range, each of the 30 days is 10 points wide. */
const PLOT_WIDTH = 300;
const FRAME_MS = 17;

export const LISBON = {
  mode: 'city',
  cityName: 'Lisbon',
  lat: 38.72,
  lon: -9.13,
};

/** Records on 5 January, which is at x = 205, and today. */
export const CHART_RECORDS = {
  ...BASIC_CATALOG,
  entries: [
    buildEntry({ start: '2027-01-05T09:00', end: '2027-01-05T11:30' }),
    buildMoment({ start: '2027-01-05T08:00' }),
    buildMoment({ start: '2027-01-05T13:00' }),
    buildEntry({ start: '09:00', end: '10:00' }),
  ],
  focusSessions: [
    buildFocusSession({ start: '2027-01-05T09:00', end: '2027-01-05T09:25' }),
  ],
};

const renderNextFrames = () =>
  runStep(() => jest.advanceTimersByTime(3 * FRAME_MS));

/** Opens Insights as a Pro user. `metricIds` are the visible charts. */
export const openInsights = async ({
  metricIds = [],
  settings,
  serviceStates,
  ...options
} = {}) => {
  const testContext = await renderApp({
    records: CHART_RECORDS,
    settings: {
      chartPrefs: metricIds.map(metric => ({ metric, visible: true })),
      ...settings,
    },
    serviceStates: { purchaseStore: { ownership: 'owned' }, ...serviceStates },
    ...options,
  });
  await openTab('Insights');
  await renderNextFrames();
  return testContext;
};

export const getChart = title =>
  screen.getByRole('adjustable', { name: new RegExp(`^${title} chart`) });

const getCellIndex = element =>
  element.props.index ?? getCellIndex(element.parent);

// FlashList recycles its cells, so their order in the tree is not the display order.
const listCharts = () =>
  sort(screen.queryAllByRole('adjustable'), getCellIndex);

export const listChartTitles = () =>
  listCharts().map(chart => chart.props['aria-label'].split(' chart.')[0]);

export const listCursorTexts = () =>
  listCharts().map(chart => chart.props['aria-valuetext']);

export const layOutPlots = async () => {
  const [plot] = screen.getAllByTestId('chart-plot', {
    includeHiddenElements: true,
  });
  await runStep(() =>
    fireEvent(plot, 'layout', {
      nativeEvent: { layout: { width: PLOT_WIDTH } },
    }),
  );
};

export const dragOnChart = async (metricId, xCoordinates) => {
  await runStep(() =>
    fireGestureHandler(getByGestureTestId(`chart-drag-${metricId}`), [
      { state: State.BEGAN },
      ...xCoordinates.map(x => ({ state: State.ACTIVE, x })),
      { state: State.END },
    ]),
  );
  await renderNextFrames();
};
