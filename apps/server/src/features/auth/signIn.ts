import type { Session, SignInInput } from '@groundworks/domain/auth/schemas';
import type { Selectable } from 'kysely';
import type { Accounts } from '../../database/generatedTableTypes';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';
import { verifyPassword } from './passwords';
import { findAccount, isPasswordUnchanged } from './queries';
import { getSignInLimits, limitFailedAttempts } from './rateLimits';
import { endSession, startSession } from './sessions';
import { countSignIn } from './usageLimits';

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
}

async function verifyCredentials(context: ServerContext, input: SignInInput): Promise<Selectable<Accounts>> {
  const account = await findAccount(context.database, input.email);
  const isCorrect = await verifyPassword(account?.password_hash ?? null, input.password);
  if (!account || !isCorrect) throw createCredentialsError();
  return account;
}

export async function signIn(context: ServerContext, input: SignInInput, ipAddress: string): Promise<Session> {
  const limits = getSignInLimits(context, input.email, ipAddress);
  const account = await limitFailedAttempts(context, limits, () => verifyCredentials(context, input));
  await countSignIn(context, account.id);

  const session = await startSession(context, input.email);
  // A password reset that ran since the verification found no session to revoke.
  if (await isPasswordUnchanged(context.database, account)) return session;
  await endSession(context, session.refresh_token);
  throw createCredentialsError();
}
