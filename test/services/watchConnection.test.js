import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createWatchConnection } from '../../src/services/watchConnection';
import { createFakeWatchConnection } from '../fakes/fakeWatchConnection';

const createAdapter = platform => {
  Platform.OS = platform;
  const nativeModule = {
    isWatchAppInstalled: async () => true,
    listMessages: async () => ['{}'],
    deleteMessages: jest.fn(),
    publishSnapshot: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.HourgroveWatch = platform === 'ios' ? nativeModule : undefined;
  return createWatchConnection();
};

describe('watchConnection', () => {
  it.each(['ios', 'android'])('has the methods of its fake on %s', platform => {
    const { state, ...fakeMethods } = createFakeWatchConnection();

    expect(Object.keys(createAdapter(platform))).toEqual(
      Object.keys(fakeMethods),
    );
  });

  it.each([
    ['ios', 'isWatchAppInstalled', true],
    ['ios', 'listMessages', ['{}']],
    ['android', 'isWatchAppInstalled', false],
    ['android', 'listMessages', []],
  ])(
    'on %s resolves %s to %j',
    async (platform, methodName, expectedResult) => {
      expect(await createAdapter(platform)[methodName]()).toEqual(
        expectedResult,
      );
    },
  );

  it('deletes messages by their text', async () => {
    await createAdapter('ios').deleteMessages(['{}']);

    expect(NativeModules.HourgroveWatch.deleteMessages).toHaveBeenCalledWith([
      '{}',
    ]);
  });

  it('publishes a snapshot as one JSON string', async () => {
    await createAdapter('ios').publishSnapshot({ focus: null });

    expect(NativeModules.HourgroveWatch.publishSnapshot).toHaveBeenCalledWith(
      '{"focus":null}',
    );
  });

  it('rejects a snapshot on Android', async () => {
    await expect(createAdapter('android').publishSnapshot({})).rejects.toThrow(
      'not supported on android',
    );
  });

  it('reports native changes until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createAdapter('ios').subscribeToChanges(listener);

    DeviceEventEmitter.emit('HourgroveWatchChanged');
    unsubscribe();
    DeviceEventEmitter.emit('HourgroveWatchChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
