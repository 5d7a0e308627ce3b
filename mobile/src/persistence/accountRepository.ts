import type {Profile} from '@bhunadi/common/src/api/account';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

export const insertAccount = async (
  database: AccountDatabase,
): Promise<void> => {
  await database.runStatement(
    'INSERT INTO accounts (id) VALUES (:ownerId) ON CONFLICT DO NOTHING',
  );
};

/** Resolves to null if the account is signed out. */
export const getProfile = async (
  database: AccountDatabase,
): Promise<Profile | null> => {
  const [row] = await database.queryRows<{profileJson: string | null}>(
    'SELECT profile_json AS profileJson FROM accounts WHERE id = :ownerId',
  );
  return row?.profileJson ? JSON.parse(row.profileJson) : null;
};

export const setProfile = async (
  database: AccountDatabase,
  profile: Profile | null,
): Promise<void> => {
  await database.runStatement(
    'UPDATE accounts SET profile_json = :profileJson WHERE id = :ownerId',
    {profileJson: profile && JSON.stringify(profile)},
  );
};

/** Cascades to all of the account's rows. */
export const deleteAccountRecords = async (
  database: AccountDatabase,
): Promise<void> => {
  await database.runStatement('DELETE FROM accounts WHERE id = :ownerId');
};
