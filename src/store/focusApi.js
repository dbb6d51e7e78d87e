import {
  countCompletedSessions,
  listFocusSessionsInRange,
} from '../database/focusSessionRepository';
import { readActiveState } from '../database/readActiveState';
import { databaseApi, defineDatabaseQuery } from './databaseApi';

/**
 * @typedef {object} FocusDay Also an ActiveState.
 * @property {string} date
 * @property {number} completedCount
 * @property {FocusSession[]} focusPhases Those of `date`, without breaks.
 */

/** @returns {Promise<FocusDay>} */
const readFocusDay = async (context, date) => {
  const { transaction, clock } = context;
  const sessions = await listFocusSessionsInRange(transaction, {
    clock,
    fromDate: date,
    toDate: date,
  });

  return {
    ...(await readActiveState(context)),
    date,
    completedCount: await countCompletedSessions(transaction, { clock, date }),
    focusPhases: sessions.filter(session => session.phase === 'focus'),
  };
};

export const { useGetFocusDayQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getFocusDay: defineDatabaseQuery(builder, readFocusDay),
  }),
});
