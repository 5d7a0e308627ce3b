import type {Database} from '@bhunadi/mobile/src/persistence/Database';

/** A Database that binds `:ownerId` in every statement. */
export type AccountDatabase = Omit<Database, 'runTransaction'> & {
  ownerId: string;
  runTransaction: <Result>(
    task: (transaction: AccountDatabase) => Promise<Result>,
  ) => Promise<Result>;
};

export const scopeToAccount = (
  database: Database,
  ownerId: string,
): AccountDatabase => ({
  ownerId,
  queryRows: (sql, parameters) =>
    database.queryRows(sql, {...parameters, ownerId}),
  runStatement: (sql, parameters) =>
    database.runStatement(sql, {...parameters, ownerId}),
  runTransaction: task =>
    database.runTransaction(transaction =>
      task(scopeToAccount(transaction, ownerId)),
    ),
});
