import { screen } from '@testing-library/react-native';
import { showErrorToast, showSuccessToast } from '../../src/utils/toasts';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runStep,
} from '../support/renderApp';

const showError = () => runStep(() => showErrorToast(new Error('disk full')));

describe('ToastHost', () => {
  it('hides a toast on Dismiss', async () => {
    await renderApp();
    await showError();

    await pressButton('Dismiss message');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('hides a toast on navigation after the grace period', async () => {
    const testContext = await renderApp();
    await showError();
    await testContext.advanceTime(1500);

    await openTab('Settings');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps a toast on navigation within the grace period', async () => {
    await renderApp();
    await showError();

    await openTab('Settings');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('hides an error when the next task starts', async () => {
    await renderApp();
    await openTab('Settings');
    await showError();

    await pressControl('radio', 'Dark');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps a confirmation when the next task starts', async () => {
    await renderApp();
    await openTab('Settings');
    await runStep(() => showSuccessToast('Saved'));

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  });
});
