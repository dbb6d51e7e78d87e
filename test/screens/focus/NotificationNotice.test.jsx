import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/renderApp';
import { renderFocusTab } from '../../support/renderFocusTab';

const INEXACT_STATE = { permissionStatus: 'granted', allowsExactAlarms: false };

const renderWithNotifierState = state =>
  renderFocusTab({ serviceStates: { notifier: state } });

describe('NotificationNotice', () => {
  it('requests an undetermined permission', async () => {
    const { services } = await renderWithNotifierState({
      permissionStatus: 'undetermined',
    });

    await pressButton('Allow notifications');

    expect(services.notifier.state.permissionStatus).toBe('granted');
    expect(screen.queryByText('Know when time is up')).toBeNull();
  });

  it('opens the system settings for a denied permission', async () => {
    const { services } = await renderWithNotifierState({
      permissionStatus: 'denied',
    });

    await pressButton('Open Settings');

    expect(services.linking.state.settingsOpenCount).toBe(1);
  });

  it('opens the alarm settings while exact alarms are off', async () => {
    const { services } = await renderWithNotifierState(INEXACT_STATE);

    await pressButton('Allow alarms');

    expect(services.notifier.state.alarmSettingsOpenCount).toBe(1);
  });

  it('is removed on foreground after exact alarms are allowed', async () => {
    const { services, enterForeground } =
      await renderWithNotifierState(INEXACT_STATE);

    services.notifier.state.allowsExactAlarms = true;
    await enterForeground();

    expect(screen.queryByText('Alerts may arrive late')).toBeNull();
  });
});
