import type {Queryable} from '@bhunadi/server/src/database/pool';
import {hashText} from '@bhunadi/server/src/hash';

/** Counted from the token's last use. */
export const TOKEN_LIFETIME_DAYS = 365;

export const insertSession = async (
  database: Queryable,
  token: string,
  accountId: string,
): Promise<void> => {
  await database.query(
    'INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)',
    [hashText(token), accountId],
  );
};

type ActiveSession = {
  accountId: string;
  /** True at most once an hour, so that most requests write nothing. */
  isRenewalDue: boolean;
};

export const findActiveSession = async (
  database: Queryable,
  token: string,
): Promise<ActiveSession | null> => {
  const {rows} = await database.query<ActiveSession>({
    name: 'findActiveSession',
    text: `SELECT account_id AS "accountId",
                  last_used_at < now() - interval '1 hour' AS "isRenewalDue"
           FROM sessions
           WHERE token_hash = $1 AND last_used_at > now() - make_interval(days => $2)`,
    values: [hashText(token), TOKEN_LIFETIME_DAYS],
  });
  return rows[0] ?? null;
};

export const renewSession = async (
  database: Queryable,
  token: string,
): Promise<void> => {
  await database.query(
    'UPDATE sessions SET last_used_at = now() WHERE token_hash = $1',
    [hashText(token)],
  );
};

export const deleteSession = async (
  database: Queryable,
  token: string,
): Promise<void> => {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    hashText(token),
  ]);
};

export const recordDeletedAccountTokens = async (
  database: Queryable,
  accountId: string,
): Promise<void> => {
  await database.query(
    `INSERT INTO deleted_account_tokens (token_hash)
     SELECT token_hash FROM sessions WHERE account_id = $1`,
    [accountId],
  );
};

export const isDeletedAccountToken = async (
  database: Queryable,
  token: string,
): Promise<boolean> => {
  const {rowCount} = await database.query(
    'SELECT FROM deleted_account_tokens WHERE token_hash = $1',
    [hashText(token)],
  );
  return rowCount === 1;
};
