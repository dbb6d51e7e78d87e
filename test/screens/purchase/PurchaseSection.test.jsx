import { screen } from '@testing-library/react-native';
import { BUY_LABEL } from '../../support/purchase';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

/** Resolves to the state of the fake store. */
const openSettingsTab = async initialStoreState => {
  const { services } = await renderApp({
    serviceStates: { purchaseStore: initialStoreState },
  });
  await openTab('Settings');
  return services.purchaseStore.state;
};

describe('PurchaseSection', () => {
  it('replaces Buy with the ownership after a purchase', async () => {
    await openSettingsTab();

    await pressButton(BUY_LABEL);

    expect(screen.getByText('You own Pro')).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen();
  });

  it('shows a pending purchase', async () => {
    await openSettingsTab({ ownership: 'pending' });

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  it.each([
    [{ ownership: 'owned' }, /^Your Pro purchase is restored/],
    [{ ownership: 'notOwned' }, /^No Pro purchase was found/],
    [{ ownership: 'pending' }, /still waiting for approval/],
    [{ dialogOutcome: 'cancelled' }, /^Restore cancelled/],
    [{ connection: 'unreachable' }, /^The store can’t be reached/],
  ])('reports a restore with the store state %j', async (changes, message) => {
    const storeState = await openSettingsTab();
    Object.assign(storeState, changes);

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('is busy and disables Buy during a slow restore', async () => {
    const storeState = await openSettingsTab();
    storeState.connection = 'slow';

    await pressButton('Restore purchase');

    expect(
      screen.getByRole('button', { name: 'Checking with the store' }),
    ).toBeBusy();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });
});
