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
import {
  applyPause,
  applyResume,
  applyStop,
  clipPauses,
  isOpen,
} from '../domain/timers';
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
  const activity = await requireActivity(transaction, activityId);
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

const restoreState = (context, entry, { state, pauses }) =>
  saveTiming(context, {
    ...entry,
    state,
    endAt: null,
    pauses: clipPauses(pauses, entry.startAt, null),
  });

const undoResume = async (context, pausedEntry) => {
  const entry = await findEntry(context.transaction, pausedEntry.id);
  if (entry?.state === 'running') {
    await restoreState(context, entry, pausedEntry);
  }
};

const reopenEntry = async (context, previousEntry) => {
  const { transaction } = context;
  const entry = await requireEntry(transaction, previousEntry.id);
  if (!isOpen(entry)) {
    const activity = await requireActivity(transaction, entry.activityId);
    await assertNoOpenEntry(transaction, activity);
    await restoreState(context, entry, previousEntry);
  }
};

/** Reverses a TimerStop, and keeps the edits that followed it. Idempotent. */
export const undoStop = async (context, timerStop) => {
  const { previousEntry, startedEntry, pausedEntry } = timerStop;
  if (startedEntry) {
    await deleteEntry(context, { entryId: startedEntry.id });
  }
  if (pausedEntry) {
    await undoResume(context, pausedEntry);
  }
  await reopenEntry(context, previousEntry);
};

/** Turns a logged moment into a timer that runs from the moment's time. */
export const convertMomentToTimer = async (context, { entryId }) => {
  const { transaction } = context;
  const entry = await requireEntry(transaction, entryId);
  if (entry.kind === 'timed') {
    return entry;
  }

  const activity = await requireActivity(transaction, entry.activityId);
  await assertNoOpenEntry(transaction, activity);
  return saveTiming(context, { ...entry, ...getRunningProperties(activity) });
};
