import { tooOften } from '@shoal/core/errors';
import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DailyStep } from './area';
import type { Runtime } from './parts';
import { rateLimits } from './schema';
import { keyedHash } from './secrets';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimit {
  name: string;
  uses: number;
  seconds: number;
  /** Names the limit. */
  refusal: string;
}

/**
 * Counts one use by `subject` across all processes, or refuses with 429. Returns the way to give the use back.
 * It takes a connection of its own, so call it outside a transaction.
 */
export async function spend(
  runtime: Runtime,
  limit: RateLimit,
  subject: string,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: runtime.connections,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.uses,
    duration: limit.seconds,
  });
  const key = keyedHash(runtime.settings, 'rate limit', subject);
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? tooOften(limit.refusal) : error;
  }
  return () => limiter.reward(key);
}

export const clearExpiredRateLimits: DailyStep = async ({ db }) => {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
};
