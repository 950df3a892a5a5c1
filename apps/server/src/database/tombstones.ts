import type { SyncTable } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import { HttpError, NotFoundError } from '../http/HttpError';
import {
  type Actor,
  type ActorScope,
  runWriteTransaction,
  type TenantScope,
  type TransactionContext,
} from './transactions';

export async function isDeleted(scope: TenantScope, table: SyncTable, id: string): Promise<boolean> {
  const tombstone = await scope.transaction
    .selectFrom('sync_tombstones')
    .select('record_id')
    .where('company_id', '=', scope.companyId)
    .where('table_name', '=', table)
    .where('record_id', '=', id)
    .where('user_id', 'is', null)
    .executeTakeFirst();
  return tombstone !== undefined;
}

export async function assertNotDeleted(scope: TenantScope, table: SyncTable, id: string): Promise<void> {
  if (await isDeleted(scope, table, id))
    throw new HttpError(410, 'record_deleted', `${table} record ${id} was deleted`);
}

/** Returns false, and inserts nothing, when the table has a row with this id. */
async function insertTombstoneIfAbsent(scope: TenantScope, table: SyncTable, id: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO sync_tombstones (company_id, table_name, record_id)
    SELECT ${scope.companyId}, ${table}, ${id}
    WHERE NOT EXISTS (SELECT FROM ${sql.table(table)} WHERE company_id = ${scope.companyId} AND id = ${id})
  `.execute(scope.transaction);
  return numAffectedRows === 1n;
}

/**
 * Deletes a record of a kind that phones queue. A repeated request succeeds. An unknown id answers 404 and still gets a
 * tombstone, because the `PUT` that creates the record may be delayed in transit.
 */
export async function runDeletionTransaction(
  context: TransactionContext,
  actor: Actor,
  { table, id }: { table: SyncTable; id: string },
  deleteRecord: (scope: ActorScope, id: string) => Promise<void>,
): Promise<void> {
  const isKnownId = await runWriteTransaction(context, actor, async (scope) => {
    if (await isDeleted(scope, table, id)) return true;
    if (await insertTombstoneIfAbsent(scope, table, id)) return false;
    await deleteRecord(scope, id);
    return true;
  });
  if (!isKnownId) throw new NotFoundError(`${table} record`, id);
}

/** Removes records that still exist from one user's phone. A trigger covers deleted rows. */
export async function insertAccessTombstones(
  scope: TenantScope,
  userId: string,
  table: SyncTable,
  recordIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO sync_tombstones (company_id, user_id, table_name, record_id)
    SELECT ${scope.companyId}, ${userId}, ${table}, unnest(${recordIds}::uuid[])
  `.execute(scope.transaction);
}
