import { screen } from '@testing-library/react-native';
import { SLOW_STORE_DELAY_MS } from '../../fakes/fakePurchaseStore';
import { dragOnChart, getChart, layOutPlots } from '../../support/insights';
import { BUY_LABEL } from '../../support/purchase';
import {
  getButton,
  openTab,
  pressButton,
  renderApp,
  runStep,
} from '../../support/renderApp';

const openInsightsTab = async initialStoreState => {
  const testContext = await renderApp({
    serviceStates: { purchaseStore: initialStoreState },
  });
  await openTab('Insights');
  return {
    ...testContext,
    storeState: testContext.services.purchaseStore.state,
  };
};

describe('the locked preview', () => {
  it.each(['Focus time', 'Sleep'])('labels %s as an example', async title => {
    await openInsightsTab();

    expect(getChart(title)).toHaveAccessibleName(/Example · average/);
  });

  it('moves one cursor across the example charts', async () => {
    await openInsightsTab();
    await layOutPlots();

    await dragOnChart('sleep', [120, 203]);

    expect(screen.getByText('2h 55m')).toBeOnTheScreen();
    expect(screen.getByText('7h 54m')).toBeOnTheScreen();
  });

  it.each([
    'One-time purchase, no subscription',
    '35 linked charts',
    /not medical advice/,
  ])('shows the text %s', async text => {
    await openInsightsTab();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('the price', () => {
  it('has a busy button and no Buy while it loads', async () => {
    await openInsightsTab({ connection: 'slow' });

    expect(getButton('Getting the price')).toBeBusy();
    expect(screen.queryByText(/^Buy/)).not.toBeOnTheScreen();
  });

  it('is replaced by a notice while the store is unreachable', async () => {
    await openInsightsTab({ connection: 'unreachable' });

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy/)).not.toBeOnTheScreen();
  });

  it('loads on a retry', async () => {
    const { storeState } = await openInsightsTab({ connection: 'unreachable' });
    storeState.connection = 'available';

    await pressButton('Try again');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('Buy', () => {
  it('is busy and disables Restore during a slow purchase', async () => {
    const { storeState } = await openInsightsTab();
    storeState.connection = 'slow';

    await pressButton(BUY_LABEL);

    expect(getButton('Waiting for the store')).toBeBusy();
    expect(getButton('Restore purchase')).toBeDisabled();
  });

  it('confirms a slow purchase on another tab', async () => {
    const { advanceTime, storeState } = await openInsightsTab();
    storeState.connection = 'slow';
    await pressButton(BUY_LABEL);
    await openTab('Today');

    await advanceTime(SLOW_STORE_DELAY_MS);

    expect(screen.getByText('Pro is unlocked. Thank you!')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
  ])('shows a toast for a %s purchase', async (dialogOutcome, message) => {
    await openInsightsTab({ dialogOutcome });

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('succeeds after a failed purchase', async () => {
    const { storeState } = await openInsightsTab({ dialogOutcome: 'failed' });
    await pressButton(BUY_LABEL);
    storeState.dialogOutcome = 'owned';

    await pressButton(BUY_LABEL);

    expect(getButton('Edit charts')).toBeOnTheScreen();
  });
});

describe('a pending purchase that the store does not list', () => {
  const PENDING_STORE_STATE = { dialogOutcome: 'pending', listsPending: false };

  it('still shows as pending after a foreground event', async () => {
    const { enterForeground } = await openInsightsTab(PENDING_STORE_STATE);
    await pressButton(BUY_LABEL);

    await enterForeground();

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('unlocks Insights when it is approved', async () => {
    const { storeState } = await openInsightsTab(PENDING_STORE_STATE);
    await pressButton(BUY_LABEL);
    storeState.ownership = 'owned';

    await runStep(storeState.emitChange);

    expect(getButton('Edit charts')).toBeOnTheScreen();
  });
});

it('locks Insights with an explanation after a refund', async () => {
  const { storeState } = await openInsightsTab({ ownership: 'owned' });
  storeState.ownership = 'notOwned';

  await runStep(storeState.emitChange);

  expect(screen.getByText('Pro is no longer active')).toBeOnTheScreen();
  expect(getButton(BUY_LABEL)).toBeEnabled();
});
