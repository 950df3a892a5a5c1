import type { Language } from '@groundworks/domain/common/fields';
import { canAdministerCompany } from '@groundworks/domain/users/canAdministerCompany';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { Role, User } from '@groundworks/domain/users/schemas';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { isConstraintViolation } from '../../database/conflicts';
import type { DB, Users } from '../../database/generatedTableTypes';
import type { Actor, TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';

export type UserRow = Selectable<Users>;

interface UserValues {
  name: string;
  email: string;
  role: Role;
  language: Language;
  is_active: boolean;
  updated_at: string;
}

export function selectUsers(scope: TenantScope): SelectQueryBuilder<DB, 'users', UserRow> {
  return scope.transaction.selectFrom('users').selectAll().where('company_id', '=', scope.companyId);
}

/** Removes the e-mail address and settings, unless the actor is that user or an admin. */
export function redactUser(user: User, actor: Actor): User {
  if (user.id === actor.userId || hasRole(actor, 'admin')) return user;
  const { id, company_id, name, role, is_active, is_erased, updated_at } = user;
  return { id, company_id, name, role, is_active, is_erased, updated_at };
}

export function findUser(scope: TenantScope, id: string): Promise<UserRow | undefined> {
  return selectUsers(scope).where('id', '=', id).executeTakeFirst();
}

export async function getUser(scope: TenantScope, id: string): Promise<UserRow> {
  const user = await findUser(scope, id);
  if (!user) throw new NotFoundError('user', id);
  return user;
}

/** Links the user to the account of `values.email`, which is created when it doesn't exist. */
export async function upsertUser(scope: TenantScope, id: string, values: UserValues): Promise<UserRow> {
  try {
    return await scope.transaction
      .insertInto('users')
      .values({ ...values, id, company_id: scope.companyId, auth_subject: sql`upsert_account(${values.email})` })
      .onConflict((conflict) =>
        conflict.columns(['company_id', 'id']).doUpdateSet({ ...values, auth_subject: sql`excluded.auth_subject` }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (
      isConstraintViolation(error, 'users_company_account_key') ||
      isConstraintViolation(error, 'users_active_account_key')
    ) {
      throw new HttpError(409, 'email_in_use', `email ${values.email} belongs to another user`);
    }
    throw error;
  }
}

export async function markInvitationAccepted(scope: TenantScope, id: string): Promise<void> {
  await scope.transaction
    .updateTable('users')
    .set({ is_invitation_accepted: true })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .where('is_invitation_accepted', '=', false)
    .execute();
}

export async function assertOtherAdminExists(scope: TenantScope, userId: string): Promise<void> {
  const otherAdmins = await selectUsers(scope).where('role', '=', 'admin').where('id', '!=', userId).execute();
  if (!otherAdmins.some(canAdministerCompany)) {
    throw new HttpError(409, 'last_admin', `user ${userId} is the company's last active admin who has signed in`);
  }
}
