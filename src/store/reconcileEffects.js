import { createAction } from '@reduxjs/toolkit';
import { readActiveState } from '../database/readActiveState';
import { getPhaseDeadline } from '../domain/focusPhases';
import { getAutoStopDeadline } from '../domain/timers';
import { deleteQueuedPhotoFiles } from '../effects/deleteQueuedPhotoFiles';
import { publishWatchSnapshot } from '../effects/publishWatchSnapshot';
import { reconcileLiveActivity } from '../effects/reconcileLiveActivity';
import { reconcileNotifications } from '../effects/reconcileNotifications';
import { reconcileOngoingNotifications } from '../effects/reconcileOngoingNotifications';
import { runInBackground } from './runInBackground';
import { runInTransaction } from './runInTransaction';

/** Each is an async function of `(services, activeState)`. */
const EFFECTS = {
  reconcileNotifications,
  reconcileOngoingNotifications,
  reconcileLiveActivity,
  publishWatchSnapshot,
  deleteQueuedPhotoFiles,
};

/** The payload is the earliest auto-stop or phase end, or null. */
export const nextDeadlineChanged = createAction('timers/nextDeadlineChanged');

const getNextDeadline = ({ openEntries, focusSession }) => {
  const deadlines = [
    ...openEntries.map(getAutoStopDeadline),
    focusSession && getPhaseDeadline(focusSession),
  ].filter(deadline => deadline !== null);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
};

const runEffects = async (dispatch, services) => {
  const activeState = await dispatch(runInTransaction(readActiveState));
  dispatch(nextDeadlineChanged(getNextDeadline(activeState)));
  await Promise.all(
    Object.entries(EFFECTS).map(([name, runEffect]) =>
      runInBackground(name, runEffect(services, activeState)),
    ),
  );
};

/**
 * Makes everything outside the database agree with its committed rows. It never
 * rejects: a failed effect does not undo a write, and the next call retries it.
 */
export const reconcileEffects = () => (dispatch, _getState, services) =>
  runInBackground(
    'reconcileEffects',
    services.enqueueEffects(() => runEffects(dispatch, services)),
  );
