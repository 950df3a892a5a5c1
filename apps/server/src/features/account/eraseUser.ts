import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { sql } from 'kysely';
import type { Database } from '../../database/connectDatabase';
import { runWriteTransaction, type TenantScope, type TransactionContext } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import type { Membership } from '../auth/queries';
import { getUser, type UserRow } from '../users/queries';
import { erasePrivateTrips } from './erasePrivateTrips';

/** The app and the documents show a translation instead, wherever `is_erased` is set. */
const ERASED_USER_NAME = 'Deleted user';

async function anonymizeUser(scope: TenantScope, user: UserRow): Promise<void> {
  await scope.transaction
    .updateTable('users')
    .set({
      name: ERASED_USER_NAME,
      email: null,
      auth_subject: null,
      is_erased: true,
      deletion_requested_at: user.deletion_requested_at ?? scope.now.toISOString(),
      updated_at: getNextUpdatedAt(user, scope.now),
    })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', user.id)
    .execute();
  await scope.transaction
    .updateTable('assets')
    .set({ default_driver_id: null })
    .where('company_id', '=', scope.companyId)
    .where('default_driver_id', '=', user.id)
    .execute();
}

/** An account stays while it belongs to a user of another company. */
async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .where((builder) =>
      builder.not(builder.exists(builder.selectFrom('users').select('users.id').where('auth_subject', '=', accountId))),
    )
    .execute();
}

/** The worker keeps a task that ran out of attempts, and an SMTP refusal in its `last_error` names the address. */
async function deleteFailedTasks(database: Database, email: string): Promise<void> {
  await sql`
    SELECT graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND strpos(lower(last_error), ${email}) > 0
    ))
  `.execute(database);
}

/** Erases a deactivated user's personal data. Their records stay, under an anonymous name. */
export async function eraseUser(context: TransactionContext, { companyId, userId }: Membership): Promise<void> {
  const { auth_subject, email } = await runWriteTransaction(context, { companyId }, async (scope) => {
    const user = await getUser(scope, userId);
    if (user.is_active) throw new HttpError(409, 'user_active', `user ${userId} must be deactivated before erasure`);
    await anonymizeUser(scope, user);
    await erasePrivateTrips(scope, userId);
    return user;
  });

  // The tenant role reaches neither table. After a crash here, `delete_expired_credentials` removes the account.
  if (auth_subject !== null) await deleteAccount(context.database, auth_subject);
  if (email !== null) await deleteFailedTasks(context.database, email);
}
