import { SYNC_TABLES, type SyncRecords, type SyncTable } from '@groundworks/domain/sync/records';
import type { SyncPage } from '@groundworks/domain/sync/schemas';
import { sql } from 'kysely';
import type { VersionRange } from '../../database/SyncSource';
import type { ActorScope } from '../../database/transactions';
import { redactRecords, removeDuplicates, SYNC_PAGE_SIZE, syncSources } from './syncSources';

interface SyncVersions {
  currentVersion: number;
  tableVersions: Partial<Record<SyncTable, number>>;
}

interface PagePlan {
  range: VersionRange;
  changedTables: Set<string>;
}

/** Finds where the page ends and which tables it touches. A page never splits a transaction. */
async function planPage(
  scope: ActorScope,
  afterVersion: number,
  { currentVersion, tableVersions }: SyncVersions,
): Promise<PagePlan> {
  const writtenTables = SYNC_TABLES.filter((table) => (tableVersions[table] ?? 0) > afterVersion);
  const subqueries = [...writtenTables, 'sync_tombstones'].map(
    (table) => sql`(
      SELECT ${sql.lit(table)} AS table_name, sync_version FROM ${sql.table(table)}
      WHERE company_id = ${scope.companyId} AND sync_version > ${afterVersion}
      ORDER BY sync_version LIMIT ${SYNC_PAGE_SIZE}
    )`,
  );
  const { rows } = await sql<{ table_name: string; sync_version: number }>`
    SELECT * FROM (${sql.join(subqueries, sql` UNION ALL `)}) AS changes ORDER BY sync_version
  `.execute(scope.transaction);

  const throughVersion = rows[SYNC_PAGE_SIZE - 1]?.sync_version ?? currentVersion;
  // Rows past the page count too: one that granted access within the page may have changed again since.
  const changedTables = new Set(rows.map((row) => row.table_name));
  return { range: { afterVersion, throughVersion }, changedTables };
}

async function queryChangedRecords<Table extends SyncTable>(
  scope: ActorScope,
  table: Table,
  { range, changedTables }: PagePlan,
): Promise<SyncRecords[Table][]> {
  const { selectVisible, accessGrant } = syncSources[table];
  const version = sql.ref(`${table}.sync_version`);
  const isInRange = sql<boolean>`${version} > ${range.afterVersion} AND ${version} <= ${range.throughVersion}`;

  const changedRecords = changedTables.has(table) ? await selectVisible(scope).where(isInRange).execute() : [];
  const grantedRecords = accessGrant?.tables.some((grantingTable) => changedTables.has(grantingTable))
    ? await accessGrant.queryGrantedRecords(scope, range)
    : [];
  return redactRecords(scope, table, removeDuplicates([...changedRecords, ...grantedRecords]));
}

async function queryTombstonedIds(scope: ActorScope, range: VersionRange): Promise<Map<string, string[]>> {
  const rows = await scope.transaction
    .selectFrom('sync_tombstones')
    .select(['table_name', sql<string[]>`array_agg(DISTINCT record_id)`.as('record_ids')])
    .where('company_id', '=', scope.companyId)
    .where('sync_version', '>', range.afterVersion)
    .where('sync_version', '<=', range.throughVersion)
    .where((builder) => builder.or([builder('user_id', 'is', null), builder('user_id', '=', scope.userId)]))
    .groupBy('table_name')
    .execute();
  return new Map(rows.map((row) => [row.table_name, row.record_ids]));
}

/** A user who lost access and regained it must keep the record. */
async function excludeVisibleIds(scope: ActorScope, table: SyncTable, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const visibleRecords = await syncSources[table]
    .selectVisible(scope)
    .where(sql<boolean>`${sql.table(table)}.id = ANY(${ids})`)
    .execute();
  const visibleIds = new Set(visibleRecords.map((record) => record.id));
  return ids.filter((id) => !visibleIds.has(id));
}

/** Reads one page of the changes after `afterVersion` that the actor may see. */
export async function readChanges(
  scope: ActorScope,
  afterVersion: number,
  versions: SyncVersions,
): Promise<{ changes: SyncPage['changes']; throughVersion: number }> {
  const plan = await planPage(scope, afterVersion, versions);
  const tombstonedIds = plan.changedTables.has('sync_tombstones') ? await queryTombstonedIds(scope, plan.range) : null;

  const changes: SyncPage['changes'] = {};
  for (const table of SYNC_TABLES) {
    const records = await queryChangedRecords(scope, table, plan);
    const deletedIds = await excludeVisibleIds(scope, table, tombstonedIds?.get(table) ?? []);
    if (records.length > 0 || deletedIds.length > 0) changes[table] = { records, deleted_ids: deletedIds };
  }
  return { changes, throughVersion: plan.range.throughVersion };
}
