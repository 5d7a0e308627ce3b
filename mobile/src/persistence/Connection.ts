import {throwStorageError} from '@bhunadi/mobile/src/services/AppError';

export type SqlParameters = Record<string, string | number | null>;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export type Connection = {
  execAsync: (sql: string) => Promise<void>;
  getAllAsync: <Row>(sql: string, parameters: SqlParameters) => Promise<Row[]>;
  runAsync: (
    sql: string,
    parameters: SqlParameters,
  ) => Promise<{changes: number}>;
};

/** The caller must have exclusive use of `connection`. */
export const runInTransaction = async <Result>(
  connection: Connection,
  task: () => Promise<Result>,
): Promise<Result> => {
  await connection.execAsync('BEGIN').catch(throwStorageError);
  try {
    const result = await task();
    await connection.execAsync('COMMIT').catch(throwStorageError);
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it can on a full disk.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};
