import { DeviationStatusSchema } from '@groundworks/domain/deviations/schemas';
import { getPushType } from '@groundworks/domain/notifications/getPushType';
import * as v from 'valibot';
import { runReadTransaction, type TenantScope } from '../../database/transactions';
import { PushThrottledError } from '../../ports/PushSender';
import type { ServerContext } from '../../ServerContext';
import { enqueueTask } from '../../tasks/enqueueTask';
import type { Task } from '../../tasks/Task';
import { getUser, type UserRow } from '../users/queries';
import {
  composeDeviationStatusPush,
  composeMessagePush,
  composeNewDeviationPush,
  composePlanPush,
  type Push,
} from './composePushes';

// With the worker's backoff, ten attempts span about three and a half hours.
const MAX_ATTEMPT_COUNT = 10;

const PushEventSchema = v.variant('type', [
  v.object({ type: v.literal('message'), messageId: v.string() }),
  v.object({ type: v.literal('plan'), dates: v.array(v.string()) }),
  v.object({ type: v.literal('new_deviation'), deviationId: v.string() }),
  v.object({ type: v.literal('deviation_status'), deviationId: v.string(), status: DeviationStatusSchema }),
]);
type PushEvent = v.InferOutput<typeof PushEventSchema>;

const PayloadSchema = v.object({
  companyId: v.string(),
  userId: v.string(),
  event: PushEventSchema,
  throttleCount: v.number(),
});
type Payload = v.InferOutput<typeof PayloadSchema>;

function composePush(scope: TenantScope, recipient: UserRow, event: PushEvent): Promise<Push | null> {
  switch (event.type) {
    case 'message':
      return composeMessagePush(scope, recipient, event.messageId);
    case 'plan':
      return composePlanPush(scope, recipient, event.dates);
    case 'new_deviation':
      return composeNewDeviationPush(scope, recipient, event.deviationId);
    case 'deviation_status':
      return composeDeviationStatusPush(scope, recipient, event.deviationId, event.status);
  }
}

async function sendPush(context: ServerContext, payload: Payload): Promise<void> {
  const { companyId, userId, event, throttleCount } = payload;
  const { recipient, push } = await runReadTransaction(context, { companyId }, async (scope) => {
    const user = await getUser(scope, userId);
    return { recipient: user, push: await composePush(scope, user, event) };
  });
  if (!push || !recipient.is_active || !recipient[`notify_${getPushType(push.data)}`]) return;

  try {
    await context.pushSender.send(userId, push.heading, push.content, push.data);
  } catch (error) {
    if (!(error instanceof PushThrottledError) || throttleCount >= MAX_ATTEMPT_COUNT) throw error;
    context.logger.warn({ err: error, userId }, 'push was throttled');
    const nextPayload = { ...payload, throttleCount: throttleCount + 1 };
    await enqueueTask(context.database, sendPushTask, nextPayload, { delayMs: error.retryAfterMs });
  }
}

/** One task for each recipient, so that a retry never reaches someone who already got the push. */
export const sendPushTask: Task<Payload> = {
  name: 'send_push',
  payloadSchema: PayloadSchema,
  maxAttempts: MAX_ATTEMPT_COUNT,
  run: sendPush,
};

export function enqueuePush({ transaction, companyId }: TenantScope, userId: string, event: PushEvent): Promise<void> {
  return enqueueTask(transaction, sendPushTask, { companyId, userId, event, throttleCount: 0 });
}
