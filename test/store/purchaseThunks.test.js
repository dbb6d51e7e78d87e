import { buyPro, restorePro } from '../../src/store/purchaseThunks';
import { SLOW_STORE_DELAY_MS } from '../fakes/fakePurchaseStore';
import { parseTime } from '../support/builders';
import { createPurchaseTestContext } from '../support/purchase';

describe('buyPro', () => {
  it('unlocks Pro with the transactionId of the store', async () => {
    const { dispatchAction, getPurchase } = await createPurchaseTestContext();

    await dispatchAction(buyPro());

    expect(getPurchase()).toMatchObject({
      proUnlocked: true,
      transactionId: 'transaction-1',
    });
  });

  it('stores the purchase for an offline launch', async () => {
    const { dispatchAction, getPurchase, relaunchApp, storeState } =
      await createPurchaseTestContext();
    await dispatchAction(buyPro());

    storeState.connection = 'unreachable';
    await relaunchApp('15:00');

    expect(getPurchase().proUnlocked).toBe(true);
  });

  it('unlocks Pro when storage rejects the write', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { dispatchAction, getPurchase, services } =
      await createPurchaseTestContext();
    services.storage.state.writeError = new Error('The disk is full');

    await dispatchAction(buyPro());

    expect(getPurchase().proUnlocked).toBe(true);
  });

  it('calls the store once while a purchase is active', async () => {
    const { dispatchAction, services, startSlowCall } =
      await createPurchaseTestContext();
    const buySpy = jest.spyOn(services.purchaseStore, 'buy');

    await startSlowCall(() => dispatchAction(buyPro()));
    await dispatchAction(buyPro());

    expect(buySpy).toHaveBeenCalledTimes(1);
  });
});

describe('restorePro', () => {
  it.each([
    ['notOwned', 'owned', true],
    ['owned', 'notOwned', false],
  ])(
    'after a change from %s to %s sets proUnlocked to %s',
    async (ownership, nextOwnership, expectedValue) => {
      const { dispatchAction, getPurchase, storeState } =
        await createPurchaseTestContext({ ownership });
      storeState.ownership = nextOwnership;

      await dispatchAction(restorePro());

      expect(getPurchase().proUnlocked).toBe(expectedValue);
    },
  );

  it('sets verifiedAt', async () => {
    const { dispatchAction, getPurchase, setTime } =
      await createPurchaseTestContext({ ownership: 'owned' });
    setTime('16:00');

    await dispatchAction(restorePro());

    expect(getPurchase().verifiedAt).toBe(parseTime('16:00'));
  });
});

describe.each([
  ['buyPro', 'notOwned', buyPro],
  ['buyPro', 'owned', buyPro],
  ['restorePro', 'notOwned', restorePro],
  ['restorePro', 'owned', restorePro],
])('%s while Pro is %s', (_name, ownership, createThunk) => {
  it('changes nothing when it is cancelled', async () => {
    const { dispatchAction, getPurchase, setTime } =
      await createPurchaseTestContext({
        ownership,
        dialogOutcome: 'cancelled',
      });
    const expectedPurchase = getPurchase();
    setTime('16:00');

    await dispatchAction(createThunk());

    expect(getPurchase()).toEqual(expectedPurchase);
  });

  it('changes nothing when it fails', async () => {
    const { dispatchAction, getPurchase, setTime, storeState } =
      await createPurchaseTestContext({ ownership });
    const expectedPurchase = getPurchase();
    setTime('16:00');
    storeState.connection = 'unreachable';

    await expect(dispatchAction(createThunk())).rejects.toThrow('unreachable');

    expect(getPurchase()).toEqual(expectedPurchase);
  });
});

describe('answers that arrive out of order', () => {
  it('keeps a purchase after a stale notOwned verification', async () => {
    const testContext = await createPurchaseTestContext();
    await testContext.startSlowCall(testContext.enterForeground);
    await testContext.dispatchAction(buyPro());

    await testContext.advanceTime(SLOW_STORE_DELAY_MS);

    expect(testContext.getPurchase().proUnlocked).toBe(true);
  });

  it('keeps a purchase after a verification that started during its dialog', async () => {
    const testContext = await createPurchaseTestContext();
    await testContext.startSlowCall(() => testContext.dispatchAction(buyPro()));
    await testContext.advanceTime(1000);
    await testContext.startSlowCall(testContext.enterForeground);

    await testContext.advanceTime(SLOW_STORE_DELAY_MS);

    expect(testContext.getPurchase().proUnlocked).toBe(true);
  });

  it('accepts a purchase after a verification that ended during its dialog', async () => {
    const testContext = await createPurchaseTestContext();
    await testContext.startSlowCall(() => testContext.dispatchAction(buyPro()));
    await testContext.enterForeground();

    await testContext.advanceTime(SLOW_STORE_DELAY_MS);

    expect(testContext.getPurchase().proUnlocked).toBe(true);
  });

  it('keeps an approval after a stale notOwned restore', async () => {
    const testContext = await createPurchaseTestContext();
    await testContext.startSlowCall(() =>
      testContext.dispatchAction(restorePro()),
    );
    testContext.storeState.ownership = 'owned';
    await testContext.emitStoreChange();

    await testContext.advanceTime(SLOW_STORE_DELAY_MS);

    expect(testContext.getPurchase().proUnlocked).toBe(true);
  });

  it('keeps a refund after a stale owned verification', async () => {
    const testContext = await createPurchaseTestContext({ ownership: 'owned' });
    await testContext.startSlowCall(testContext.enterForeground);
    testContext.storeState.ownership = 'notOwned';
    await testContext.emitStoreChange();

    await testContext.advanceTime(SLOW_STORE_DELAY_MS);

    expect(testContext.getPurchase().proUnlocked).toBe(false);
  });
});
