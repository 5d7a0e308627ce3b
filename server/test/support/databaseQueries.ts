import {waitUntil} from '@bhunadi/server/test/support/waitUntil';

export const listTableNames = async pool => {
  const {rows} = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map(row => row.tablename);
};

/** Returns the rows of every table that has any, by table name. */
export const dumpDatabase = async pool => {
  const rowsByTable = {};
  for (const tableName of await listTableNames(pool)) {
    const {rows} = await pool.query(`SELECT * FROM ${tableName}`);
    if (rows.length > 0) {
      rowsByTable[tableName] = rows;
    }
  }
  return rowsByTable;
};

/** Runs a statement in a transaction that holds its locks until commit is called. */
export const beginTransaction = async (pool, statement) => {
  const client = await pool.connect();
  await client.query(`BEGIN; ${statement}`);
  return {commit: () => client.query('COMMIT').finally(() => client.release())};
};

export const waitForBlockedQueries = (pool, queryCount) =>
  waitUntil(async () => {
    const {rowCount} = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= queryCount;
  });
