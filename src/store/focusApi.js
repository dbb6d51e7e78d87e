import {
  countCompletedSessions,
  listFocusPhasesOnDate,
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

  return {
    ...(await readActiveState(context)),
    date,
    completedCount: await countCompletedSessions(transaction, { clock, date }),
    focusPhases: await listFocusPhasesOnDate(transaction, { clock, date }),
  };
};

export const { useGetFocusDayQuery } = databaseApi.injectEndpoints({
  endpoints: builder => ({
    getFocusDay: defineDatabaseQuery(builder, readFocusDay),
  }),
});
