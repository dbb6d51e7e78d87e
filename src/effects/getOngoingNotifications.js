import { ceilToSecond, MINUTE_MS } from '../domain/durations';
import { getPhaseDeadline, getRemainingMs } from '../domain/focusPhases';
import { getActiveMs, getAutoStopDeadline } from '../domain/timers';
import {
  formatDuration,
  formatTimerDigits,
} from '../localization/formatDuration';
import i18n from '../localization/i18n';
import { formatNotificationTitle } from './formatNotificationTitle';

/**
 * @typedef {object} OngoingNotification
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {{ direction: 'up' | 'down', zeroAt: number } | null} chronometer
 *   Digits that the system updates. Null while paused.
 * @property {number | null} expiresAt When the system removes the notification.
 * @property {Array<{ id: string, title: string }>} actions `id` names a command.
 * @property {object} actionInput The input of those commands.
 */

const createActions = ids =>
  ids.map(id => ({ id, title: i18n.t(`notifications.actions.${id}`) }));

const formatFocusBody = ({ focusSession, nextBreak, now }) => {
  if (focusSession.state === 'paused') {
    const remainingMs = ceilToSecond(getRemainingMs(focusSession, now));
    return i18n.t('notifications.countdown.paused', {
      digits: formatTimerDigits(remainingMs),
    });
  }
  const nextPhase = nextBreak ? nextBreak.phase : 'focus';
  return i18n.t(`notifications.countdown.next.${nextPhase}`);
};

const createFocusNotification = activeState => {
  const { focusSession, settings } = activeState;
  const isRunning = focusSession.state === 'running';
  const deadline = getPhaseDeadline(focusSession);

  return {
    id: 'focus',
    title: formatNotificationTitle(
      `notifications.countdown.title.${focusSession.phase}`,
      settings.focus.goalLabel,
      settings,
    ),
    body: formatFocusBody(activeState),
    chronometer: isRunning ? { direction: 'down', zeroAt: deadline } : null,
    expiresAt: deadline,
    actions: createActions([
      isRunning ? 'pauseFocusSession' : 'resumeFocusSession',
    ]),
    actionInput: { sessionId: focusSession.id },
  };
};

const formatTimerBody = (entry, activeMs) => {
  if (entry.state === 'paused') {
    return i18n.t('notifications.timer.paused', {
      duration: formatDuration(activeMs),
    });
  }
  return entry.autoStopMinutes === null
    ? i18n.t('notifications.timer.running')
    : i18n.t('notifications.timer.limited', {
        duration: formatDuration(entry.autoStopMinutes * MINUTE_MS),
      });
};

const createTimerNotification = ({ catalog, settings, now }, entry) => {
  const isRunning = entry.state === 'running';
  const activeMs = getActiveMs(entry, now);

  return {
    id: `timer:${entry.id}`,
    title: formatNotificationTitle(
      'notifications.timer.title',
      catalog.activitiesById[entry.activityId].name,
      settings,
    ),
    body: formatTimerBody(entry, activeMs),
    chronometer: isRunning ? { direction: 'up', zeroAt: now - activeMs } : null,
    expiresAt: getAutoStopDeadline(entry),
    actions: createActions([
      isRunning ? 'pauseTimer' : 'resumeTimer',
      'stopTimer',
    ]),
    actionInput: { entryId: entry.id },
  };
};

/**
 * @param {ActiveState} activeState
 * @returns {OngoingNotification[]}
 */
export const getOngoingNotifications = activeState => [
  ...(activeState.focusSession ? [createFocusNotification(activeState)] : []),
  ...activeState.openEntries.map(entry =>
    createTimerNotification(activeState, entry),
  ),
];
