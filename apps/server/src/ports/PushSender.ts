import type { PushData } from '@groundworks/domain/notifications/schemas';

export interface PushSender {
  /** Rejects only when none of the user's devices got the push, so that a retry repeats nothing. */
  send(userId: string, heading: string, content: string, data: PushData): Promise<void>;
}

/** The push service answered with a `Retry-After` header. */
export class PushThrottledError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`push service asked for a retry after ${retryAfterMs} ms`);
  }
}
