import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { openTab, renderApp } from '../support/renderApp';

// React Navigation calls scrollTo in the animation frame after the press.
const FRAME_DELAY_MS = 20;

const pressTabWithScrollSpy = async tabName => {
  const { advanceTime } = await renderApp();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await openTab(tabName);
  await advanceTime(FRAME_DELAY_MS);
  return scrollTo;
};

describe('TabNavigator', () => {
  it('selects Today on launch', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('scrolls to the top on a press of the selected tab', async () => {
    const scrollTo = await pressTabWithScrollSpy('Today');

    expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: true }]]);
  });

  it('keeps the scroll offset on a press of another tab', async () => {
    const scrollTo = await pressTabWithScrollSpy('Settings');

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('hides the splash screen on launch', async () => {
    const { services } = await renderApp();

    expect(services.splashScreen.state.isVisible).toBe(false);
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
