import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from '../../src/services/notifier';
import { parseTime } from '../support/builders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const COUNTDOWN = {
  id: 'focus',
  title: 'Focus',
  body: 'A short break is next',
  chronometer: { direction: 'down', zeroAt: parseTime('09:25') },
  expiresAt: parseTime('09:25'),
  actions: [{ id: 'pauseFocusSession', title: 'Pause' }],
  actionInput: { sessionId: 'open' },
};

/** Returns the notification that notifee received, if any. */
const showCountdown = async ({
  os = 'android',
  now = '09:15',
  ...properties
} = {}) => {
  jest.useFakeTimers({ now: parseTime(now) });
  jest.replaceProperty(Platform, 'OS', os);
  notifee.displayNotification.mockClear();
  await createNotifier().showOngoing({ ...COUNTDOWN, ...properties });
  return notifee.displayNotification.mock.lastCall?.[0];
};

describe('showOngoing', () => {
  it('posts a chronometer that times out after the remaining time', async () => {
    const { android } = await showCountdown();

    expect(android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: parseTime('09:25'),
      timeoutAfter: 600000,
      actions: [{ title: 'Pause', pressAction: { id: 'pauseFocusSession' } }],
    });
  });

  it('keeps timeoutAfter positive after expiresAt', async () => {
    const { android } = await showCountdown({ now: '09:26' });

    expect(android.timeoutAfter).toBe(1);
  });

  it('posts static text without a chronometer or a timeout', async () => {
    const { android } = await showCountdown({
      chronometer: null,
      expiresAt: null,
    });

    expect(android).not.toHaveProperty('showChronometer');
    expect(android).not.toHaveProperty('timeoutAfter');
  });

  it('posts nothing on iOS', async () => {
    expect(await showCountdown({ os: 'ios' })).toBeUndefined();
  });
});

describe('listOngoing', () => {
  it('omits delivered alerts and group summaries', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
      { notification: await showCountdown() },
      { notification: { id: 'alert', data: { fireAt: '1' } } },
      { notification: { id: 'summary' } },
    ]);

    expect(await createNotifier().listOngoing()).toEqual([COUNTDOWN]);
  });
});

describe('setActionHandler', () => {
  const emitEvent = async (methodName, type) => {
    const handleAction = jest.fn();
    createNotifier().setActionHandler(handleAction);
    const [handleEvent] = notifee[methodName].mock.lastCall;
    await handleEvent({
      type,
      detail: {
        notification: await showCountdown(),
        pressAction: { id: 'pauseFocusSession' },
      },
    });
    return handleAction;
  };

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'receives an action from %s',
    async methodName => {
      const handleAction = await emitEvent(methodName, EventType.ACTION_PRESS);

      expect(handleAction).toHaveBeenCalledWith('pauseFocusSession', {
        sessionId: 'open',
      });
    },
  );

  it('ignores other events', async () => {
    const handleAction = await emitEvent(
      'onBackgroundEvent',
      EventType.DELIVERED,
    );

    expect(handleAction).not.toHaveBeenCalled();
  });
});
