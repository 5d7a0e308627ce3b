import type {
  QueueCounts,
  QueuedAnalysis,
} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

const SELECT_REQUESTS = `
  SELECT reading_id AS readingId, request_id AS requestId, language, status,
    error_code AS errorCode, retry_count AS retryCount, due_at_ms AS dueAtMs
  FROM analysis_requests WHERE owner_id = :ownerId`;

export const getAnalysisRequest = async (
  database: AccountDatabase,
  readingId: string,
): Promise<QueuedAnalysis | null> => {
  const [request] = await database.queryRows<QueuedAnalysis>(
    `${SELECT_REQUESTS} AND reading_id = :readingId`,
    {readingId},
  );
  return request ?? null;
};

/** Of the requests that are due at once, the newest is next: the user is waiting for it. */
export const getNextAnalysisRequest = async (
  database: AccountDatabase,
): Promise<QueuedAnalysis | null> => {
  const [request] = await database.queryRows<QueuedAnalysis>(
    `${SELECT_REQUESTS} AND due_at_ms IS NOT NULL ORDER BY due_at_ms, priority DESC LIMIT 1`,
  );
  return request ?? null;
};

/** Lists the requests whose last attempt ended in an error. */
export const listUnsuccessfulRequests = (
  database: AccountDatabase,
): Promise<QueuedAnalysis[]> =>
  database.queryRows(
    `${SELECT_REQUESTS} AND error_code IS NOT NULL ORDER BY priority`,
  );

export const getQueueCounts = async (
  database: AccountDatabase,
): Promise<QueueCounts> => {
  const [counts] = await database.queryRows<QueueCounts>(
    `SELECT count(*) FILTER (WHERE status <> 'failed') AS waitingCount,
            count(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM analysis_requests WHERE owner_id = :ownerId`,
  );
  return counts;
};

/** Replaces the reading's request with one that is pending, due at once and first in the queue. */
export const replaceAnalysisRequest = async (
  database: AccountDatabase,
  request: Pick<QueuedAnalysis, 'readingId' | 'requestId' | 'language'>,
): Promise<void> => {
  await database.runStatement(
    `REPLACE INTO analysis_requests (owner_id, reading_id, request_id, language)
     VALUES (:ownerId, :readingId, :requestId, :language)`,
    request,
  );
};

/** Does nothing if the request has been deleted, or replaced under another requestId. */
export const updateAnalysisRequest = async (
  database: AccountDatabase,
  request: QueuedAnalysis,
): Promise<void> => {
  await database.runStatement(
    `UPDATE analysis_requests
     SET status = :status, error_code = :errorCode, retry_count = :retryCount, due_at_ms = :dueAtMs
     WHERE owner_id = :ownerId AND reading_id = :readingId AND request_id = :requestId`,
    request,
  );
};

/**
 * Schedules the interrupted requests, and the pending ones that have no retry left.
 * Must not run while a request is in flight. Resolves to the number of scheduled requests.
 */
export const rescheduleAnalysisRequests = (
  database: AccountDatabase,
): Promise<number> =>
  database.runStatement(
    `UPDATE analysis_requests SET status = 'pending', due_at_ms = 0
     WHERE owner_id = :ownerId
       AND (status = 'sending' OR (status = 'pending' AND due_at_ms IS NULL))`,
  );

export const deleteAnalysisRequest = async (
  database: AccountDatabase,
  request: Pick<QueuedAnalysis, 'readingId' | 'requestId'>,
): Promise<void> => {
  await database.runStatement(
    `DELETE FROM analysis_requests
     WHERE owner_id = :ownerId AND reading_id = :readingId AND request_id = :requestId`,
    request,
  );
};
