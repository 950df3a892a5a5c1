import type { SyncTable } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import { HttpError } from '../http/HttpError';
import type { TenantScope } from './transactions';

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
