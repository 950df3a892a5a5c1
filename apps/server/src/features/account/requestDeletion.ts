import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import type { ActorScope } from '../../database/transactions';
import { enqueueTask } from '../../tasks/enqueueTask';
import { revokeUserTokens } from '../auth/queries';
import { assertOtherAdminExists, getUser, selectUsers } from '../users/queries';
import { sendDeletionAlertTask } from './sendDeletionAlert';

/** Deactivates the actor, signs them out on every device, and alerts the admins. */
export async function requestDeletion(scope: ActorScope): Promise<void> {
  const { transaction, companyId, userId, now } = scope;
  const user = await getUser(scope, userId);
  if (user.deletion_requested_at !== null) return;
  if (user.role === 'admin') await assertOtherAdminExists(scope, userId);

  await transaction
    .updateTable('users')
    .set({ is_active: false, deletion_requested_at: now.toISOString(), updated_at: getNextUpdatedAt(user, now) })
    .where('company_id', '=', companyId)
    .where('id', '=', userId)
    .execute();
  await revokeUserTokens(scope, userId);

  const admins = await selectUsers(scope).where('role', '=', 'admin').where('is_active', '=', true).execute();
  for (const admin of admins) {
    await enqueueTask(transaction, sendDeletionAlertTask, { companyId, userId, adminId: admin.id });
  }
}
