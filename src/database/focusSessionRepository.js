import { addDays, getLocalDate } from '../domain/localTime';
import { defineTable, findRecord, upsertRecords } from './records';
import { selectTimersInRange } from './selectTimersInRange';

export const FOCUS_SESSION_TABLE = defineTable('focus_sessions', {
  id: 'scalar',
  phase: 'scalar',
  state: 'scalar',
  plannedSec: 'scalar',
  startAt: 'scalar',
  endAt: 'scalar',
  pauses: 'json',
  timeZone: 'scalar',
  linkedActivityId: 'scalar',
});

export const upsertFocusSessions = (transaction, sessions) =>
  upsertRecords(transaction, FOCUS_SESSION_TABLE, sessions);

export const findOpenFocusSession = transaction =>
  findRecord(
    transaction,
    FOCUS_SESSION_TABLE,
    `rowid = (SELECT rowid FROM focus_sessions INDEXED BY open_focus_sessions
      WHERE end_at IS NULL)`,
  );

/**
 * Includes the previous day, where a phase that ends exactly at midnight lies.
 *
 * @param {{ clock: Clock, fromDate: string, toDate: string }} range
 */
export const listFocusSessionsInRange = (transaction, range) =>
  selectTimersInRange(transaction, FOCUS_SESSION_TABLE, {
    ...range,
    fromDate: addDays(range.fromDate, -1),
  });

/** Returns the focus phases that can fall on `date`, without breaks. */
export const listFocusPhasesOnDate = async (transaction, { clock, date }) => {
  const sessions = await selectTimersInRange(transaction, FOCUS_SESSION_TABLE, {
    clock,
    fromDate: date,
    toDate: date,
  });
  return sessions.filter(session => session.phase === 'focus');
};

/** Counts the focus phases that completed on `date` in their own zones. */
export const countCompletedSessions = async (transaction, { clock, date }) => {
  const sessions = await listFocusSessionsInRange(transaction, {
    clock,
    fromDate: date,
    toDate: date,
  });
  return sessions.filter(
    ({ phase, state, timeZone, endAt }) =>
      phase === 'focus' &&
      state === 'completed' &&
      getLocalDate(clock, timeZone, endAt) === date,
  ).length;
};
