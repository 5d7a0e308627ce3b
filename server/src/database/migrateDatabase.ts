import path from 'node:path';

import {runner} from 'node-pg-migrate';

import {describeDatabaseError} from '@bhunadi/server/src/database/databaseErrors';
import {CONNECTION_TIMEOUT_MS} from '@bhunadi/server/src/database/pool';

/** Applies pending migrations. Instances that start together wait for each other. */
export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } catch (cause) {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${describeDatabaseError(cause)}`,
      {cause},
    );
  }
};
