import { open } from '@op-engineering/op-sqlite';
import { CONNECTION_PRAGMAS } from '../database/connectionPragmas';

/**
 * @typedef {object} Transaction
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} execute
 *
 * @typedef {object} Database
 * @property {<T>(callback: (transaction: Transaction) => Promise<T>) => Promise<T>} runTransaction
 *   Commits when `callback` resolves and rolls back when it rejects. Transactions
 *   are serial, so awaiting one inside another deadlocks.
 * @property {() => Promise<void>} closeDatabase Waits for queued transactions.
 */

/** @returns {Database} */
export const openDatabase = ({ name, location, encryptionKey }) => {
  const connection = open({ name, location, encryptionKey });
  try {
    // Opening does not verify the key. This read does, before anything is written.
    connection.executeSync('SELECT count(*) FROM sqlite_master');
    CONNECTION_PRAGMAS.forEach(pragma => connection.executeSync(pragma));
  } catch (error) {
    connection.close();
    throw error;
  }

  const runTransaction = async callback => {
    let result;
    await connection.transaction(async transaction => {
      result = await callback({
        execute: async (sql, parameters) =>
          (await transaction.execute(sql, parameters)).rows,
      });
    });
    return result;
  };

  const closeDatabase = async () => {
    await runTransaction(async () => null);
    connection.close();
  };

  return { runTransaction, closeDatabase };
};
