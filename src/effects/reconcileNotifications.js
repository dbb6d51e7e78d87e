import { getNotificationSchedule } from './getNotificationSchedule';

const scheduleNotification = async (
  { notifier, clock },
  { id, fireAt, title, body, isTimeSensitive },
) => {
  try {
    await notifier.schedule(id, fireAt, title, body, { isTimeSensitive });
  } catch (error) {
    // The Notifier rejects a `fireAt` that passed after the state was read. An
    // earlier reconciliation has already scheduled that notification.
    if (fireAt > clock.getCurrentTime()) {
      throw error;
    }
  }
};

/**
 * Unchanged notifications are scheduled again too: a trigger depends on the time
 * zone on iOS, and on the exact-alarm permission on Android.
 */
export const reconcileNotifications = async (services, activeState) => {
  const { notifier } = services;
  const schedule = getNotificationSchedule(activeState);
  const expectedIds = new Set(schedule.map(({ id }) => id));

  for (const { id, fireAt } of await notifier.listScheduled()) {
    // The system may be about to deliver a notification whose time has passed.
    if (!expectedIds.has(id) && fireAt > activeState.now) {
      await notifier.cancel(id);
    }
  }
  for (const notification of schedule) {
    await scheduleNotification(services, notification);
  }
};
