import { DAY_MS, HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import type { Actor, TenantScope, TransactionContext } from '../../database/transactions';
import { hashSecretToken } from '../../http/secretTokens';
import { enforceRateLimit, type RateLimit } from './countAttempts';

const usageLimits = {
  companyInvitations: { description: 'invitations a day', maxAttemptCount: 20_000, windowMs: DAY_MS },
  recipientInvitations: { description: 'invitations an hour to one address', maxAttemptCount: 10, windowMs: HOUR_MS },
  companyReports: { description: 'report e-mails a day', maxAttemptCount: 1000, windowMs: DAY_MS },
  recipientReports: { description: 'report e-mails an hour to one address', maxAttemptCount: 100, windowMs: HOUR_MS },
  documents: { description: 'documents in 15 minutes', maxAttemptCount: 300, windowMs: 15 * MINUTE_MS },
  imports: { description: 'imports in 15 minutes', maxAttemptCount: 2000, windowMs: 15 * MINUTE_MS },
  signIns: { description: 'sign-ins in 15 minutes', maxAttemptCount: 2000, windowMs: 15 * MINUTE_MS },
  refreshes: { description: 'refreshes in 15 minutes', maxAttemptCount: 2000, windowMs: 15 * MINUTE_MS },
};

function getLimit(name: keyof typeof usageLimits, ...keyParts: string[]): RateLimit {
  return { ...usageLimits[name], keyHash: hashSecretToken([name, ...keyParts].join(':')) };
}

// E-mails are counted in the transaction that enqueues them, so a refused or repeated request counts nothing.

export function countCompanyInvitations(scope: TenantScope, invitationCount: number): Promise<void> {
  const limit = getLimit('companyInvitations', scope.companyId);
  return enforceRateLimit(scope.transaction, scope.now, limit, invitationCount);
}

export async function countInvitation(scope: TenantScope, recipient: string): Promise<void> {
  await enforceRateLimit(scope.transaction, scope.now, getLimit('recipientInvitations', scope.companyId, recipient));
  await countCompanyInvitations(scope, 1);
}

export async function countReportMail({ transaction, now, companyId }: TenantScope, recipient: string): Promise<void> {
  await enforceRateLimit(transaction, now, getLimit('recipientReports', companyId, recipient));
  await enforceRateLimit(transaction, now, getLimit('companyReports', companyId));
}

/** Counts a PDF or spreadsheet that the server renders. */
export function countDocument({ database, clock }: TransactionContext, actor: Actor): Promise<void> {
  return enforceRateLimit(database, clock.getCurrentTime(), getLimit('documents', actor.userId));
}

export function countImport({ database, clock }: TransactionContext, actor: Actor): Promise<void> {
  return enforceRateLimit(database, clock.getCurrentTime(), getLimit('imports', actor.userId));
}

// Each successful sign-in and refresh stores a refresh token for 30 days.

export function countSignIn({ database, clock }: TransactionContext, accountId: string): Promise<void> {
  return enforceRateLimit(database, clock.getCurrentTime(), getLimit('signIns', accountId));
}

export function countRefresh({ database, clock }: TransactionContext, tokenFamilyId: string): Promise<void> {
  return enforceRateLimit(database, clock.getCurrentTime(), getLimit('refreshes', tokenFamilyId));
}
