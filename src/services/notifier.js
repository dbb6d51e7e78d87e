import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { THEME_COLORS } from '../constants/theme';
import { ceilToSecond } from '../domain/durations';
import i18n from '../localization/i18n';
import { createAndroidPermission } from './androidPermission';

/**
 * @typedef {object} Notifier
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<boolean>} canScheduleExactAlarms Always true on iOS.
 * @property {() => Promise<void>} openAlarmSettings
 * @property {(id: string, fireAt: number, title: string, body: string,
 *   options?: { isTimeSensitive: boolean })
 *   => Promise<'scheduled' | 'inexact' | 'denied'>} schedule Replaces the
 *   notification with the same `id`. Rejects if `fireAt` has passed.
 * @property {() => Promise<Array<{ id: string, fireAt: number }>>} listScheduled
 * @property {(notification: OngoingNotification) => Promise<void>} showOngoing
 *   Has no effect on iOS, which shows a Live Activity instead.
 * @property {() => Promise<OngoingNotification[]>} listOngoing
 * @property {(handler: (actionId: string, actionInput: object) => Promise<void>)
 *   => void} setActionHandler A headless task ends when `handler` resolves.
 * @property {(id: string) => Promise<void>} cancel Scheduled or ongoing.
 * @property {() => Promise<void>} cancelAll
 */

const RUNTIME_PERMISSION_API_LEVEL = 33;

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Android fixes a channel's sound and importance when it is first created.
const ALERT_CHANNEL = {
  id: 'alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ONGOING_CHANNEL = { id: 'ongoing', importance: AndroidImportance.LOW };

const isAndroid = () => Platform.OS === 'android';

const getStatus = settings => PERMISSION_STATUSES[settings.authorizationStatus];

const allowsExactAlarms = settings =>
  settings.android.alarm !== AndroidNotificationSetting.DISABLED;

// On Android, notifee parses the title and the body as HTML.
const escapeText = text =>
  isAndroid() ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

// On Android, notifee reports DENIED also before the first prompt.
const createPermission = () =>
  isAndroid() && Platform.Version >= RUNTIME_PERMISSION_API_LEVEL
    ? createAndroidPermission(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
    : {
        getPermissionStatus: async () =>
          getStatus(await notifee.getNotificationSettings()),
        requestPermission: async () =>
          getStatus(await notifee.requestPermission()),
      };

/** Creates the channel if needed, and returns the options that post to it. */
const createAndroidOptions = async channel => ({
  channelId: await notifee.createChannel({
    ...channel,
    name: i18n.t(`notifications.channels.${channel.id}`),
  }),
  smallIcon: 'ic_notification',
  color: THEME_COLORS.light.primary,
  pressAction: { id: 'default' },
});

const getAlarmType = (isExact, isTimeSensitive) => {
  // Without the permission, notifee drops an exact trigger and reports no error.
  if (!isExact) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return isTimeSensitive
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
};

const schedule = async (id, fireAt, title, body, { isTimeSensitive } = {}) => {
  const settings = await notifee.getNotificationSettings();
  if (getStatus(settings) !== 'granted') {
    return 'denied';
  }

  const isExact = allowsExactAlarms(settings);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { fireAt: String(fireAt) },
      android: await createAndroidOptions(ALERT_CHANNEL),
      ios: {
        sound: 'default',
        interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      // iOS truncates to whole seconds, and would fire before the deadline.
      timestamp: ceilToSecond(fireAt),
      alarmManager: { type: getAlarmType(isExact, isTimeSensitive) },
    },
  );
  return isExact ? 'scheduled' : 'inexact';
};

const listScheduled = async () => {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications.map(({ notification }) => ({
    id: notification.id,
    fireAt: Number(notification.data.fireAt),
  }));
};

const showOngoing = async notification => {
  if (!isAndroid()) {
    return;
  }

  const { id, title, body, chronometer, expiresAt, actions } = notification;
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ongoing: JSON.stringify(notification) },
    android: {
      ...(await createAndroidOptions(ONGOING_CHANNEL)),
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      localOnly: true,
      actions: actions.map(action => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
      ...(chronometer && {
        showChronometer: true,
        chronometerDirection: chronometer.direction,
        timestamp: chronometer.zeroAt,
      }),
      // timeoutAfter is a duration, and notifee rejects one that is not positive.
      ...(expiresAt && { timeoutAfter: Math.max(1, expiresAt - Date.now()) }),
    },
  });
};

const listOngoing = async () => {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  // A group summary that the system adds has no `data`.
  return displayedNotifications
    .filter(({ notification }) => notification.data?.ongoing)
    .map(({ notification }) => JSON.parse(notification.data.ongoing));
};

const setActionHandler = handleAction => {
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.ACTION_PRESS) {
      const { actionInput } = JSON.parse(detail.notification.data.ongoing);
      await handleAction(detail.pressAction.id, actionInput);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
};

/** @returns {Notifier} */
export const createNotifier = () => ({
  ...createPermission(),
  canScheduleExactAlarms: async () =>
    allowsExactAlarms(await notifee.getNotificationSettings()),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  schedule,
  listScheduled,
  showOngoing,
  listOngoing,
  setActionHandler,
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
});
