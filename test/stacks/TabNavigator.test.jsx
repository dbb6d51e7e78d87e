import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { openTab, renderApp } from '../support/renderApp';

describe('TabNavigator', () => {
  it('selects Today on launch', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it.each([
    [
      'scrolls to the top on a press of the selected tab',
      'Today',
      [[{ y: 0, animated: true }]],
    ],
    ['keeps the scroll offset on a press of another tab', 'Settings', []],
  ])('%s', async (_title, tabName, expectedCalls) => {
    const testContext = await renderApp();
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await openTab(tabName);
    await testContext.advanceTime(20);

    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  });

  it.each(['Focus', 'History', 'Insights', 'Settings'])(
    'opens the %s screen from its tab',
    async name => {
      await renderApp();

      await openTab(name);

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );
});
