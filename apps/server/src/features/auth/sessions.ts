import { REFRESH_TOKEN_LIFETIME_DAYS, type Session } from '@groundworks/domain/auth/schemas';
import { DAY_MS } from '@groundworks/domain/common/dates';
import type { Selectable } from 'kysely';
import type { TokenFamilies } from '../../database/generatedTableTypes';
import { runUnsyncedTransaction, runWriteTransaction, type TenantScope } from '../../database/transactions';
import { signAccessToken } from '../../http/accessTokens';
import { HttpError } from '../../http/HttpError';
import { generateSecretToken, hashSecretToken } from '../../http/secretTokens';
import type { ServerContext } from '../../ServerContext';
import { getCompany } from '../companies/queries';
import { getUser, markInvitationAccepted } from '../users/queries';
import { findActiveMembership, findRefreshToken, revokeTokenFamily } from './queries';
import { countRefresh } from './usageLimits';

/** Issues an access token, and a refresh token that succeeds the family's last used one. */
async function issueTokens(
  context: ServerContext,
  scope: TenantScope,
  family: Selectable<TokenFamilies>,
): Promise<Session> {
  const refreshToken = generateSecretToken();
  await scope.transaction
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashSecretToken(refreshToken),
      company_id: scope.companyId,
      token_family_id: family.id,
      parent_token_hash: family.last_used_token_hash,
      expires_at: new Date(scope.now.getTime() + REFRESH_TOKEN_LIFETIME_DAYS * DAY_MS).toISOString(),
    })
    .execute();

  const user = await getUser(scope, family.user_id);
  const actor = { companyId: scope.companyId, userId: user.id, role: user.role, tokenFamilyId: family.id };
  return {
    access_token: await signAccessToken(context, actor),
    refresh_token: refreshToken,
    user,
    company: await getCompany(scope),
  };
}

/** Starts a token family for an account whose password or code the caller has verified. */
export async function startSession(context: ServerContext, email: string): Promise<Session> {
  const membership = await findActiveMembership(context.database, email);
  if (!membership) throw new HttpError(403, 'no_company', 'account has no active user in any company');

  return runWriteTransaction(context, membership, async (scope) => {
    await markInvitationAccepted(scope, scope.userId);
    const family = await scope.transaction
      .insertInto('token_families')
      .values({ company_id: scope.companyId, user_id: scope.userId })
      .returningAll()
      .executeTakeFirstOrThrow();
    return issueTokens(context, scope, family);
  });
}

/** Returns null for a refused token, so that the revocation of a reused one commits. */
async function rotateTokens(context: ServerContext, refreshToken: string): Promise<Session | null> {
  const token = await findRefreshToken(context.database, refreshToken);
  if (!token || new Date(token.expires_at) <= context.clock.getCurrentTime()) return null;
  await countRefresh(context, token.token_family_id);

  return runUnsyncedTransaction(context, { companyId: token.company_id }, async (scope) => {
    // A token is valid as a successor of the last used one, and stays valid until its own successor is used.
    const family = await scope.transaction
      .updateTable('token_families')
      .set({ last_used_token_hash: token.token_hash })
      .where('company_id', '=', scope.companyId)
      .where('id', '=', token.token_family_id)
      .where((builder) =>
        builder.or([
          builder('last_used_token_hash', 'is not distinct from', token.parent_token_hash),
          builder('last_used_token_hash', '=', token.token_hash),
        ]),
      )
      .returningAll()
      .executeTakeFirst();
    if (family) return issueTokens(context, scope, family);

    await revokeTokenFamily(scope, token.token_family_id);
    return null;
  });
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Session> {
  const session = await rotateTokens(context, refreshToken);
  if (!session) throw new HttpError(401, 'invalid_refresh_token', 'refresh_token is unknown, expired or revoked');
  return session;
}

export async function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  const token = await findRefreshToken(context.database, refreshToken);
  if (!token) return;
  await runUnsyncedTransaction(context, { companyId: token.company_id }, (scope) =>
    revokeTokenFamily(scope, token.token_family_id),
  );
}
