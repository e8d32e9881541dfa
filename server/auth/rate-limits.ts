import { millisecondsInSecond, secondsInDay, secondsInMinute } from 'date-fns/constants';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../api-error';
import type { Keyring } from '../keyring';

const DEFAULT_WINDOW_SECONDS = 15 * secondsInMinute;

type RateLimit = {
  /** Counts one request for `key`, and throws rate_limited when it exceeds the limit. */
  countRequest(key: string): Promise<void>;
  resetCount(key: string): Promise<void>;
};

type RateLimitRule = { name: string; maxCount: number; windowSeconds?: number };

export type RateLimits = Record<
  'codesPerClient' | 'codesPerEmail' | 'signInsPerClient' | 'signInsPerEmail',
  RateLimit
>;

export function createRateLimits(pool: Pool, keyring: Keyring): RateLimits {
  function createRateLimit(rule: RateLimitRule): RateLimit {
    const { name, maxCount, windowSeconds = DEFAULT_WINDOW_SECONDS } = rule;
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });

    // Hashed keys fit the column, and keep e-mail and IP addresses out of the table.
    return {
      async countRequest(key) {
        try {
          await limiter.consume(keyring.hashText(key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          throw new ApiError('rate_limited', `${name} exceeds ${maxCount} in ${windowSeconds} s`, {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / millisecondsInSecond),
          });
        }
      },
      async resetCount(key) {
        await limiter.delete(keyring.hashText(key));
      },
    };
  }

  return {
    codesPerClient: createRateLimit({ name: 'codesPerClient', maxCount: 30 }),
    codesPerEmail: createRateLimit({ name: 'codesPerEmail', maxCount: 5 }),
    signInsPerClient: createRateLimit({ name: 'signInsPerClient', maxCount: 60 }),
    // Bounds the guesses across codes, because each new code has attempts of its own.
    signInsPerEmail: createRateLimit({
      name: 'signInsPerEmail',
      maxCount: 20,
      windowSeconds: secondsInDay,
    }),
  };
}
