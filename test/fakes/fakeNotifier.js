import { MINUTE_MS } from '../../src/domain/durations';
import { createFakePermission } from './fakePermission';

/** A notification stays scheduled this long after `fireAt`, as a late one does. */
const DELIVERY_DELAY_MS = MINUTE_MS;

/**
 * `state.pressAction(notificationId, actionTitle)` presses a button of an ongoing
 * notification. While it is set, `state.scheduleError` fails each `schedule`.
 */
export const createFakeNotifier = clock => {
  let handleAction;

  const state = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    allowsExactAlarms: true,
    alarmSettingsOpenCount: 0,
    scheduleError: null,
    scheduled: new Map(),
    ongoing: new Map(),
    pressAction: (notificationId, actionTitle) => {
      const { actions, actionInput } = state.ongoing.get(notificationId);
      const action = actions.find(({ title }) => title === actionTitle);
      return handleAction(action.id, actionInput);
    },
  };

  const schedule = async (id, fireAt, title, body) => {
    if (state.scheduleError) {
      throw state.scheduleError;
    }
    if (state.permissionStatus !== 'granted') {
      return 'denied';
    }
    if (fireAt <= clock.getCurrentTime()) {
      throw new RangeError(`fireAt must be in the future, received ${fireAt}`);
    }
    state.scheduled.set(id, { fireAt, title, body });
    return state.allowsExactAlarms ? 'scheduled' : 'inexact';
  };

  const listScheduled = async () => {
    for (const [id, { fireAt }] of state.scheduled) {
      if (fireAt + DELIVERY_DELAY_MS <= clock.getCurrentTime()) {
        state.scheduled.delete(id);
      }
    }
    return [...state.scheduled].map(([id, { fireAt }]) => ({ id, fireAt }));
  };

  return {
    state,
    ...createFakePermission(state),
    canScheduleExactAlarms: async () => state.allowsExactAlarms,
    openAlarmSettings: async () => {
      state.alarmSettingsOpenCount += 1;
    },
    schedule,
    listScheduled,
    showOngoing: async notification => {
      if (state.permissionStatus === 'granted') {
        state.ongoing.set(notification.id, notification);
      }
    },
    listOngoing: async () => [...state.ongoing.values()],
    setActionHandler: handler => {
      handleAction = handler;
    },
    cancel: async id => {
      state.scheduled.delete(id);
      state.ongoing.delete(id);
    },
    cancelAll: async () => {
      state.scheduled.clear();
      state.ongoing.clear();
    },
  };
};
