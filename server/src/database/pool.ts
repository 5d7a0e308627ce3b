import {Pool, type PoolClient} from 'pg';
import type {Logger} from 'pino';

/** The pool, or the connection of a transaction. */
export type Queryable = Pick<Pool, 'query'>;

export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

export const createPool = (databaseUrl: string, logger: Logger): Pool => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An error event without a listener terminates the process.
  pool.on('error', error =>
    logger.warn({error}, 'Idle PostgreSQL connection failed'),
  );
  // A connection in use also reports its error by rejecting the query.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
};

export const runTransaction = async <Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it can no longer send ROLLBACK.
    client.release(true);
    throw error;
  }
};
