/**
 * Failure injection for the storage of tests and the preview. While they are set,
 * `state.openError` fails each open, `state.writeError` each write and
 * `state.transactionError` each transaction. A transaction that starts while
 * `state.isSuspended` never runs.
 */
export const createStorageFailures = () => {
  const state = {
    openError: null,
    writeError: null,
    transactionError: null,
    isSuspended: false,
  };

  const createAssertion = errorName => () => {
    if (state[errorName]) {
      throw state[errorName];
    }
  };
  const assertTransactionAllowed = createAssertion('transactionError');

  const wrapDatabase = database => ({
    ...database,
    runTransaction: async callback => {
      assertTransactionAllowed();
      return state.isSuspended
        ? new Promise(() => {})
        : database.runTransaction(callback);
    },
  });

  return {
    state,
    assertOpenable: createAssertion('openError'),
    assertWritable: createAssertion('writeError'),
    wrapDatabase,
  };
};
