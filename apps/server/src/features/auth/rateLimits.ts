import { createHmac } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { sql } from 'kysely';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';

/** A fixed-window limit. The counters are in PostgreSQL, so they hold across server processes. */
export interface RateLimit {
  key: string;
  maxAttemptCount: number;
  windowMs: number;
}

/** A whole crew can share one address, so this limit is high. */
export function getAddressLimit(ipAddress: string): RateLimit {
  return { key: `address:${ipAddress}`, maxAttemptCount: 500, windowMs: 15 * MINUTE_MS };
}

/** The tight limit is per account and address, so one stranger cannot lock a user out. */
export function getSignInLimits(email: string, ipAddress: string): RateLimit[] {
  return [
    { key: `sign-in:${email}:${ipAddress}`, maxAttemptCount: 10, windowMs: 15 * MINUTE_MS },
    { key: `sign-in:${email}`, maxAttemptCount: 50, windowMs: 15 * MINUTE_MS },
    getAddressLimit(ipAddress),
  ];
}

export function getPasswordResetLimit(email: string): RateLimit {
  return { key: `password-reset:${email}`, maxAttemptCount: 5, windowMs: HOUR_MS };
}

/** Keeps e-mail and IP addresses out of the table. */
function hashKey(context: ServerContext, limit: RateLimit): string {
  return createHmac('sha256', context.accessTokenKey).update(limit.key).digest('base64url');
}

/** Counts one attempt. Returns 0 when it is within the limit, and otherwise the seconds until the window ends. */
export async function countAttempt(context: ServerContext, limit: RateLimit): Promise<number> {
  const now = context.clock.getCurrentTime();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const counter = await context.database
    .insertInto('rate_limits')
    .values({
      key_hash: hashKey(context, limit),
      attempt_count: 1,
      expires_at: new Date(now.getTime() + limit.windowMs).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.attempt_count + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['attempt_count', 'expires_at'])
    .executeTakeFirstOrThrow();

  if (counter.attempt_count <= limit.maxAttemptCount) return 0;
  return Math.ceil((Date.parse(counter.expires_at) - now.getTime()) / 1000);
}

/** Counts the attempt before it runs, so that concurrent guesses cannot pass a limit, and uncounts a success. */
export async function limitFailedAttempts<Result>(
  context: ServerContext,
  limits: RateLimit[],
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  for (const limit of limits) {
    const retryAfterSeconds = await countAttempt(context, limit);
    if (retryAfterSeconds > 0) {
      const message = `more than ${limit.maxAttemptCount} failed attempts, retry after ${retryAfterSeconds} s`;
      throw new HttpError(429, 'rate_limited', message, { 'retry-after': String(retryAfterSeconds) });
    }
  }

  const result = await runAttempt();

  for (const limit of limits) {
    await context.database
      .updateTable('rate_limits')
      .set({ attempt_count: sql`greatest(attempt_count - 1, 0)` })
      .where('key_hash', '=', hashKey(context, limit))
      .execute();
  }
  return result;
}
