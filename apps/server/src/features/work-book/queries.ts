import type { Period } from '@groundworks/domain/reports/periods';
import { getWorkTotals } from '@groundworks/domain/work-book/getWorkTotals';
import type { WorkLine, WorkTotals } from '@groundworks/domain/work-book/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';
import { getProject } from '../projects/queries';

type WorkLineQuery = SelectQueryBuilder<DB, 'work_lines', WorkLine>;

export function selectWorkLines(scope: TenantScope): WorkLineQuery {
  return scope.transaction.selectFrom('work_lines').selectAll().where('company_id', '=', scope.companyId);
}

export function selectPeriodWorkLines(scope: TenantScope, filter: Period & { project_id?: string }): WorkLineQuery {
  const query = selectWorkLines(scope).where('date', '>=', filter.from).where('date', '<=', filter.to);
  return filter.project_id ? query.where('project_id', '=', filter.project_id) : query;
}

export function findWorkLine(scope: TenantScope, id: string): Promise<WorkLine | undefined> {
  return selectWorkLines(scope).where('id', '=', id).executeTakeFirst();
}

export async function queryProjectTotals(scope: TenantScope, projectId: string): Promise<WorkTotals> {
  const project = await getProject(scope, projectId);
  const groupColumns = ['user_id', 'asset_id', 'material', 'quantity_unit'] as const;
  const subtotals = await scope.transaction
    .selectFrom('work_lines')
    .select(groupColumns)
    .select(({ fn }) => [fn.sum<number>('hours').as('hours'), fn.sum<number | null>('quantity').as('quantity')])
    .where('company_id', '=', scope.companyId)
    .where('project_id', '=', project.id)
    .groupBy(groupColumns)
    .execute();
  return getWorkTotals(subtotals);
}

export function upsertWorkLine(scope: TenantScope, values: Omit<WorkLine, 'company_id'>): Promise<WorkLine> {
  return scope.transaction
    .insertInto('work_lines')
    .values({ ...values, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteWorkLine(scope: TenantScope, id: string): Promise<void> {
  await scope.transaction
    .deleteFrom('work_lines')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .execute();
}
