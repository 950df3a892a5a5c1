import type { SettingsInput } from '@groundworks/domain/account/schemas';
import type { User } from '@groundworks/domain/users/schemas';
import type { ActorScope } from '../../database/transactions';
import { getUser } from '../users/queries';

/** Leaves `updated_at` alone, which versions the fields that admins edit. */
export function updateSettings(scope: ActorScope, settings: SettingsInput): Promise<User> {
  if (Object.keys(settings).length === 0) return getUser(scope, scope.userId);
  return scope.transaction
    .updateTable('users')
    .set(settings)
    .where('company_id', '=', scope.companyId)
    .where('id', '=', scope.userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
