/** Resolves to the number of rows that this connection has written. */
export const readChangeCount = async transaction => {
  const [{ changeCount }] = await transaction.execute(
    'SELECT total_changes() AS changeCount',
  );
  return changeCount;
};
