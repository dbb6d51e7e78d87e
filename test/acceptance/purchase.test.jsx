import { screen } from '@testing-library/react-native';
import { CHART_RECORDS, getChart } from '../support/insights';
import { BUY_LABEL } from '../support/purchase';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

describe('given a free user who opens Insights', () => {
  let testContext;

  beforeEach(async () => {
    testContext = await renderApp({ records: CHART_RECORDS });
    await openTab('Insights');
  });

  /** Erases storage and seeds the records again. The fake store keeps `ownership`. */
  const reinstallApp = async () => {
    const { runStep, runtime, services } = testContext;
    await runStep(runtime.closeStore);
    await services.storage.eraseStorage();
    await seedStorage(services.storage, { records: CHART_RECORDS });
    await runStep(runtime.openStore);
    await openTab('Insights');
  };

  it('shows a locked preview instead of the charts', () => {
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
    expect(screen.queryByText('Hours logged')).not.toBeOnTheScreen();
  });

  it('unlocks the charts when the purchase completes', async () => {
    await pressButton(BUY_LABEL);

    expect(getChart('Hours logged')).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen();
  });

  it('unlocks the charts on the first launch after a reinstall', async () => {
    await pressButton(BUY_LABEL);

    await reinstallApp();

    expect(getChart('Hours logged')).toBeOnTheScreen();
  });

  it('unlocks the charts with Restore after an offline reinstall', async () => {
    const storeState = testContext.services.purchaseStore.state;
    await pressButton(BUY_LABEL);
    storeState.connection = 'unreachable';
    await reinstallApp();
    storeState.connection = 'available';

    await pressButton('Restore purchase');

    expect(getChart('Hours logged')).toBeOnTheScreen();
  });
});
