import type { Session, SignInInput } from '@groundworks/domain/auth/schemas';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';
import { verifyPassword } from './passwords';
import { findAccount } from './queries';
import { getSignInLimits, limitFailedAttempts } from './rateLimits';
import { startSession } from './sessions';

export async function signIn(context: ServerContext, input: SignInInput, ipAddress: string): Promise<Session> {
  await limitFailedAttempts(context, getSignInLimits(input.email, ipAddress), async () => {
    const account = await findAccount(context.database, input.email);
    if (!(await verifyPassword(account?.password_hash ?? null, input.password))) {
      throw new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
    }
  });
  return startSession(context, input.email);
}
