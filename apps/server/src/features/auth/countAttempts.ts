import { sql } from 'kysely';
import type { Database } from '../../database/connectDatabase';
import { RateLimitError } from '../../http/HttpError';

/** A fixed-window limit. The counters are in PostgreSQL, so they hold across server processes. */
export interface RateLimit {
  keyHash: string;
  /** What is counted, in the plural, for the error message. */
  description: string;
  maxAttemptCount: number;
  windowMs: number;
}

/** Returns 0 when the attempts are within the limit, and otherwise the seconds until the window ends. */
export async function countAttempts(database: Database, now: Date, limit: RateLimit, addedCount = 1): Promise<number> {
  const windowEnd = new Date(now.getTime() + limit.windowMs);
  const { rows } = await sql<{ expires_at: string }>`
    SELECT expires_at FROM count_attempts(${limit.keyHash}, ${addedCount}, ${now}, ${windowEnd})
    WHERE attempt_count > ${limit.maxAttemptCount}
  `.execute(database);
  const [exceededCounter] = rows;
  return exceededCounter ? Math.ceil((Date.parse(exceededCounter.expires_at) - now.getTime()) / 1000) : 0;
}

/** Counts the attempts, and answers 429 past the limit. */
export async function enforceRateLimit(database: Database, now: Date, limit: RateLimit, addedCount = 1): Promise<void> {
  const retryAfterSeconds = await countAttempts(database, now, limit, addedCount);
  if (retryAfterSeconds > 0) {
    throw new RateLimitError(`${limit.maxAttemptCount} ${limit.description}`, retryAfterSeconds);
  }
}
