import type { Selectable } from 'kysely';
import type { Database } from '../../database/connectDatabase';
import type { Accounts, RefreshTokens } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';
import { hashSecretToken } from '../../http/secretTokens';
import { disconnectUser } from '../../realtime/notifications';

// The first four queries run before the company is known, so they run as the tables' owner.

export interface Membership {
  companyId: string;
  userId: string;
}

export function findAccount(database: Database, email: string): Promise<Selectable<Accounts> | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The lock makes it wait for a password reset that is in progress. */
export async function isPasswordUnchanged(database: Database, account: Selectable<Accounts>): Promise<boolean> {
  const storedAccount = await database
    .selectFrom('accounts')
    .select('password_hash')
    .where('id', '=', account.id)
    .forShare()
    .executeTakeFirst();
  return storedAccount?.password_hash === account.password_hash;
}

export function findActiveMembership(database: Database, email: string): Promise<Membership | undefined> {
  return database
    .selectFrom('accounts')
    .innerJoin('users', 'users.auth_subject', 'accounts.id')
    .select(['users.company_id as companyId', 'users.id as userId'])
    .where('accounts.email', '=', email)
    .where('users.is_active', '=', true)
    .executeTakeFirst();
}

export function findRefreshToken(
  database: Database,
  refreshToken: string,
): Promise<Selectable<RefreshTokens> | undefined> {
  return database
    .selectFrom('refresh_tokens')
    .selectAll()
    .where('token_hash', '=', hashSecretToken(refreshToken))
    .executeTakeFirst();
}

export async function revokeTokenFamily(scope: TenantScope, tokenFamilyId: string): Promise<void> {
  const family = await scope.transaction
    .deleteFrom('token_families')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', tokenFamilyId)
    .returning('user_id')
    .executeTakeFirst();
  if (family) await disconnectUser(scope, family.user_id, tokenFamilyId);
}

/** Signs the user out on every device. */
export async function revokeUserTokens(scope: TenantScope, userId: string): Promise<void> {
  await scope.transaction
    .deleteFrom('token_families')
    .where('company_id', '=', scope.companyId)
    .where('user_id', '=', userId)
    .execute();
  await disconnectUser(scope, userId);
}
