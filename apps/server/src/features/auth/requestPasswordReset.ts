import type { ServerContext } from '../../ServerContext';
import { enqueueTask } from '../../tasks/enqueueTask';
import { countAttempts } from './countAttempts';
import { findActiveMembership } from './queries';
import { getAddressLimit, getPasswordResetLimit } from './rateLimits';
import { sendPasswordCodeTask } from './sendPasswordCode';

/** Never refuses, so the response doesn't reveal which accounts exist. Past a rate limit it sends nothing. */
export async function requestPasswordReset(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  for (const limit of [getAddressLimit(context, ipAddress), getPasswordResetLimit(context, email)]) {
    const retryAfterSeconds = await countAttempts(context.database, context.clock.getCurrentTime(), limit);
    if (retryAfterSeconds > 0) return;
  }

  const membership = await findActiveMembership(context.database, email);
  if (!membership) return;
  await enqueueTask(context.database, sendPasswordCodeTask, { ...membership, purpose: 'password_reset' });
}
