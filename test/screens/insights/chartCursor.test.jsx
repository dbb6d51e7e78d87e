import { fireEvent, screen } from '@testing-library/react-native';
import { intersection } from 'd3-array';
import { SAMPLE_CHART_PREFS } from '../../../dev/sampleData/sampleChartPrefs';
import {
  dragOnChart,
  getChart,
  layOutPlots,
  listChartTitles,
  listCursorTexts,
  openInsights,
} from '../../support/insights';
import { pressButton, pressControl, runStep } from '../../support/renderApp';

const stepCursor = (title, actionName) =>
  runStep(() =>
    fireEvent(getChart(title), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

// ChartBody creates a new layout handler in each render.
const listLayoutHandlers = () =>
  screen
    .getAllByTestId('chart-plot', { includeHiddenElements: true })
    .map(plot => plot.props.onLayout);

it('starts on the latest bucket', async () => {
  await openInsights({ metricIds: ['hoursLogged'] });

  expect(listCursorTexts()).toEqual(['Today: 1h']);
});

it('re-renders every chart body when the plot width changes', async () => {
  await openInsights();
  const handlersBeforeLayout = listLayoutHandlers();

  await layOutPlots();

  expect(intersection(listLayoutHandlers(), handlersBeforeLayout).size).toBe(0);
});

it('re-renders no chart body during a drag', async () => {
  await openInsights();
  await layOutPlots();
  const handlersBeforeDrag = listLayoutHandlers();

  await dragOnChart('hoursLogged', [20, 90, 160, 205]);

  expect(screen.getByText('Tuesday 5 January')).toBeOnTheScreen();
  expect(listLayoutHandlers()).toEqual(handlersBeforeDrag);
});

it.each([
  [-40, 'Wednesday 16 December 2026: No data'],
  [340, 'Today: 1h'],
])('clamps a drag to x = %d to the range', async (x, expectedText) => {
  await openInsights({ metricIds: ['hoursLogged'] });
  await layOutPlots();

  await dragOnChart('hoursLogged', [150, x]);

  expect(listCursorTexts()).toEqual([expectedText]);
});

it('stops at the current hour of today', async () => {
  await openInsights({ metricIds: ['hoursLogged'] });
  await pressControl('radio', 'Day');
  await layOutPlots();

  await dragOnChart('hoursLogged', [100, 290]);

  expect(listCursorTexts()).toEqual(['14:00 – 15:00: 0m']);
});

it('applies to a chart that is scrolled into view after the drag', async () => {
  await openInsights({
    settings: {
      chartPrefs: [
        ...SAMPLE_CHART_PREFS,
        { metric: 'activity:coffee', visible: true },
      ],
    },
  });
  await layOutPlots();
  await dragOnChart('focusTime', [150, 205]);
  expect(listChartTitles()).not.toContain('Coffee');

  await runStep(() =>
    fireEvent.scroll(getChart('Focus time'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 3000 },
        contentSize: { width: 400, height: 3900 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    }),
  );

  expect(getChart('Coffee')).toHaveAccessibilityValue({
    text: 'Tuesday 5 January: 2',
  });
});

it('keeps its hour on the previous day', async () => {
  await openInsights({ metricIds: ['hoursLogged'], now: '2027-01-15T20:00' });
  await pressControl('radio', 'Day');
  await pressButton('Previous day');
  await layOutPlots();
  await dragOnChart('hoursLogged', [50, 118]);

  await pressButton('Previous day');

  expect(screen.getByText('09:00 – 10:00')).toBeOnTheScreen();
});

describe('for a screen reader', () => {
  it('moves every cursor by one bucket on a decrement action', async () => {
    await openInsights({ metricIds: ['hoursLogged', 'moments'] });

    await stepCursor('Moments', 'decrement');

    expect(listCursorTexts()).toEqual([
      'Yesterday: No data',
      'Yesterday: No data',
    ]);
  });

  it('ignores an increment action on the last bucket', async () => {
    await openInsights({ metricIds: ['hoursLogged'] });

    await stepCursor('Hours logged', 'increment');
    await stepCursor('Hours logged', 'decrement');

    expect(listCursorTexts()).toEqual(['Yesterday: No data']);
  });

  it('describes a chart with its average and extremes', async () => {
    await openInsights({ metricIds: ['hoursLogged'] });

    expect(getChart('Hours logged')).toHaveAccessibleName(
      'Hours logged chart. Average 1h 45m. Lowest 1h, highest 2h 30m.',
    );
  });
});
