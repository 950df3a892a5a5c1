import type { ImportKind } from '@groundworks/domain/imports/schemas';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';
import type { ImportRecord, ResolvedRow } from './Importer';

/** Inserts or updates the `fields` of all the records in one statement. */
export async function upsertRecords<Item extends ImportRecord>(
  scope: TenantScope,
  table: ImportKind,
  fields: readonly (keyof Item & string)[],
  changes: ResolvedRow<Item>[],
): Promise<void> {
  const records = changes.map(({ record, storedRecord }) => ({
    ...record,
    company_id: scope.companyId,
    updated_at: getNextUpdatedAt(storedRecord, scope.now),
  }));
  const updatedFields = [...fields, 'updated_at'];
  const columns = sql.join(['id', 'company_id', ...updatedFields].map((field) => sql.id(field)));
  const assignments = sql.join(updatedFields.map((field) => sql`${sql.id(field)} = excluded.${sql.id(field)}`));

  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
    ON CONFLICT (company_id, id) DO UPDATE SET ${assignments}
  `.execute(scope.transaction);
}

/** Links each new user to the account of its e-mail address, which is created when it doesn't exist. */
export async function linkUserAccounts(scope: TenantScope, userIds: string[]): Promise<void> {
  await sql`
    UPDATE users SET auth_subject = upsert_account(email)
    WHERE company_id = ${scope.companyId} AND id = ANY(${userIds}::uuid[])
  `.execute(scope.transaction);
}

/** Returns those of `emails` that belong to an active user of any company. */
export async function queryActiveEmails(scope: TenantScope, emails: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ email: string }>`
    SELECT filter_active_emails(${emails}::text[]) AS email
  `.execute(scope.transaction);
  return new Set(rows.map((row) => row.email));
}
