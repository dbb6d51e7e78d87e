import { setAppLock } from '../../src/store/setAppLock';
import { createTestContext } from '../support/createTestContext';

/** Resolves to `isAppLockEnabled` after a request to invert it ends in `outcome`. */
const toggleAppLock = async (isAppLockEnabled, outcome) => {
  const { services, dispatchAction, getState } = await createTestContext({
    settings: { isAppLockEnabled },
  });
  services.deviceSecurity.state.outcome = outcome;
  await dispatchAction(setAppLock(!isAppLockEnabled, 'Change the app lock'));
  return getState().settings.isAppLockEnabled;
};

describe('setAppLock', () => {
  it('keeps the lock when authentication is cancelled', async () => {
    expect(await toggleAppLock(true, 'cancelled')).toBe(true);
  });

  it.each(['authenticated', 'unavailable'])(
    'disables the lock after the outcome %s',
    async outcome => {
      expect(await toggleAppLock(true, outcome)).toBe(false);
    },
  );

  it('refuses to enable the lock without a device passcode', async () => {
    await expect(toggleAppLock(false, 'unavailable')).rejects.toMatchObject({
      code: 'NO_DEVICE_PASSCODE',
    });
  });
});
