import {
  runInTransaction,
  type Connection,
} from '@bhunadi/mobile/src/persistence/Connection';

/** `migrations[n]` upgrades the schema from version n to n + 1, in one transaction. */
export const applyMigrations = async (
  connection: Connection,
  migrations: string[],
): Promise<void> => {
  const [{user_version: storedVersion}] = await connection.getAllAsync<{
    user_version: number;
  }>('PRAGMA user_version', {});

  for (let version = storedVersion; version < migrations.length; version++) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
};
