import type {PendingSignIn} from '@bhunadi/mobile/src/model/account/accountSlice';
import type {Database} from '@bhunadi/mobile/src/persistence/Database';

export const savePendingSignIn = async (
  database: Database,
  pendingSignIn: PendingSignIn,
  expiresAtMs: number,
): Promise<void> => {
  await database.runStatement(
    `REPLACE INTO pending_sign_in (id, email, disclaimer_accepted_at, expires_at_ms)
     VALUES (1, :email, :disclaimerAcceptedAt, :expiresAtMs)`,
    {...pendingSignIn, expiresAtMs},
  );
};

/** Resolves to null once the code has expired. */
export const getPendingSignIn = async (
  database: Database,
): Promise<PendingSignIn | null> => {
  const [pendingSignIn] = await database.queryRows<PendingSignIn>(
    `SELECT email, disclaimer_accepted_at AS disclaimerAcceptedAt
     FROM pending_sign_in WHERE expires_at_ms > :nowMs`,
    {nowMs: Date.now()},
  );
  return pendingSignIn ?? null;
};

export const deletePendingSignIn = async (
  database: Database,
): Promise<void> => {
  await database.runStatement('DELETE FROM pending_sign_in');
};
