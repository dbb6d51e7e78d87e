import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNotifier } from '../../src/services/notifier';
import { parseTime } from '../support/builders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const FIRE_AT = parseTime('09:25:00.200');

const createAdapter = ({
  os = 'ios',
  version = 34,
  authorization = 'AUTHORIZED',
  alarm = 'ENABLED',
} = {}) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[authorization],
    android: { alarm: AndroidNotificationSetting[alarm] },
  });
  return createNotifier();
};

/** Returns the result of `schedule`, and the arguments that notifee received. */
const scheduleAlert = async ({
  title = 'Title',
  isTimeSensitive = true,
  ...device
} = {}) => {
  const result = await createAdapter(device).schedule(
    'alert',
    FIRE_AT,
    title,
    'Body',
    { isTimeSensitive },
  );
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall ?? [];
  return { result, notification, trigger };
};

describe('schedule', () => {
  it.each(['DENIED', 'NOT_DETERMINED'])(
    'returns denied and creates no trigger for the status %s',
    async authorization => {
      expect(await scheduleAlert({ authorization })).toEqual({
        result: 'denied',
      });
    },
  );

  it('rounds the timestamp up to a whole second', async () => {
    const { trigger } = await scheduleAlert();

    expect(trigger.timestamp).toBe(parseTime('09:25:01'));
  });

  it.each([
    [true, 'timeSensitive'],
    [false, 'active'],
  ])(
    'maps isTimeSensitive %s to the iOS level %s, with sound',
    async (isTimeSensitive, interruptionLevel) => {
      const { notification } = await scheduleAlert({ isTimeSensitive });

      expect(notification.ios).toEqual({ interruptionLevel, sound: 'default' });
    },
  );

  it.each([
    ['ENABLED', true, 'SET_ALARM_CLOCK', 'scheduled'],
    ['ENABLED', false, 'SET_EXACT_AND_ALLOW_WHILE_IDLE', 'scheduled'],
    ['NOT_SUPPORTED', true, 'SET_ALARM_CLOCK', 'scheduled'],
    ['DISABLED', true, 'SET_AND_ALLOW_WHILE_IDLE', 'inexact'],
  ])(
    'with the alarm setting %s and isTimeSensitive %s, uses %s and returns %s',
    async (alarm, isTimeSensitive, expectedType, expectedResult) => {
      const { result, trigger } = await scheduleAlert({
        os: 'android',
        alarm,
        isTimeSensitive,
      });

      expect(trigger.alarmManager.type).toBe(AlarmType[expectedType]);
      expect(result).toBe(expectedResult);
    },
  );

  it('creates the Android channel with sound', async () => {
    await scheduleAlert({ os: 'android' });

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'alerts', sound: 'default' }),
    );
  });

  it('sets the channel, the small icon and the action that opens the app', async () => {
    const { notification } = await scheduleAlert({ os: 'android' });

    expect(notification.android).toMatchObject({
      channelId: 'alerts',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it.each([
    ['android', 'R&amp;D &lt;b>'],
    ['ios', 'R&D <b>'],
  ])('keeps markup in a title as text on %s', async (os, expectedTitle) => {
    const { notification } = await scheduleAlert({ os, title: 'R&D <b>' });

    expect(notification.title).toBe(expectedTitle);
  });
});

describe('listScheduled', () => {
  it('returns fireAt without the rounding of the trigger', async () => {
    const { notification, trigger } = await scheduleAlert();
    notifee.getTriggerNotifications.mockResolvedValue([
      { notification, trigger },
    ]);

    expect(await createAdapter().listScheduled()).toEqual([
      { id: 'alert', fireAt: FIRE_AT },
    ]);
  });
});

describe('cancel', () => {
  it('cancels the notification with that id', async () => {
    await createAdapter().cancel('alert');

    expect(notifee.cancelNotification).toHaveBeenCalledWith('alert');
  });
});

describe('getPermissionStatus', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps the iOS status %s to %s', async (authorization, expectedStatus) => {
    expect(await createAdapter({ authorization }).getPermissionStatus()).toBe(
      expectedStatus,
    );
  });

  it.each([
    [32, 'denied'],
    [33, 'undetermined'],
  ])(
    'before a prompt on API level %i, maps DENIED to %s',
    async (version, expectedStatus) => {
      jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
      const notifier = createAdapter({
        os: 'android',
        version,
        authorization: 'DENIED',
      });

      expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
    },
  );
});
