import { sql } from 'kysely';
import type { TenantScope } from '../../src/database/transactions';

async function queryRowCount({ transaction }: TenantScope, table: string) {
  const { rows } = await sql`
    SELECT sum(pg_stat_get_xact_tuples_returned(oid))::integer AS row_count FROM pg_class
    WHERE oid = ${table}::regclass OR oid IN (SELECT indexrelid FROM pg_index WHERE indrelid = ${table}::regclass)
  `.execute(transaction);
  return rows[0].row_count;
}

/** Returns how many rows and index entries of `table` PostgreSQL read during `operation`. */
export async function countRowsRead(scope: TenantScope, table: string, operation: () => Promise<unknown>) {
  const initialCount = await queryRowCount(scope, table);
  await operation();
  return (await queryRowCount(scope, table)) - initialCount;
}
