import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

type Tombstone = {deletedAtMs: number};

/** `recordId` is the id of a field or of a reading. */
export const insertTombstone = async (
  database: AccountDatabase,
  recordId: string,
): Promise<void> => {
  await database.runStatement(
    `REPLACE INTO tombstones (owner_id, record_id, deleted_at_ms)
     VALUES (:ownerId, :recordId, :deletedAtMs)`,
    {recordId, deletedAtMs: Date.now()},
  );
};

export const getTombstone = async (
  database: AccountDatabase,
  recordId: string,
): Promise<Tombstone | null> => {
  const [tombstone] = await database.queryRows<Tombstone>(
    `SELECT deleted_at_ms AS deletedAtMs FROM tombstones
     WHERE owner_id = :ownerId AND record_id = :recordId`,
    {recordId},
  );
  return tombstone ?? null;
};
