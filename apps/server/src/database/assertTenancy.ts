import { sql } from 'kysely';
import type { Database } from './connectDatabase';

const RESTORE_ADVICE = 'Create the role before restoring a backup, as docs/operations.md describes.';

async function assertTenantRole(database: Database): Promise<void> {
  const { rows } = await sql<{ bypasses_policies: boolean }>`
    SELECT rolsuper OR rolbypassrls AS bypasses_policies FROM pg_roles WHERE rolname = 'groundworks_tenant'
  `.execute(database);
  const [role] = rows;
  if (!role) throw new Error(`role groundworks_tenant does not exist. ${RESTORE_ADVICE}`);
  if (role.bypasses_policies) throw new Error('role groundworks_tenant must have neither SUPERUSER nor BYPASSRLS');
  // Fails unless the user in DATABASE_URL is a member. The setting ends with the statement.
  await sql`SELECT set_config('role', 'groundworks_tenant', true)`.execute(database);
}

/** A dump holds no roles, and restoring it without the tenant role skips every policy and grant. */
export async function assertTenancy(database: Database): Promise<void> {
  await assertTenantRole(database);
  const { rows } = await sql<{ relname: string }>`
    SELECT relname FROM pg_class
    JOIN pg_attribute ON attrelid = pg_class.oid AND attname = 'company_id'
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND NOT (
        relrowsecurity
        AND has_table_privilege('groundworks_tenant', pg_class.oid, 'SELECT')
        AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid AND polname = 'tenant_isolation')
      )
    ORDER BY relname
  `.execute(database);
  if (rows.length === 0) return;
  const tableNames = rows.map((row) => row.relname).join(', ');
  throw new Error(`row-level security for role groundworks_tenant is missing on ${tableNames}. ${RESTORE_ADVICE}`);
}
