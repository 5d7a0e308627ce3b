import type {Pool} from 'pg';

import type {
  Analysis,
  AnalysisPage,
} from '@bhunadi/common/src/api/analysisPage';
import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import {
  runTransaction,
  type Queryable,
} from '@bhunadi/server/src/database/pool';

const PAGE_SIZE = 50;

type NewAnalysis = {
  accountId: string;
  request: AnalysisRequest;
  resultJson: string;
};
type InsertOutcome = 'inserted' | 'skipped' | 'accountDeleted';

/**
 * Skips a repeated requestId and a deleted reading. The statement locks the account and the reading,
 * so it waits for a deletion in progress and then sees its outcome.
 */
export const insertAnalysis = async (
  database: Queryable,
  {accountId, request, resultJson}: NewAnalysis,
): Promise<InsertOutcome> => {
  const {rows} = await database.query<{outcome: InsertOutcome}>({
    name: 'insertAnalysis',
    text: `WITH account AS (
             SELECT id FROM accounts WHERE id = $1 FOR KEY SHARE
           ), reading AS (
             INSERT INTO readings (account_id, id) SELECT id, $2 FROM account
             ON CONFLICT (account_id, id) DO UPDATE SET is_deleted = readings.is_deleted
             RETURNING *
           ), analysis AS (
             INSERT INTO analyses (account_id, reading_id, request_id, request, result)
             SELECT account_id, id, $3, $4, $5 FROM reading WHERE NOT is_deleted
             ON CONFLICT (account_id, request_id) DO NOTHING
             RETURNING request_id
           )
           SELECT CASE WHEN EXISTS (SELECT FROM analysis) THEN 'inserted'
                       WHEN EXISTS (SELECT FROM account) THEN 'skipped'
                       ELSE 'accountDeleted' END AS outcome`,
    values: [
      accountId,
      request.reading.id,
      request.requestId,
      JSON.stringify(request),
      resultJson,
    ],
  });
  return rows[0].outcome;
};

export const findResultJson = async (
  database: Queryable,
  accountId: string,
  requestId: string,
): Promise<string | null> => {
  const {rows} = await database.query<{result: string}>(
    'SELECT result::text FROM analyses WHERE account_id = $1 AND request_id = $2',
    [accountId, requestId],
  );
  return rows[0]?.result ?? null;
};

/** A cursor is the sequence_number of the previous page's last row. */
export const listAnalyses = async (
  database: Queryable,
  accountId: string,
  cursor = '0',
): Promise<AnalysisPage> => {
  const {rows} = await database.query<Analysis & {cursor: string}>(
    `SELECT sequence_number AS cursor, request, result
     FROM analyses
     WHERE account_id = $1 AND sequence_number > $2
     ORDER BY sequence_number
     LIMIT $3`,
    [accountId, cursor, PAGE_SIZE + 1],
  );
  return {
    items: rows
      .slice(0, PAGE_SIZE)
      .map(({request, result}) => ({request, result})),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
  };
};

export const countAnalyses = async (
  database: Queryable,
  accountId: string,
): Promise<number> => {
  const {rows} = await database.query<{count: number}>(
    'SELECT count(*)::integer FROM analyses WHERE account_id = $1',
    [accountId],
  );
  return rows[0].count;
};

/** Leaves a tombstone, also for an unknown readingId: its first analysis can still be in flight. */
export const deleteReading = (
  pool: Pool,
  accountId: string,
  readingId: string,
): Promise<void> =>
  runTransaction(pool, async client => {
    await client.query(
      `INSERT INTO readings (account_id, id, is_deleted)
       SELECT id, $2, true FROM accounts WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (account_id, id) DO UPDATE SET is_deleted = true`,
      [accountId, readingId],
    );
    // A separate statement sees an analysis that committed while the first waited for its lock.
    await client.query(
      'DELETE FROM analyses WHERE account_id = $1 AND reading_id = $2',
      [accountId, readingId],
    );
  });
