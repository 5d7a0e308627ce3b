import type {QueuedDeletion} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

/** The server can have a reading only if it has a diagnosis or an analysis request. */
const INSERT_FOR_SENT_READINGS = `
  INSERT OR IGNORE INTO deletion_requests (owner_id, reading_id)
  SELECT owner_id, id FROM readings
  WHERE owner_id = :ownerId AND (
    diagnosis_id IS NOT NULL OR EXISTS (
      SELECT 1 FROM analysis_requests WHERE owner_id = :ownerId AND reading_id = readings.id))`;

export const enqueueFieldDeletions = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<void> => {
  await database.runStatement(
    `${INSERT_FOR_SENT_READINGS} AND field_id = :fieldId`,
    {fieldId},
  );
};

export const enqueueDeletionIfSent = async (
  database: AccountDatabase,
  readingId: string,
): Promise<void> => {
  await database.runStatement(
    `${INSERT_FOR_SENT_READINGS} AND id = :readingId`,
    {readingId},
  );
};

export const enqueueDeletion = async (
  database: AccountDatabase,
  readingId: string,
): Promise<void> => {
  await database.runStatement(
    'INSERT OR IGNORE INTO deletion_requests (owner_id, reading_id) VALUES (:ownerId, :readingId)',
    {readingId},
  );
};

export const getNextDeletionRequest = async (
  database: AccountDatabase,
): Promise<QueuedDeletion | null> => {
  const [request] = await database.queryRows<QueuedDeletion>(
    `SELECT reading_id AS readingId, retry_count AS retryCount, due_at_ms AS dueAtMs
     FROM deletion_requests WHERE owner_id = :ownerId AND due_at_ms IS NOT NULL
     ORDER BY due_at_ms LIMIT 1`,
  );
  return request ?? null;
};

export const updateDeletionRequest = async (
  database: AccountDatabase,
  request: QueuedDeletion,
): Promise<void> => {
  await database.runStatement(
    `UPDATE deletion_requests SET retry_count = :retryCount, due_at_ms = :dueAtMs
     WHERE owner_id = :ownerId AND reading_id = :readingId`,
    request,
  );
};

/** Schedules the requests that have no retry left. */
export const rescheduleDeletionRequests = async (
  database: AccountDatabase,
): Promise<void> => {
  await database.runStatement(
    'UPDATE deletion_requests SET due_at_ms = 0 WHERE owner_id = :ownerId AND due_at_ms IS NULL',
  );
};

export const dequeueDeletion = async (
  database: AccountDatabase,
  readingId: string,
): Promise<void> => {
  await database.runStatement(
    'DELETE FROM deletion_requests WHERE owner_id = :ownerId AND reading_id = :readingId',
    {readingId},
  );
};
