import type { SettingsInput } from '@groundworks/domain/account/schemas';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import type { User } from '@groundworks/domain/users/schemas';
import { isStaleTimestamp } from '../../database/conflicts';
import type { ActorScope } from '../../database/transactions';
import { getUser } from '../users/queries';

/** Leaves `updated_at` alone, which versions the fields that admins edit. */
export async function updateSettings(scope: ActorScope, settings: SettingsInput): Promise<User> {
  const user = await getUser(scope, scope.userId);
  const updatedAt =
    settings.settings_updated_at ?? getNextUpdatedAt({ updated_at: user.settings_updated_at }, scope.now);
  if (Object.keys(settings).length === 0 || isStaleTimestamp(updatedAt, user.settings_updated_at)) return user;
  return scope.transaction
    .updateTable('users')
    .set({ ...settings, settings_updated_at: updatedAt })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', scope.userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
