import type { List, ListQuery } from '@groundworks/domain/common/lists';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { DB, ReportSends } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import type { TenantScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { getCompany } from '../companies/queries';

export type ReportSendRow = Selectable<ReportSends>;

export function selectReportSends(scope: TenantScope): SelectQueryBuilder<DB, 'report_sends', ReportSendRow> {
  return scope.transaction.selectFrom('report_sends').selectAll().where('company_id', '=', scope.companyId);
}

/** `from` and `to` filter on the day of the request, not on the report's period. */
export async function listReportSends(
  scope: TenantScope,
  filter: ListQuery & { project_id?: string },
): Promise<List<ReportSendRow>> {
  const { time_zone: timeZone } = await getCompany(scope);
  let query = selectReportSends(scope).where(
    sql<boolean>`(created_at AT TIME ZONE ${timeZone})::date BETWEEN ${filter.from} AND ${filter.to}`,
  );
  if (filter.project_id) query = query.where('project_id', '=', filter.project_id);
  return queryListPage<'created_at', ReportSendRow>(query, 'created_at', filter.cursor);
}

export function findReportSend(scope: TenantScope, id: string): Promise<ReportSendRow | undefined> {
  return selectReportSends(scope).where('id', '=', id).executeTakeFirst();
}

export async function getReportSend(scope: TenantScope, id: string): Promise<ReportSendRow> {
  const send = await findReportSend(scope, id);
  if (!send) throw new NotFoundError('report send', id);
  return send;
}

export function insertReportSend(
  scope: TenantScope,
  values: Omit<Insertable<ReportSends>, 'company_id' | 'created_at' | 'queued_at'>,
): Promise<ReportSendRow> {
  const timestamp = scope.now.toISOString();
  return scope.transaction
    .insertInto('report_sends')
    .values({ ...values, company_id: scope.companyId, created_at: timestamp, queued_at: timestamp })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateReportSend(
  scope: TenantScope,
  id: string,
  changes: Updateable<ReportSends>,
): Promise<ReportSendRow> {
  return scope.transaction
    .updateTable('report_sends')
    .set(changes)
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
