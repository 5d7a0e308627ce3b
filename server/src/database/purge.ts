import type {Pool} from 'pg';
import type {Logger} from 'pino';

import {TOKEN_LIFETIME_DAYS} from '@bhunadi/server/src/auth/sessionRepository';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;

export const purgeExpiredRows = async (pool: Pool): Promise<void> => {
  await pool.query('DELETE FROM email_codes WHERE expires_at < now()');
  await pool.query('DELETE FROM weather_summaries WHERE expires_at < now()');
  await pool.query('DELETE FROM weather_pauses WHERE expires_at < now()');
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await pool.query(
    'DELETE FROM sessions WHERE last_used_at < now() - make_interval(days => $1)',
    [TOKEN_LIFETIME_DAYS],
  );
  await pool.query(
    'DELETE FROM deleted_account_tokens WHERE deletion_requested_at < now() - make_interval(days => $1)',
    [TOKEN_LIFETIME_DAYS],
  );
};

/** Purges now and at an interval. The returned function stops the timer and waits for a running purge. */
export const schedulePurge = (
  pool: Pool,
  logger: Logger,
): (() => Promise<void>) => {
  const runPurge = (): Promise<void> =>
    purgeExpiredRows(pool).catch(error =>
      logger.error({error}, 'Purge of expired rows failed'),
    );

  let latestPurge = runPurge();
  const timer = setInterval(() => {
    latestPurge = runPurge();
  }, PURGE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return latestPurge;
  };
};
