import { MINUTE_MS } from '../domain/durations';
import { getPhaseDeadline } from '../domain/focusPhases';
import { getAutoStopDeadline } from '../domain/timers';
import { formatDuration } from '../localization/formatDuration';
import i18n from '../localization/i18n';
import { formatNotificationTitle } from './formatNotificationTitle';

/**
 * @typedef {object} ScheduledNotification
 * @property {string} id
 * @property {number} fireAt
 * @property {string} title
 * @property {string} body Still true if the system delivers it late.
 * @property {boolean} isTimeSensitive
 */

/** The limit on Android. iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

// A break has no record before it starts, so its id is derived from `fireAt`.
const createBreakEnd = fireAt => ({
  id: `break-end:${fireAt}`,
  fireAt,
  title: i18n.t('notifications.breakEnd.title'),
  body: i18n.t('notifications.breakEnd.body'),
  isTimeSensitive: true,
});

const listPhaseEnds = ({ focusSession, nextBreak, settings }) => {
  const deadline = focusSession && getPhaseDeadline(focusSession);
  if (deadline === null) {
    return [];
  }
  if (focusSession.phase !== 'focus') {
    return [createBreakEnd(deadline)];
  }

  const focusEnd = {
    id: `focus-end:${focusSession.id}`,
    fireAt: deadline,
    title: formatNotificationTitle(
      'notifications.focusEnd.title',
      settings.focus.goalLabel,
      settings,
    ),
    body: i18n.t(`notifications.focusEnd.${nextBreak.phase}`, {
      count: nextBreak.durationMs / MINUTE_MS,
    }),
    isTimeSensitive: true,
  };
  // JavaScript may not run when the break starts, so its end is scheduled now.
  return [focusEnd, createBreakEnd(deadline + nextBreak.durationMs)];
};

const listAutoStops = ({ openEntries, catalog, settings }) =>
  openEntries
    .filter(entry => getAutoStopDeadline(entry) !== null)
    .map(entry => ({
      id: `auto-stop:${entry.id}`,
      fireAt: getAutoStopDeadline(entry),
      title: formatNotificationTitle(
        'notifications.autoStop.title',
        catalog.activitiesById[entry.activityId].name,
        settings,
      ),
      body: i18n.t('notifications.autoStop.body', {
        duration: formatDuration(entry.autoStopMinutes * MINUTE_MS),
      }),
      isTimeSensitive: false,
    }));

/**
 * @param {ActiveState} activeState
 * @returns {ScheduledNotification[]} The earliest future notifications, in order.
 */
export const getNotificationSchedule = activeState =>
  [...listPhaseEnds(activeState), ...listAutoStops(activeState)]
    .filter(({ fireAt }) => fireAt > activeState.now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);
