/**
 * Records cross the SQLite boundary as one JSON text for each statement.
 * JSON.parse and JSON.stringify are native on Hermes, so this is several times
 * faster than mapping rows in interpreted JavaScript.
 */

const COLUMN_TYPES = {
  scalar: { getReadSql: column => column, extractOperator: '->>' },
  json: { getReadSql: column => `json(${column})`, extractOperator: '->' },
  boolean: {
    getReadSql: column => `json(iif(${column}, 'true', 'false'))`,
    extractOperator: '->>',
  },
  writeOnly: { getReadSql: null, extractOperator: '->>' },
};

const getColumnName = property =>
  `"${property.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;

/**
 * Maps camelCase properties to the snake_case columns of table `name`. The first
 * property is the primary key.
 *
 * @param {Record<string, keyof COLUMN_TYPES>} propertyTypes
 */
export const defineTable = (name, propertyTypes) => {
  const columns = Object.entries(propertyTypes).map(([property, type]) => ({
    property,
    column: getColumnName(property),
    ...COLUMN_TYPES[type],
  }));
  const readPairs = columns
    .filter(({ getReadSql }) => getReadSql !== null)
    .map(
      ({ property, column, getReadSql }) =>
        `'${property}', ${getReadSql(column)}`,
    );
  const columnNames = columns.map(({ column }) => column);
  const extractions = columns.map(
    ({ property, extractOperator }) =>
      `value ${extractOperator} '$.${property}'`,
  );
  const assignments = columnNames
    .slice(1)
    .map(column => `${column} = excluded.${column}`);

  return {
    name,
    recordSql: `json_object(${readPairs})`,
    upsertSql: `INSERT INTO ${name} (${columnNames})
      SELECT ${extractions} FROM jsonb_each(?) WHERE true
      ON CONFLICT (${columnNames[0]}) DO UPDATE SET ${assignments}`,
  };
};

const getRecordsSql = (table, sql) =>
  `SELECT json_group_array(${table.recordSql}) AS records FROM (${sql})`;

/** Returns the records for `sql`, which selects every column of `table`. */
export const selectRecords = async (transaction, table, sql, parameters) => {
  const [{ records }] = await transaction.execute(
    getRecordsSql(table, sql),
    parameters,
  );
  return JSON.parse(records);
};

/** Returns the records for each `{ table, sql }` of `queries`, in one statement. */
export const selectRecordLists = async (transaction, queries) => {
  const rows = await transaction.execute(
    queries
      .map(({ table, sql }) => getRecordsSql(table, sql))
      .join(' UNION ALL '),
  );
  return rows.map(({ records }) => JSON.parse(records));
};

/** Returns the first record of `table` that matches `condition`, or null. */
export const findRecord = async (transaction, table, condition, parameters) => {
  const [record = null] = await selectRecords(
    transaction,
    table,
    `SELECT * FROM ${table.name} WHERE ${condition} LIMIT 1`,
    parameters,
  );
  return record;
};

export const upsertRecords = (transaction, table, records) =>
  transaction.execute(table.upsertSql, [JSON.stringify(records)]);
