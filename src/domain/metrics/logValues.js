import { isStartSlice } from '../dayTotals';
import { clipIntervals, getUnionMs, sumDurations } from '../intervals';
import { getActiveMs, getPauseIntervals } from '../timers';
import { aggregateValues } from './aggregateValues';

const createSubtotal = () => ({ intervals: [], entryCount: 0 });

/** Counts what an entry contributes once, in the bucket where it starts. */
const addStartedEntry = (totals, entry, now) => {
  if (entry.kind === 'moment') {
    totals.momentCount += 1;
  } else {
    totals.timerDurations.push(getActiveMs(entry, now));
  }
  for (const fieldId in entry.values) {
    totals.field[fieldId] ??= [];
    totals.field[fieldId].push(entry.values[fieldId]);
  }
};

/** Visits each slice once. `group`, `activity` and `field` are keyed by id. */
const collectTotals = (slices, catalog, now) => {
  const totals = {
    intervals: [],
    momentCount: 0,
    timerDurations: [],
    pausedMs: 0,
    group: {},
    activity: {},
    field: {},
  };

  for (const slice of slices) {
    const { record: entry, day, intervals } = slice;
    const { groupId } = catalog.activitiesById[entry.activityId];
    const groupTotal = (totals.group[groupId] ??= createSubtotal());
    const activityTotal = (totals.activity[entry.activityId] ??=
      createSubtotal());

    for (const interval of intervals) {
      totals.intervals.push(interval);
      groupTotal.intervals.push(interval);
      activityTotal.intervals.push(interval);
    }
    if (entry.pauses.length > 0) {
      const pauses = getPauseIntervals(entry, now);
      totals.pausedMs += sumDurations(
        clipIntervals(pauses, day.startAt, day.endAt),
      );
    }
    // A tracked calendar event can start after `now`.
    if (isStartSlice(slice) && entry.startAt <= now) {
      groupTotal.entryCount += 1;
      activityTotal.entryCount += 1;
      addStartedEntry(totals, entry, now);
    }
  }
  return totals;
};

const getCustomValue = ({ kind, recordId, unit, aggregation }, totals) => {
  const subtotal = totals[kind][recordId];
  if (kind === 'field') {
    return subtotal ? aggregateValues(aggregation, subtotal) : null;
  }
  if (!subtotal) {
    return 0;
  }
  return unit === 'duration'
    ? getUnionMs(subtotal.intervals)
    : subtotal.entryCount;
};

/** Returns one bucket's values by metric id, from its entry `slices`. */
export const getLogValues = (slices, { catalog, customMetrics, now }) => {
  const totals = collectTotals(slices, catalog, now);
  const values = {
    hoursLogged: getUnionMs(totals.intervals),
    moments: totals.momentCount,
    timersStarted: totals.timerDurations.length,
    longestTimer: aggregateValues('max', totals.timerDurations),
    pausedTime: totals.pausedMs,
  };
  for (const metric of customMetrics) {
    values[metric.id] = getCustomValue(metric, totals);
  }
  return values;
};
