import { screen } from '@testing-library/react-native';
import { loadWeather } from '../../../src/weather/loadWeather';
import {
  openYourData,
  renderYourData,
} from '../../support/backupScreenActions';
import { buildInterval } from '../../support/builders';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

describe('YourDataScreen', () => {
  it('counts the stored entries', async () => {
    await renderYourData();

    expect(screen.getByLabelText('2 entries')).toBeOnTheScreen();
  });

  it('lists the recipient of a weather request', async () => {
    const testContext = await renderApp();
    await testContext.dispatchAction((_dispatch, _getState, services) =>
      loadWeather(services, {
        lat: 1,
        lon: 2,
        ...buildInterval('00:00', '12:00'),
      }),
    );

    await openYourData();
    await pressButton('1 weather request this week');

    expect(screen.getByText('api.open-meteo.com')).toBeOnTheScreen();
  });

  it('keeps names off the Lock Screen by default', async () => {
    await renderYourData();

    expect(
      screen.getByRole('switch', { name: 'Names on the Lock Screen' }),
    ).not.toBeChecked();
  });

  it.each([
    ['authenticated', true],
    ['cancelled', false],
    ['unavailable', false],
  ])(
    'after the outcome %s sets isAppLockEnabled to %s',
    async (outcome, expected) => {
      const testContext = await renderYourData();
      testContext.services.deviceSecurity.state.outcome = outcome;

      await pressControl('switch', 'Lock the app');

      expect(testContext.getState().settings.isAppLockEnabled).toBe(expected);
    },
  );

  it('disables Erase until the warning is acknowledged', async () => {
    await renderYourData();

    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  it('returns to onboarding after erasing', async () => {
    await renderYourData();

    await pressButton('Erase everything');
    await pressControl('switch', 'I know this can’t be undone');
    await pressButton('Erase');

    expect(screen.getByText('No account to make')).toBeOnTheScreen();
  });
});
