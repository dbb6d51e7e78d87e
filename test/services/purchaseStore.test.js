import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createPurchaseStore } from '../../src/services/purchaseStore';

const createAdapter = nativeMethods => {
  NativeModules.HourgroveStore = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...nativeMethods,
  };
  return createPurchaseStore();
};

describe.each([
  ['getProduct', 'getProduct', { displayPrice: '14,99 €' }],
  ['buy', 'buyProduct', { status: 'pending', transactionId: null }],
  ['restore', 'restoreProduct', { status: 'owned', transactionId: '2001' }],
  ['isOwned', 'getOwnership', { status: 'notOwned', transactionId: null }],
])('purchaseStore.%s', (methodName, nativeMethodName, nativeResult) => {
  it(`passes the product id to ${nativeMethodName}`, async () => {
    const nativeMethod = jest.fn();

    await createAdapter({ [nativeMethodName]: nativeMethod })[methodName]();

    expect(nativeMethod).toHaveBeenCalledWith('app.hourgrove.pro');
  });

  it('resolves to the native result', async () => {
    const adapter = createAdapter({
      [nativeMethodName]: async () => nativeResult,
    });

    expect(await adapter[methodName]()).toEqual(nativeResult);
  });

  it('rejects with the native error', async () => {
    const nativeError = new Error('The request timed out');
    const adapter = createAdapter({
      [nativeMethodName]: () => Promise.reject(nativeError),
    });

    await expect(adapter[methodName]()).rejects.toBe(nativeError);
  });
});

describe('purchaseStore.subscribeToChanges', () => {
  it('calls the listener for ownershipChanged only while subscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createAdapter().subscribeToChanges(listener);

    DeviceEventEmitter.emit('ownershipChanged');
    unsubscribe();
    DeviceEventEmitter.emit('ownershipChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
