import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  openTab,
  pressButton,
  renderApp,
  runStep,
} from '../../support/renderApp';

const renderLockedApp = outcome =>
  renderApp({
    settings: { isAppLockEnabled: true },
    serviceStates: { deviceSecurity: { outcome } },
  });

const queryTodayHeading = () =>
  screen.queryByRole('heading', { name: 'Today' });

describe('AppLockGate', () => {
  it('hides the app when the launch prompt is cancelled', async () => {
    await renderLockedApp('cancelled');

    expect(screen.getByText('Hourgrove is locked')).toBeOnTheScreen();
    expect(queryTodayHeading()).toBeNull();
  });

  it.each(['authenticated', 'unavailable'])(
    'shows the app when Unlock ends as %s',
    async outcome => {
      const testContext = await renderLockedApp('cancelled');
      testContext.services.deviceSecurity.state.outcome = outcome;

      await pressButton('Unlock');

      expect(queryTodayHeading()).toBeOnTheScreen();
    },
  );

  it('locks when the app enters the background', async () => {
    const testContext = await renderLockedApp('authenticated');

    await testContext.enterBackground();

    expect(queryTodayHeading()).toBeNull();
  });

  it('prompts once for each return from the background', async () => {
    const testContext = await renderLockedApp('cancelled');

    await testContext.enterBackground();
    await testContext.enterForeground();
    await testContext.enterForeground();

    expect(testContext.services.deviceSecurity.state.promptCount).toBe(2);
  });

  it('exits the app on Android back while locked', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const testContext = await renderLockedApp('authenticated');
    await openTab('Settings');
    await testContext.enterBackground();

    const [, latestBackListener] = addListener.mock.lastCall;
    await runStep(latestBackListener);
    platform.restore();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('does not lock by default', async () => {
    const testContext = await renderApp();

    await testContext.enterBackground();

    expect(queryTodayHeading()).toBeOnTheScreen();
  });
});
