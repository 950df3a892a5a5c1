import { addDaysToDate, getLocalDate } from '@groundworks/domain/common/dates';
import { SYNC_TABLES, type SyncRecords, type SyncTable } from '@groundworks/domain/sync/records';
import { SYNC_WINDOW_DAYS, type SyncPage } from '@groundworks/domain/sync/schemas';
import { sql } from 'kysely';
import type { ActorScope } from '../../database/transactions';
import { getCompany } from '../companies/queries';
import { redactRecords, SYNC_PAGE_SIZE, syncSources } from './syncSources';

interface InitialPosition {
  table: SyncTable;
  afterId?: string;
}

async function queryInitialRecords<Table extends SyncTable>(
  scope: ActorScope,
  table: Table,
  options: { windowStartDate: string; afterId: string | undefined; limit: number },
): Promise<SyncRecords[Table][]> {
  const source = syncSources[table];
  let query = source.selectVisible(scope);
  if (source.getInitialFilter) query = query.where(source.getInitialFilter(options.windowStartDate, scope));
  if (options.afterId) query = query.where(sql<boolean>`${sql.table(table)}.id > ${options.afterId}`);

  // Sorting on the text gives the same order as the uuid, and keeps the planner from walking the primary key through
  // the company's whole history to find the few rows in the window.
  const records = await query
    .orderBy(sql`${sql.table(table)}.id::text COLLATE "C"`, 'asc')
    .limit(options.limit)
    .execute();
  return redactRecords(scope, table, records);
}

/** Reads one page of a first pull, table by table and in id order. */
export async function readInitialRecords(
  scope: ActorScope,
  position: InitialPosition,
): Promise<{ changes: SyncPage['changes']; nextPosition?: InitialPosition }> {
  const company = await getCompany(scope);
  const windowStartDate = addDaysToDate(getLocalDate(scope.now, company.time_zone), -SYNC_WINDOW_DAYS);
  const changes: SyncPage['changes'] = {};
  let remainingCount = SYNC_PAGE_SIZE;

  for (const table of SYNC_TABLES.slice(SYNC_TABLES.indexOf(position.table))) {
    const afterId = table === position.table ? position.afterId : undefined;
    const records = await queryInitialRecords(scope, table, { windowStartDate, afterId, limit: remainingCount });
    if (records.length > 0) changes[table] = { records, deleted_ids: [] };

    remainingCount -= records.length;
    if (remainingCount === 0) return { changes, nextPosition: { table, afterId: records.at(-1)?.id } };
  }
  return { changes };
}
