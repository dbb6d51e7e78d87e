import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../support/renderApp';

const renderFirstLaunch = () =>
  renderApp({ settings: { hasCompletedOnboarding: false } });

const openPermissionsStep = async () => {
  const testContext = await renderFirstLaunch();
  await pressButton('Continue');
  await pressButton('Continue');
  return testContext;
};

describe('OnboardingScreen', () => {
  it('warns that losing the device loses its records', async () => {
    await renderFirstLaunch();

    await pressButton('Continue');

    expect(
      screen.getByText(/a lost phone takes your records/),
    ).toBeOnTheScreen();
  });

  it('opens the empty Today without any permission', async () => {
    await openPermissionsStep();

    await pressButton('Get started');

    expect(screen.getByText('Create your first group')).toBeOnTheScreen();
  });

  it('requests only the permission that the user allows', async () => {
    const { services } = await openPermissionsStep();

    await pressButton('Allow Calendar');

    expect(services.calendarSource.state.permissionStatus).toBe('granted');
    expect(services.healthSource.state.permissionStatus).toBe('undetermined');
    expect(services.locationSource.state.permissionStatus).toBe('undetermined');
    expect(services.notifier.state.permissionStatus).toBe('undetermined');
  });

  it('opens the system settings for a denied permission', async () => {
    const { services } = await openPermissionsStep();
    services.notifier.state.promptAnswer = 'denied';
    await pressButton('Allow Notifications');

    await pressButton('Notifications: off. Change in Settings');

    expect(services.linking.state.settingsOpenCount).toBe(1);
  });

  it('is not shown again after Skip', async () => {
    const testContext = await renderFirstLaunch();
    await pressButton('Skip');

    await testContext.relaunchApp('15:00');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
