import { AppError } from '../domain/AppError';
import { updateSettings } from './settingsSlice';

/** Changes the app lock after the system has authenticated the user. */
export const setAppLock =
  (isAppLockEnabled, reason) =>
  async (dispatch, _getState, { deviceSecurity }) => {
    const outcome = await deviceSecurity.authenticateUser(reason);
    if (outcome === 'unavailable' && isAppLockEnabled) {
      throw new AppError(
        'NO_DEVICE_PASSCODE',
        'The app lock requires a device passcode',
      );
    }
    if (outcome !== 'cancelled') {
      dispatch(updateSettings({ isAppLockEnabled }));
    }
  };
