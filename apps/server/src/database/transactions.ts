import type { Role } from '@groundworks/domain/users/schemas';
import { sql, type Transaction } from 'kysely';
import type { Clock } from '../ports/Clock';
import type { Database } from './connectDatabase';
import type { DB } from './generatedTableTypes';

/** The company that a transaction is restricted to. */
export interface Tenant {
  companyId: string;
}

/** The authenticated user of a request. */
export interface Actor extends Tenant {
  userId: string;
  role: Role;
  tokenFamilyId: string;
}

export interface TenantScope extends Tenant {
  transaction: Transaction<DB>;
  now: Date;
}

export type ActorScope = Actor & TenantScope;

export interface TransactionContext {
  database: Database;
  clock: Clock;
}

async function restrictToTenant(transaction: Transaction<DB>, companyId: string): Promise<void> {
  await sql`
    SELECT set_config('role', 'groundworks_tenant', true), set_config('app.company_id', ${companyId}, true)
  `.execute(transaction);
}

/** The row lock is held until commit, which makes version order equal commit order. */
async function incrementSyncVersion(transaction: Transaction<DB>, companyId: string): Promise<void> {
  await sql`
    INSERT INTO sync_versions (company_id, version) VALUES (${companyId}, 1)
    ON CONFLICT (company_id) DO UPDATE SET version = sync_versions.version + 1
    RETURNING set_config('app.sync_version', version::text, true)
  `.execute(transaction);
}

/** Reads one company's rows from a single snapshot. */
export function runReadTransaction<Caller extends Tenant, Result>(
  { database, clock }: TransactionContext,
  caller: Caller,
  operation: (scope: Caller & TenantScope) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => {
      await restrictToTenant(transaction, caller.companyId);
      return operation({ ...caller, transaction, now: clock.getCurrentTime() });
    });
}

/** Writes one company's tables that are not synced, such as positions, without taking the company lock. */
export function runUnsyncedTransaction<Caller extends Tenant, Result>(
  { database, clock }: TransactionContext,
  caller: Caller,
  operation: (scope: Caller & TenantScope) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await restrictToTenant(transaction, caller.companyId);
    return operation({ ...caller, transaction, now: clock.getCurrentTime() });
  });
}

/** Writes one company's rows under the company lock, so the company's write transactions run one at a time. */
export function runWriteTransaction<Caller extends Tenant, Result>(
  context: TransactionContext,
  caller: Caller,
  operation: (scope: Caller & TenantScope) => Promise<Result>,
): Promise<Result> {
  return runUnsyncedTransaction(context, caller, async (scope) => {
    await incrementSyncVersion(scope.transaction, scope.companyId);
    // The time is read again after the wait for the lock, so that a later version never has an earlier time.
    return operation({ ...scope, now: context.clock.getCurrentTime() });
  });
}
