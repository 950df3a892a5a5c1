import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { Role } from '@groundworks/domain/users/schemas';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/connectDatabase';
import type { Actor } from '../database/transactions';
import type { ServerContext } from '../ServerContext';
import { type AccessTokenClaims, verifyAccessToken } from './accessTokens';
import type { App } from './App';
import { HttpError, RateLimitError } from './HttpError';

// For each user and server process.
const MAX_REQUESTS_PER_MINUTE = 10_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The lowest role that may call the route. The default is `operator`, which is any signed-in user. */
    access?: Role | 'public';
  }
  interface FastifyRequest {
    /** `claims` and `actor` are set on every route that is not public. */
    claims: AccessTokenClaims;
    actor: Actor;
    /** Tags error reports. Null until the request is authenticated. */
    companyId: string | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** `deletion_requested` proves to a phone that the user's request went through, so that it may erase its data. */
async function createRevocationError(database: Database, claims: AccessTokenClaims): Promise<HttpError> {
  const user = await database
    .selectFrom('users')
    .select('deletion_requested_at')
    .where('company_id', '=', claims.company_id)
    .where('id', '=', claims.sub)
    .executeTakeFirst();
  const code = user?.deletion_requested_at ? 'deletion_requested' : 'unauthorized';
  return new HttpError(401, code, 'access token was revoked');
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
  if (!user) throw await createRevocationError(database, claims);
  return { companyId: claims.company_id, userId: claims.sub, role: user.role, tokenFamilyId: claims.sid };
}

function assertRole(actor: Actor, minimumRole: Role): void {
  if (!hasRole(actor, minimumRole)) {
    throw new HttpError(403, 'forbidden', `role must be at least ${minimumRole}, received ${actor.role}`);
  }
}

export function registerAuthentication(app: App, context: ServerContext): void {
  app.decorateRequest('actor');
  app.decorateRequest('claims');
  app.decorateRequest('companyId', null);

  const countRequest = app.createRateLimit({
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.claims.sub,
  });

  async function authenticateRequest(request: FastifyRequest, minimumRole: Role): Promise<void> {
    request.claims = await verifyAccessToken(context, getBearerToken(request));
    // Before the first query, so that a refused request needs no database connection.
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new RateLimitError(`${MAX_REQUESTS_PER_MINUTE} requests a minute`, usage.ttlInSeconds);
    }

    request.actor = await getActor(context.database, request.claims);
    request.companyId = request.actor.companyId;
    assertRole(request.actor, minimumRole);
  }

  // An async hook would cost every tracker request a promise.
  app.addHook('onRequest', (request, _reply, done) => {
    const { access = 'operator' } = request.routeOptions.config;
    if (access === 'public' || request.is404) done();
    else authenticateRequest(request, access).then(() => done(), done);
  });
}
