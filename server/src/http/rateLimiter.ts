import type {Pool} from 'pg';
import {RateLimiterPostgres} from 'rate-limiter-flexible';

import {hashText} from '@bhunadi/server/src/hash';
import {ApiError} from '@bhunadi/server/src/http/apiError';

export const DEFAULT_RATE_LIMITS = {
  analysesPerMinute: 300,
  codesPerEmailPerHour: 5,
  /** A mobile carrier puts thousands of subscribers behind one address. */
  codesPerIpPerHour: 1000,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

type RateLimit = {name: keyof RateLimits; limit: number; windowSeconds: number};

type RateLimiter = {
  /** Counts one request for the key, or throws a 429. refundRequest reverses the count. */
  countRequest: (key: string) => Promise<{refundRequest: () => Promise<void>}>;
};

/** The counters are in PostgreSQL, so a limit holds across instances. */
export const createRateLimiter = (
  pool: Pool,
  {name, limit, windowSeconds}: RateLimit,
): RateLimiter => {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return {
    countRequest: async key => {
      const keyHash = hashText(key);
      const {consumedPoints, msBeforeNext} = await counters.penalty(keyHash);
      const windowEndMs = Date.now() + msBeforeNext;
      const refundRequest = async (): Promise<void> => {
        if (Date.now() < windowEndMs) {
          await counters.reward(keyHash);
        }
      };

      if (consumedPoints > limit) {
        // Left in the counter, a rejected request would cancel out another request's refund.
        await refundRequest();
        const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
        throw new ApiError(
          'rateLimited',
          `${name} is limited to ${limit}; retry after ${retryAfterSeconds} s`,
          {
            headers: {'Retry-After': String(retryAfterSeconds)},
          },
        );
      }
      return {refundRequest};
    },
  };
};
