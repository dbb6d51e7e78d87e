import { CONNECTION_PRAGMAS } from '../../src/database/connectionPragmas';
import { createSerialQueue } from '../../src/utils/createSerialQueue';

const READ_STATEMENT = /^\s*(SELECT|WITH|EXPLAIN|PRAGMA \w+$)/;

export const executeStatement = (connection, sql, parameters = []) => {
  const statement = connection.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

/**
 * The Database service over a sql.js connection. `beforeCommit` receives the
 * `[sql, parameters]` pairs of a transaction that wrote, and can reject it.
 */
export const createSqlJsDatabase = (connection, beforeCommit) => {
  const enqueueTransaction = createSerialQueue();
  CONNECTION_PRAGMAS.forEach(pragma => connection.run(pragma));

  const runTransaction = callback =>
    enqueueTransaction(async () => {
      const writes = [];
      connection.run('BEGIN');
      try {
        const result = await callback({
          execute: async (sql, parameters) => {
            const rows = executeStatement(connection, sql, parameters);
            if (!READ_STATEMENT.test(sql)) {
              writes.push([sql, parameters]);
            }
            return rows;
          },
        });
        if (writes.length > 0) {
          await beforeCommit(writes);
        }
        connection.run('COMMIT');
        return result;
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    });

  return {
    runTransaction,
    // The empty transaction resolves after every queued one.
    closeDatabase: () => runTransaction(async () => {}),
  };
};
