import type { Check, ChecklistTemplate } from '@groundworks/domain/checks/schemas';
import type { List, ListQuery } from '@groundworks/domain/common/lists';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import type { ActorScope, TenantScope } from '../../database/transactions';

export function selectChecklistTemplates(
  scope: TenantScope,
): SelectQueryBuilder<DB, 'checklist_templates', ChecklistTemplate> {
  return scope.transaction.selectFrom('checklist_templates').selectAll().where('company_id', '=', scope.companyId);
}

export function selectVisibleChecks(scope: ActorScope): SelectQueryBuilder<DB, 'checks', Check> {
  const query = scope.transaction.selectFrom('checks').selectAll().where('company_id', '=', scope.companyId);
  return hasRole(scope, 'foreman') ? query : query.where('user_id', '=', scope.userId);
}

export function listChecks(scope: ActorScope, filter: ListQuery & { asset_id?: string }): Promise<List<Check>> {
  let query = selectVisibleChecks(scope).where('date', '>=', filter.from).where('date', '<=', filter.to);
  if (filter.asset_id) query = query.where('asset_id', '=', filter.asset_id);
  return queryListPage<'date', Check>(query, 'date', filter.cursor);
}

export function insertCheck(scope: TenantScope, check: Omit<Check, 'company_id'>): Promise<Check> {
  return scope.transaction
    .insertInto('checks')
    .values({ ...check, company_id: scope.companyId, results: JSON.stringify(check.results) })
    .returningAll()
    .executeTakeFirstOrThrow();
}
