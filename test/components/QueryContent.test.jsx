import { screen } from '@testing-library/react-native';
import { BASIC_CATALOG } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const openSettingsRow = async name => {
  await openTab('Settings');
  await pressButton(name);
};

const openScreenWithStorageState = async (openScreen, storageState) => {
  const testContext = await renderApp({ records: BASIC_CATALOG });
  Object.assign(testContext.services.storage.state, storageState);
  await openScreen();
  return testContext;
};

describe.each([
  ['Focus', () => openTab('Focus'), 'Start focus'],
  ['History', () => openTab('History'), 'No hours logged'],
  ['Your data', () => openSettingsRow('Your data'), 'Kept on this phone'],
])('%s', (_name, openScreen, loadedText) => {
  const failureState = { transactionError: new Error('disk I/O error') };

  it('shows a skeleton while it loads', async () => {
    await openScreenWithStorageState(openScreen, { isSuspended: true });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('shows an error instead of its content after a failed read', async () => {
    await openScreenWithStorageState(openScreen, failureState);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(loadedText)).toBeNull();
  });

  it('loads on retry', async () => {
    const testContext = await openScreenWithStorageState(
      openScreen,
      failureState,
    );
    testContext.services.storage.state.transactionError = null;

    await pressButton('Try again');

    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });
});
