import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  dragOnChart,
  layOutPlots,
  listCursorTexts,
  openInsights,
} from '../support/insights';

describe('given three charts in Insights, when the user drags on one', () => {
  beforeEach(async () => {
    await openInsights({ metricIds: ['hoursLogged', 'moments', 'focusTime'] });
    await layOutPlots();
    await dragOnChart('moments', [120, 160, 203]);
  });

  it('draws the cursor of every chart at the same x coordinate', () => {
    const cursors = screen.getAllByTestId('chart-cursor', {
      includeHiddenElements: true,
    });

    expect(
      cursors.map(cursor => getAnimatedStyle(cursor).transform[0].translateX),
    ).toEqual([205, 205, 205]);
  });

  it('shows the value of every chart at the same timestamp', () => {
    expect(listCursorTexts()).toEqual([
      'Tuesday 5 January: 2h 30m',
      'Tuesday 5 January: 2',
      'Tuesday 5 January: 25m',
    ]);
    expect(screen.getByText('Tuesday 5 January')).toBeOnTheScreen();
    expect(screen.getByText('2h 30m')).toBeOnTheScreen();
  });
});
