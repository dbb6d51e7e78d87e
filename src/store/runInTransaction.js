/**
 * The first argument of every command and database query.
 *
 * @typedef {object} TransactionContext
 * @property {Transaction} transaction
 * @property {number} now Read once, when the transaction starts.
 * @property {string} timeZone
 * @property {Clock} clock
 * @property {object} settings
 * @property {string} deviceId
 * @property {() => string} createId
 */

/** A thunk that calls `callback` with a TransactionContext. */
export const runInTransaction =
  callback =>
  (_dispatch, getState, { clock, crypto, database, deviceId }) =>
    database.runTransaction(transaction =>
      callback({
        transaction,
        now: clock.getCurrentTime(),
        timeZone: clock.getTimeZone(),
        clock,
        settings: getState().settings,
        deviceId,
        createId: () => crypto.randomUUID(),
      }),
    );
