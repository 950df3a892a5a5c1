import { hasRole } from '@groundworks/domain/users/hasRole';
import type { Role } from '@groundworks/domain/users/schemas';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/connectDatabase';
import type { Actor } from '../database/transactions';
import type { ServerContext } from '../ServerContext';
import { type AccessTokenClaims, verifyAccessToken } from './accessTokens';
import type { App } from './App';
import { HttpError } from './HttpError';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The lowest role that may call the route. The default is `operator`, which is any signed-in user. */
    access?: Role | 'public';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
    /** Tags error reports. Null until the request is authenticated. */
    companyId: string | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Reads the role and the token family from the database, so that a change applies to the next request. */
export async function getActor(database: Database, claims: AccessTokenClaims): Promise<Actor> {
  const user = await database
    .selectFrom('token_families')
    .innerJoin('users', 'users.id', 'token_families.user_id')
    .select('users.role')
    .where('token_families.company_id', '=', claims.company_id)
    .where('token_families.id', '=', claims.sid)
    .where('users.id', '=', claims.sub)
    .where('users.is_active', '=', true)
    .executeTakeFirst();
  if (!user) throw new HttpError(401, 'unauthorized', 'access token was revoked');
  return { companyId: claims.company_id, userId: claims.sub, role: user.role, tokenFamilyId: claims.sid };
}

export function assertRole(actor: Actor, minimumRole: Role): void {
  if (!hasRole(actor, minimumRole)) {
    throw new HttpError(403, 'forbidden', `role must be at least ${minimumRole}, received ${actor.role}`);
  }
}

export function registerAuthentication(app: App, context: ServerContext): void {
  app.decorateRequest('actor');
  app.decorateRequest('companyId', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'operator' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const claims = await verifyAccessToken(context, getBearerToken(request));
    request.actor = await getActor(context.database, claims);
    request.companyId = request.actor.companyId;
    assertRole(request.actor, access);
  });
}
