/**
 * A notification action can arrive after its timer was stopped or deleted, so
 * pause, resume and stop then change nothing and resolve to null.
 */
import {
  findEntry,
  findOpenEntry,
  upsertEntries,
} from '../database/entryRepository';
import { createEntry, markTimingChanged } from '../domain/entries';
import { applyPause, applyResume, applyStop, isOpen } from '../domain/timers';
import { deleteEntry } from './entryCommands';
import {
  assertNoOpenEntry,
  requireActivity,
  requireEntry,
} from './entryPreconditions';

/**
 * @typedef {object} TimerStop
 * @property {Entry} entry The stopped entry.
 * @property {Entry} previousEntry The same entry while it was open.
 * @property {Entry | null} [startedEntry] The timer that a switch started.
 * @property {Entry} [pausedEntry] The timer that a switch resumed, as it was.
 */

const getRunningProperties = activity => ({
  kind: 'timed',
  state: 'running',
  endAt: null,
  autoStopMinutes: activity.autoStopMinutes,
});

const saveTiming = async (context, entry) => {
  const changedEntry = markTimingChanged(context, entry);
  await upsertEntries(context.transaction, [changedEntry]);
  return changedEntry;
};

/** Resolves to the new Entry, or to null if the activity has an open timer. */
export const startTimer = async (context, { activityId, values = {} }) => {
  const { transaction } = context;
  const { activity } = await requireActivity(transaction, activityId);
  if (await findOpenEntry(transaction, activityId)) {
    return null;
  }

  const entry = createEntry(context, {
    ...getRunningProperties(activity),
    activityId,
    values,
  });
  await upsertEntries(transaction, [entry]);
  return entry;
};

export const pauseTimer = async (context, { entryId }) => {
  const entry = await findEntry(context.transaction, entryId);
  return entry?.state === 'running'
    ? saveTiming(context, applyPause(entry, context.now))
    : null;
};

export const resumeTimer = async (context, { entryId }) => {
  const entry = await findEntry(context.transaction, entryId);
  return entry?.state === 'paused'
    ? saveTiming(context, applyResume(entry, context.now))
    : null;
};

/** @returns {Promise<TimerStop | null>} */
export const stopTimer = async (context, { entryId }) => {
  const previousEntry = await findEntry(context.transaction, entryId);
  if (previousEntry === null || !isOpen(previousEntry)) {
    return null;
  }

  const entry = await saveTiming(
    context,
    applyStop(previousEntry, 'stopped', context.now),
  );
  return { entry, previousEntry };
};

/**
 * Stops `entryId` and, at the same instant, starts `activityId` or resumes its
 * paused timer. The activity starts even if the entry has already stopped.
 *
 * @returns {Promise<TimerStop | null>}
 */
export const switchTimer = async (context, { entryId, activityId }) => {
  const timerStop = await stopTimer(context, { entryId });
  const targetEntry = await findOpenEntry(context.transaction, activityId);

  if (targetEntry?.state === 'paused') {
    await resumeTimer(context, { entryId: targetEntry.id });
    return timerStop && { ...timerStop, pausedEntry: targetEntry };
  }
  const startedEntry = await startTimer(context, { activityId });
  return timerStop && { ...timerStop, startedEntry };
};

// Details that were added since `openEntry` was read are kept.
const restoreTiming = async (context, openEntry) => {
  const { transaction } = context;
  const entry = await requireEntry(transaction, openEntry.id);
  if (!isOpen(entry)) {
    const { activity } = await requireActivity(transaction, entry.activityId);
    await assertNoOpenEntry(transaction, activity);
  }

  const { state, startAt, pauses } = openEntry;
  await saveTiming(context, { ...entry, state, startAt, pauses, endAt: null });
};

/** Reverses a TimerStop. Idempotent. */
export const undoStop = async (context, timerStop) => {
  const { previousEntry, startedEntry, pausedEntry } = timerStop;
  if (startedEntry) {
    await deleteEntry(context, { entryId: startedEntry.id });
  }
  if (pausedEntry) {
    await restoreTiming(context, pausedEntry);
  }
  await restoreTiming(context, previousEntry);
};

/** Turns a logged moment into a timer that runs from the moment's time. */
export const convertMomentToTimer = async (context, { entryId }) => {
  const { transaction } = context;
  const entry = await requireEntry(transaction, entryId);
  if (entry.kind === 'timed') {
    return entry;
  }

  const { activity } = await requireActivity(transaction, entry.activityId);
  await assertNoOpenEntry(transaction, activity);
  return saveTiming(context, { ...entry, ...getRunningProperties(activity) });
};
