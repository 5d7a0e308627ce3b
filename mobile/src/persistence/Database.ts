import {Mutex} from 'async-mutex';

import {applyMigrations} from '@bhunadi/mobile/src/persistence/applyMigrations';
import {
  runInTransaction,
  type Connection,
  type SqlParameters,
} from '@bhunadi/mobile/src/persistence/Connection';
import {MIGRATIONS} from '@bhunadi/mobile/src/persistence/migrations';
import {throwStorageError} from '@bhunadi/mobile/src/services/AppError';

/** `parameters.name` is bound to `:name`. A SQLite failure rejects with the code 'storage'. */
export type Database = {
  queryRows: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  runStatement: (sql: string, parameters?: SqlParameters) => Promise<number>;
  /** `task` must use only `transaction`: every other access waits until it ends. */
  runTransaction: <Result>(
    task: (transaction: Database) => Promise<Result>,
  ) => Promise<Result>;
};

const prefixNames = (parameters: SqlParameters = {}): SqlParameters =>
  Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [`:${name}`, value]),
  );

/** For the holder of the mutex. A nested transaction joins the enclosing one. */
const wrapConnection = (connection: Connection): Database => ({
  queryRows: <Row>(sql: string, parameters?: SqlParameters) =>
    connection
      .getAllAsync<Row>(sql, prefixNames(parameters))
      .catch(throwStorageError),
  runStatement: (sql, parameters) =>
    connection
      .runAsync(sql, prefixNames(parameters))
      .then(result => result.changes, throwStorageError),
  runTransaction: task => task(wrapConnection(connection)),
});

const prepareConnection = async (
  connection: Connection,
): Promise<Connection> => {
  // Neither pragma can be changed inside a transaction.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON',
  );
  await applyMigrations(connection, MIGRATIONS);
  return connection;
};

/** Opens the connection on first use. After a failure, the next use tries again. */
export const createDatabase = (
  openConnection: () => Promise<Connection>,
): Database => {
  const mutex = new Mutex();
  let sharedConnection: Connection | undefined;

  const runExclusive = <Result>(
    task: (connection: Connection) => Promise<Result>,
  ): Promise<Result> =>
    mutex.runExclusive(async () => {
      sharedConnection ??= await openConnection()
        .then(prepareConnection)
        .catch(throwStorageError);
      return task(sharedConnection);
    });

  return {
    queryRows: (sql, parameters) =>
      runExclusive(connection =>
        wrapConnection(connection).queryRows(sql, parameters),
      ),
    runStatement: (sql, parameters) =>
      runExclusive(connection =>
        wrapConnection(connection).runStatement(sql, parameters),
      ),
    runTransaction: task =>
      runExclusive(connection =>
        runInTransaction(connection, () => task(wrapConnection(connection))),
      ),
  };
};
