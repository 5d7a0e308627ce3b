import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@bhunadi/common/src/limits';
import type {Queryable} from '@bhunadi/server/src/database/pool';
import {hashText} from '@bhunadi/server/src/hash';

export type CodePurpose = 'signIn' | 'deletion';
export type EmailCode = {email: string; purpose: CodePurpose; code: string};

const MAX_ATTEMPT_COUNT = 5;

const hashCode = ({email, code}: EmailCode): string =>
  hashText(`${email} ${code}`);

/** Replaces the address's previous code for the same purpose. */
export const saveCode = async (
  database: Queryable,
  emailCode: EmailCode,
): Promise<void> => {
  await database.query(
    `INSERT INTO email_codes (email_hash, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email_hash, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
         attempt_count = 0, is_used = false`,
    [
      hashText(emailCode.email),
      emailCode.purpose,
      hashCode(emailCode),
      SIGN_IN_CODE_LIFETIME_MINUTES,
    ],
  );
};

/** Returns whether the code was valid. One statement counts and compares, so concurrent attempts cannot exceed the limit. */
export const redeemCode = async (
  database: Queryable,
  emailCode: EmailCode,
): Promise<boolean> => {
  const {rows} = await database.query<{isMatch: boolean}>(
    `UPDATE email_codes
     SET attempt_count = attempt_count + 1, is_used = (code_hash = $3)
     WHERE email_hash = $1 AND purpose = $2
       AND NOT is_used AND attempt_count < $4 AND expires_at > now()
     RETURNING is_used AS "isMatch"`,
    [
      hashText(emailCode.email),
      emailCode.purpose,
      hashCode(emailCode),
      MAX_ATTEMPT_COUNT,
    ],
  );
  return rows[0]?.isMatch ?? false;
};

export const deleteCodes = async (
  database: Queryable,
  email: string,
): Promise<void> => {
  await database.query('DELETE FROM email_codes WHERE email_hash = $1', [
    hashText(email),
  ]);
};
