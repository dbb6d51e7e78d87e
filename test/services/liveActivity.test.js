import { NativeModules, Platform } from 'react-native';
import { createLiveActivity } from '../../src/services/liveActivity';
import { createFakeLiveActivity } from '../fakes/fakeLiveActivity';

describe('liveActivity on iOS', () => {
  const nativeModule = {
    isEnabled: jest.fn(),
    showActivity: jest.fn(),
    endActivity: jest.fn(),
  };

  beforeEach(() => {
    Platform.OS = 'ios';
    NativeModules.HourgroveLiveActivity = nativeModule;
  });

  it('has the methods of its fake', () => {
    expect(['state', ...Object.keys(createLiveActivity())]).toEqual(
      Object.keys(createFakeLiveActivity()),
    );
  });

  it.each([true, false])('reports the system setting %s', async isEnabled => {
    nativeModule.isEnabled.mockResolvedValue(isEnabled);

    expect(await createLiveActivity().isEnabled()).toBe(isEnabled);
  });

  it('passes the state as one JSON string', async () => {
    await createLiveActivity().showActivity({ goalLabel: null });

    expect(nativeModule.showActivity).toHaveBeenCalledWith(
      '{"goalLabel":null}',
    );
  });

  it('ends the native activity', async () => {
    await createLiveActivity().endActivity();

    expect(nativeModule.endActivity).toHaveBeenCalledTimes(1);
  });
});

describe('liveActivity on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    NativeModules.HourgroveLiveActivity = undefined;
  });

  it('is not enabled', async () => {
    expect(await createLiveActivity().isEnabled()).toBe(false);
  });

  it('rejects showActivity', async () => {
    await expect(createLiveActivity().showActivity({})).rejects.toThrow(
      'not supported on android',
    );
  });

  it('resolves endActivity without the native module', async () => {
    await expect(createLiveActivity().endActivity()).resolves.toBeUndefined();
  });
});
