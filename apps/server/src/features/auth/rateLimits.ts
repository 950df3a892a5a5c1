import { createHmac } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { sql } from 'kysely';
import type { ServerContext } from '../../ServerContext';
import { enforceRateLimit, type RateLimit } from './countAttempts';

const failureWindow = { description: 'failed attempts in 15 minutes', windowMs: 15 * MINUTE_MS };

/** Keeps e-mail and IP addresses out of the table. */
function hashKey(context: ServerContext, key: string): string {
  return createHmac('sha256', context.accessTokenKey).update(key).digest('base64url');
}

/** A whole crew can share one address, so this limit is high. */
export function getAddressLimit(context: ServerContext, ipAddress: string): RateLimit {
  return { ...failureWindow, keyHash: hashKey(context, `address:${ipAddress}`), maxAttemptCount: 500 };
}

/** The tight limit is per account and address, so one stranger cannot lock a user out. */
export function getSignInLimits(context: ServerContext, email: string, ipAddress: string): RateLimit[] {
  return [
    { ...failureWindow, keyHash: hashKey(context, `sign-in:${email}:${ipAddress}`), maxAttemptCount: 10 },
    { ...failureWindow, keyHash: hashKey(context, `sign-in:${email}`), maxAttemptCount: 50 },
    getAddressLimit(context, ipAddress),
  ];
}

export function getPasswordResetLimit(context: ServerContext, email: string): RateLimit {
  const keyHash = hashKey(context, `password-reset:${email}`);
  return { keyHash, description: 'reset codes an hour', maxAttemptCount: 5, windowMs: HOUR_MS };
}

/** Counts the attempt before it runs, so that concurrent guesses cannot pass a limit, and uncounts a success. */
export async function limitFailedAttempts<Result>(
  { database, clock }: ServerContext,
  limits: RateLimit[],
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  for (const limit of limits) await enforceRateLimit(database, clock.getCurrentTime(), limit);

  const result = await runAttempt();

  for (const limit of limits) {
    await database
      .updateTable('rate_limits')
      .set({ attempt_count: sql`greatest(attempt_count - 1, 0)` })
      .where('key_hash', '=', limit.keyHash)
      .execute();
  }
  return result;
}
