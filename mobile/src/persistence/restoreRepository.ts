import type {RestoreProgress} from '@bhunadi/mobile/src/model/restore/restoreSlice';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

/** `cursor` identifies the next page, and is null for the first. */
export type RestoreCheckpoint = RestoreProgress & {cursor: string | null};

export const resetRestoreCheckpoint = async (
  database: AccountDatabase,
): Promise<void> => {
  await database.runStatement(
    'REPLACE INTO restores (owner_id) VALUES (:ownerId)',
  );
};

/** Resolves to null if the restore has finished. */
export const getRestoreCheckpoint = async (
  database: AccountDatabase,
): Promise<RestoreCheckpoint | null> => {
  const [checkpoint] = await database.queryRows<RestoreCheckpoint>(
    `SELECT cursor, restored_count AS restoredCount, total_count AS totalCount
     FROM restores WHERE owner_id = :ownerId`,
  );
  return checkpoint ?? null;
};

export const updateRestoreCheckpoint = async (
  database: AccountDatabase,
  checkpoint: RestoreCheckpoint,
): Promise<void> => {
  await database.runStatement(
    `UPDATE restores
     SET cursor = :cursor, restored_count = :restoredCount, total_count = :totalCount
     WHERE owner_id = :ownerId`,
    checkpoint,
  );
};

export const deleteRestoreCheckpoint = async (
  database: AccountDatabase,
): Promise<void> => {
  await database.runStatement('DELETE FROM restores WHERE owner_id = :ownerId');
};
