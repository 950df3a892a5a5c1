import type { ActorScope, TenantScope } from '../../database/transactions';
import { enqueueTask } from '../../tasks/enqueueTask';
import { selectUsers } from '../users/queries';
import { fanOutMessagePushesTask } from './fanOutMessagePushes';
import { getDeviationSummary } from './queries';
import { enqueuePush } from './sendPush';

/** Call once for a new message. */
export function enqueueMessagePushes({ transaction, companyId }: TenantScope, messageId: string): Promise<void> {
  return enqueueTask(transaction, fanOutMessagePushesTask, { companyId, messageId });
}

/** Call once for an action. Each user gets one push, however many of their jobs changed. Past dates give none. */
export async function enqueuePlanPushes(
  scope: TenantScope,
  changes: { userId: string; date: string }[],
): Promise<void> {
  for (const userId of new Set(changes.map((change) => change.userId))) {
    const dates = new Set(changes.filter((change) => change.userId === userId).map((change) => change.date));
    await enqueuePush(scope, userId, { type: 'plan', dates: [...dates] });
  }
}

/** Notifies the foremen and admins, except the reporter. */
export async function enqueueNewDeviationPushes(scope: ActorScope, deviationId: string): Promise<void> {
  const reviewers = await selectUsers(scope)
    .where('role', 'in', ['foreman', 'admin'])
    .where('is_active', '=', true)
    .where('id', '!=', scope.userId)
    .execute();
  for (const reviewer of reviewers) await enqueuePush(scope, reviewer.id, { type: 'new_deviation', deviationId });
}

/** Call after the status is stored. Notifies the reporter, unless the reporter made the change. */
export async function enqueueDeviationStatusPush(scope: ActorScope, deviationId: string): Promise<void> {
  const { reporter_id, status } = await getDeviationSummary(scope, deviationId);
  if (reporter_id === scope.userId) return;
  await enqueuePush(scope, reporter_id, { type: 'deviation_status', deviationId, status });
}
