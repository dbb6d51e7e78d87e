import { screen } from '@testing-library/react-native';
import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

// The clock throws on this zone while Today renders its summary.
const renderFailingApp = () => {
  console.error.mockImplementation(() => {});
  return renderApp({
    records: {
      ...BASIC_CATALOG,
      entries: [buildEntry({ timeZone: 'Invalid/Zone' })],
    },
  });
};

describe('ErrorBoundary', () => {
  it('shows a recovery screen after a render error', async () => {
    await renderFailingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the app again on retry', async () => {
    const testContext = await renderFailingApp();
    testContext.services.clock.getUtcOffsetMinutes = () => 0;

    await pressButton('Try again');

    expect(
      screen.getByRole('button', { name: 'Log Coffee' }),
    ).toBeOnTheScreen();
  });
});
