import type { Check, ChecklistTemplate, ChecklistTemplateInput } from '@groundworks/domain/checks/schemas';
import type { List, ListQuery } from '@groundworks/domain/common/lists';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { SelectQueryBuilder } from 'kysely';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { DB } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import { assertNotDeleted } from '../../database/tombstones';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';

export function selectChecklistTemplates(
  scope: TenantScope,
): SelectQueryBuilder<DB, 'checklist_templates', ChecklistTemplate> {
  return scope.transaction.selectFrom('checklist_templates').selectAll().where('company_id', '=', scope.companyId);
}

export async function saveChecklistTemplate(
  scope: TenantScope,
  id: string,
  input: ChecklistTemplateInput,
): Promise<ChecklistTemplate> {
  const storedTemplate = await selectChecklistTemplates(scope).where('id', '=', id).executeTakeFirst();
  if (!storedTemplate) await assertNotDeleted(scope, 'checklist_templates', id);
  if (storedTemplate && isStaleWrite(input, storedTemplate)) return storedTemplate;
  if (storedTemplate?.is_default && input.asset_kind !== storedTemplate.asset_kind) {
    const message = `asset_kind of default template ${id} must stay ${storedTemplate.asset_kind}`;
    throw new HttpError(409, 'default_template_kind_locked', message);
  }

  const values = {
    ...input,
    items: JSON.stringify(input.items),
    updated_at: getUpdatedAt(input, storedTemplate, scope.now),
  };
  return scope.transaction
    .insertInto('checklist_templates')
    .values({ ...values, id, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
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
