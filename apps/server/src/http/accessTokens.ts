import { errors, jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import type { Actor } from '../database/transactions';
import type { ServerContext } from '../ServerContext';
import { HttpError } from './HttpError';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const ClaimsSchema = v.object({ sub: v.string(), sid: v.string(), company_id: v.string(), exp: v.number() });
export type AccessTokenClaims = v.InferOutput<typeof ClaimsSchema>;

export function signAccessToken({ clock, accessTokenKey }: ServerContext, actor: Actor): Promise<string> {
  const now = clock.getCurrentTime();
  return new SignJWT({ company_id: actor.companyId, role: actor.role, sid: actor.tokenFamilyId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(actor.userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(accessTokenKey);
}

export async function verifyAccessToken(
  { clock, accessTokenKey }: ServerContext,
  accessToken: string,
): Promise<AccessTokenClaims> {
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.getCurrentTime() };
    const { payload } = await jwtVerify(accessToken, accessTokenKey, options);
    return v.parse(ClaimsSchema, payload);
  } catch (error) {
    if (error instanceof errors.JOSEError || v.isValiError(error)) {
      throw new HttpError(401, 'unauthorized', 'access token is missing, invalid or expired');
    }
    throw error;
  }
}
