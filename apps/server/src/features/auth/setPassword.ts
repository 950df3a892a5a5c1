import type { Session, SetPasswordInput } from '@groundworks/domain/auth/schemas';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';
import { matchPasswordCode } from './passwordCodes';
import { hashPassword } from './passwords';
import { findAccount, findActiveMembership, revokeUserTokens } from './queries';
import { getAddressLimit, limitFailedAttempts } from './rateLimits';
import { startSession } from './sessions';

function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'code is incorrect, expired or already used');
}

async function replacePassword(context: ServerContext, input: SetPasswordInput): Promise<void> {
  const account = await findAccount(context.database, input.email);
  const codeHash = account && (await matchPasswordCode(context, account.id, input.code));
  if (!account || !codeHash) throw createInvalidCodeError();
  const passwordHash = await hashPassword(input.password);

  // Runs as the tables' owner, because the tenant role has no access to accounts.
  await context.database.transaction().execute(async (transaction) => {
    const deletedCodes = await transaction
      .deleteFrom('password_codes')
      .where('account_id', '=', account.id)
      .returning('code_hash')
      .execute();
    // A concurrent request may have used the code since it was matched.
    if (!deletedCodes.some((code) => code.code_hash === codeHash)) throw createInvalidCodeError();

    await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', account.id)
      .execute();

    const membership = await findActiveMembership(transaction, input.email);
    if (membership) {
      await revokeUserTokens({ ...membership, transaction, now: context.clock.getCurrentTime() }, membership.userId);
    }
  });
}

export async function setPassword(
  context: ServerContext,
  input: SetPasswordInput,
  ipAddress: string,
): Promise<Session> {
  await limitFailedAttempts(context, [getAddressLimit(context, ipAddress)], () => replacePassword(context, input));
  return startSession(context, input.email);
}
