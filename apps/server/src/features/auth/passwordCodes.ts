import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { sql } from 'kysely';
import type { CodePurpose } from '../../database/generatedTableTypes';
import type { TransactionContext } from '../../database/transactions';
import { hashPassword, verifyPassword } from './passwords';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const MAX_ATTEMPT_COUNT = 5;

const lifetimesMs: Record<CodePurpose, number> = { invitation: 24 * HOUR_MS, password_reset: 15 * MINUTE_MS };

/** Crockford base32 ignores case and hyphens, and reads the look-alike letters as digits. */
function normalizeCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Returns a code as `XXXXX-XXXXX`. It replaces the account's earlier code of the same purpose. */
export async function issuePasswordCode(
  { database, clock }: TransactionContext,
  accountId: string,
  purpose: CodePurpose,
): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('');
  const values = {
    // 50 bits are too few for a fast hash.
    code_hash: await hashPassword(code),
    attempt_count: 0,
    expires_at: new Date(clock.getCurrentTime().getTime() + lifetimesMs[purpose]).toISOString(),
  };
  await database
    .insertInto('password_codes')
    .values({ ...values, account_id: accountId, purpose })
    .onConflict((conflict) => conflict.columns(['account_id', 'purpose']).doUpdateSet(values))
    .execute();
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}

/** Counts an attempt against each of the account's live codes, and returns the hash of the one that matches. */
export async function matchPasswordCode(
  { database, clock }: TransactionContext,
  accountId: string,
  code: string,
): Promise<string | null> {
  const liveCodes = await database
    .updateTable('password_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('account_id', '=', accountId)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', clock.getCurrentTime().toISOString())
    .returning('code_hash')
    .execute();

  for (const { code_hash } of liveCodes) {
    if (await verifyPassword(code_hash, normalizeCode(code))) return code_hash;
  }
  return null;
}
