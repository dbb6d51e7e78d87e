import { buyPro } from '../../src/store/purchaseThunks';
import { SLOW_STORE_DELAY_MS } from '../fakes/fakePurchaseStore';
import { createPurchaseTestContext } from '../support/purchase';

describe.each([
  ['launch', testContext => testContext.relaunchApp('15:00')],
  ['foreground', testContext => testContext.enterForeground()],
  ['a store change event', testContext => testContext.emitStoreChange()],
])('verification on %s', (_name, triggerVerification) => {
  it.each([
    ['notOwned', 'owned', { proUnlocked: true, lockReason: null }],
    ['pending', 'owned', { proUnlocked: true, lockReason: null }],
    ['owned', 'notOwned', { proUnlocked: false, lockReason: 'revoked' }],
    ['notOwned', 'pending', { proUnlocked: false, lockReason: 'pending' }],
    ['notOwned', 'notOwned', { proUnlocked: false, lockReason: null }],
  ])(
    'maps the answers %s, %s to %j',
    async (ownership, nextOwnership, expectedPurchase) => {
      const testContext = await createPurchaseTestContext({ ownership });
      testContext.storeState.ownership = nextOwnership;

      await triggerVerification(testContext);

      expect(testContext.getPurchase()).toMatchObject(expectedPurchase);
    },
  );

  it('keeps Pro without a warning while the store is unreachable', async () => {
    const testContext = await createPurchaseTestContext({ ownership: 'owned' });
    testContext.storeState.connection = 'unreachable';

    await triggerVerification(testContext);

    expect(testContext.getPurchase().proUnlocked).toBe(true);
    expect(console.warn).not.toHaveBeenCalled();
  });

  it('does not call restore, which prompts for sign-in', async () => {
    const testContext = await createPurchaseTestContext();
    const restoreSpy = jest.spyOn(
      testContext.services.purchaseStore,
      'restore',
    );

    await triggerVerification(testContext);

    expect(restoreSpy).not.toHaveBeenCalled();
  });
});

describe('a pending purchase', () => {
  const createPendingPurchase = async ({ listsPending }) => {
    const testContext = await createPurchaseTestContext({
      dialogOutcome: 'pending',
      listsPending,
    });
    await testContext.dispatchAction(buyPro());
    return testContext;
  };

  it.each([
    ['2027-01-15T14:29', 'pending'],
    ['2027-01-15T14:30', null],
  ])(
    'that the store does not list has at %s the lockReason %s',
    async (time, expectedReason) => {
      const testContext = await createPendingPurchase({ listsPending: false });

      await testContext.relaunchApp(time);

      expect(testContext.getPurchase().lockReason).toBe(expectedReason);
    },
  );

  it('has no timeout while the store lists it', async () => {
    const testContext = await createPendingPurchase({ listsPending: true });

    await testContext.relaunchApp('2027-01-17T09:00');

    expect(testContext.getPurchase().lockReason).toBe('pending');
  });

  it('ends when the store stops listing it', async () => {
    const testContext = await createPendingPurchase({ listsPending: true });
    await testContext.enterForeground();
    testContext.storeState.ownership = 'notOwned';

    await testContext.enterForeground();

    expect(testContext.getPurchase().lockReason).toBeNull();
  });
});

it('keeps the lockReason of a refund after a relaunch', async () => {
  const testContext = await createPurchaseTestContext({ ownership: 'owned' });
  testContext.storeState.ownership = 'notOwned';
  await testContext.emitStoreChange();

  await testContext.relaunchApp('15:00');

  expect(testContext.getPurchase().lockReason).toBe('revoked');
});

it('writes no verification that changes only verifiedAt', async () => {
  const { enterForeground, services } = await createPurchaseTestContext();

  await enterForeground();

  expect(services.storage.state.items.has('purchase')).toBe(false);
});

it('writes no answer that arrives after storage is closed', async () => {
  const { advanceTime, runtime, services } = await createPurchaseTestContext({
    ownership: 'owned',
    connection: 'slow',
  });
  await runtime.closeStore();

  await advanceTime(SLOW_STORE_DELAY_MS);

  expect(services.storage.state.items.has('purchase')).toBe(false);
});
