import type {Pool} from 'pg';

import type {
  Profile,
  ProfileUpdate,
  Role,
} from '@bhunadi/common/src/api/account';
import type {Language} from '@bhunadi/common/src/languages';
import {deleteCodes} from '@bhunadi/server/src/auth/codeRepository';
import {recordDeletedAccountTokens} from '@bhunadi/server/src/auth/sessionRepository';
import {
  runTransaction,
  type Queryable,
} from '@bhunadi/server/src/database/pool';

type AccountRow = {
  id: string;
  email: string;
  display_name: string;
  role: Role;
  language: Language;
  disclaimer_accepted_at: Date;
};

type SignInDetails = Pick<
  Profile,
  'email' | 'language' | 'disclaimerAcceptedAt'
>;

const convertToProfile = (row: AccountRow): Profile => ({
  id: row.id,
  authSubject: `email:${row.email}`,
  displayName: row.display_name,
  email: row.email,
  role: row.role,
  language: row.language,
  disclaimerAcceptedAt: row.disclaimer_accepted_at.toISOString(),
  // Deletion is immediate, so an existing account never has a pending request.
  deletionRequestedAt: null,
});

/** Creates the account at the first sign-in. A later one updates its language and acceptance time. */
export const upsertAccount = async (
  database: Queryable,
  {email, language, disclaimerAcceptedAt}: SignInDetails,
): Promise<Profile> => {
  const {rows} = await database.query<AccountRow>(
    `INSERT INTO accounts (email, display_name, language, disclaimer_accepted_at)
     VALUES ($1, split_part($1, '@', 1), $2, $3)
     ON CONFLICT (email) DO UPDATE
     SET language = excluded.language, disclaimer_accepted_at = excluded.disclaimer_accepted_at
     RETURNING *`,
    [email, language, disclaimerAcceptedAt],
  );
  return convertToProfile(rows[0]);
};

/** Returns null if the account does not exist. */
export const updateProfile = async (
  database: Queryable,
  accountId: string,
  {displayName, role, language}: ProfileUpdate,
): Promise<Profile | null> => {
  const {rows} = await database.query<AccountRow>(
    `UPDATE accounts
     SET display_name = coalesce($2, display_name), role = coalesce($3, role),
         language = coalesce($4, language)
     WHERE id = $1
     RETURNING *`,
    [accountId, displayName?.trim(), role, language],
  );
  return rows[0] ? convertToProfile(rows[0]) : null;
};

export const findAccountId = async (
  database: Queryable,
  email: string,
): Promise<string | null> => {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM accounts WHERE email = $1',
    [email],
  );
  return rows[0]?.id ?? null;
};

/** Erases the profile and codes and, by cascade, the sessions, readings and analyses. */
export const deleteAccount = (pool: Pool, accountId: string): Promise<void> =>
  runTransaction(pool, async client => {
    // The lock waits for a sign-in in progress, so that its token is recorded too.
    const {rows} = await client.query<{email: string}>(
      'SELECT email FROM accounts WHERE id = $1 FOR UPDATE',
      [accountId],
    );
    if (rows.length === 0) {
      return;
    }
    await recordDeletedAccountTokens(client, accountId);
    await deleteCodes(client, rows[0].email);
    await client.query('DELETE FROM accounts WHERE id = $1', [accountId]);
  });
