/**
 * `datasetId` changes when all records are replaced, which tells the watch to
 * discard its copy.
 *
 * @returns {Promise<{ deviceId: string, datasetId: string }>}
 */
export const readInstallation = async transaction => {
  const [installation] = await transaction.execute(
    'SELECT device_id AS deviceId, dataset_id AS datasetId FROM installation',
  );
  return installation;
};

export const ensureInstallation = async (transaction, createId) => {
  if (!(await readInstallation(transaction))) {
    await transaction.execute('INSERT INTO installation VALUES (?, ?)', [
      createId(),
      createId(),
    ]);
  }
  return readInstallation(transaction);
};

export const updateDatasetId = (transaction, datasetId) =>
  transaction.execute('UPDATE installation SET dataset_id = ?', [datasetId]);
