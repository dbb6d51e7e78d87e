import { createEntry, markTimingChanged } from '../../src/domain/entries';
import {
  applyElapsedAutoStop,
  applyPause,
  applyResume,
  applyStop,
  isOpen,
} from '../../src/domain/timers';
import { isNewerVersion } from '../../src/domain/watchMerge';
import {
  getWatchRecord,
  WATCH_PROTOCOL_VERSION,
} from '../../src/domain/watchMessages';

/**
 * The rules of ios/HourgroveWatch/Model, for the preview and for tests of the
 * phone's side. The caller transfers its messages and snapshots.
 */
export const createSimulatedWatch = ({ clock, createId }) => {
  const state = { snapshot: null, pendingRecords: [], batchId: null };

  const createContext = () => ({
    now: clock.getCurrentTime(),
    timeZone: clock.getTimeZone(),
    deviceId: 'simulated-watch',
    createId,
  });

  const findOpenEntry = activityId => {
    const records = [...state.snapshot.openEntries, ...state.pendingRecords];
    const isLatest = record =>
      !records.some(
        other => other.id === record.id && isNewerVersion(other, record),
      );
    const [openEntry = null] = records
      .filter(record => record.activityId === activityId && isLatest(record))
      .map(record => applyElapsedAutoStop(record, clock.getCurrentTime()))
      .filter(isOpen)
      .sort((a, b) => b.startAt - a.startAt);
    return openEntry;
  };

  const enqueueRecord = entry => {
    state.pendingRecords = [
      ...state.pendingRecords.filter(record => record.id !== entry.id),
      getWatchRecord(entry),
    ];
    state.batchId = createId();
  };

  const updateOpenEntry = (activity, allowedStates, applyChange) => {
    const entry = findOpenEntry(activity.id);
    if (entry && allowedStates.includes(entry.state)) {
      const context = createContext();
      enqueueRecord(
        markTimingChanged(context, applyChange(entry, context.now)),
      );
    }
  };

  const startTimer = ({ id: activityId, autoStopMinutes }) => {
    if (findOpenEntry(activityId) === null) {
      enqueueRecord(
        createEntry(createContext(), {
          activityId,
          kind: 'timed',
          state: 'running',
          endAt: null,
          autoStopMinutes,
        }),
      );
    }
  };

  const applySnapshot = snapshot => {
    const isReset = snapshot.datasetId !== state.snapshot?.datasetId;
    if (isReset || snapshot.acknowledgedBatchIds.includes(state.batchId)) {
      state.pendingRecords = [];
    }
    state.snapshot = snapshot;
  };

  const getPendingMessage = () =>
    state.pendingRecords.length === 0
      ? null
      : JSON.stringify({
          version: WATCH_PROTOCOL_VERSION,
          batchId: state.batchId,
          datasetId: state.snapshot.datasetId,
          records: state.pendingRecords,
        });

  return {
    state,
    applySnapshot,
    getPendingMessage,
    findOpenEntry,
    logMoment: activity =>
      enqueueRecord(createEntry(createContext(), { activityId: activity.id })),
    startTimer,
    pauseTimer: activity => updateOpenEntry(activity, ['running'], applyPause),
    resumeTimer: activity => updateOpenEntry(activity, ['paused'], applyResume),
    stopTimer: activity =>
      updateOpenEntry(activity, ['running', 'paused'], (entry, now) =>
        applyStop(entry, 'stopped', now),
      ),
  };
};
