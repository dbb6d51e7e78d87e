import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../support/renderApp';

describe('TabNavigator', () => {
  it('selects Today on launch', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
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
