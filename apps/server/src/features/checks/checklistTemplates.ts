import type { ChecklistTemplate, ChecklistTemplateInput } from '@groundworks/domain/checks/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import { assertNotDeleted, isDeleted } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { selectAssets } from '../assets/queries';
import { selectChecklistTemplates } from './queries';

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

/** Checks hold their own labels, so they outlive the template. */
export async function deleteChecklistTemplate(scope: TenantScope, id: string): Promise<void> {
  if (await isDeleted(scope, 'checklist_templates', id)) return;
  const template = await selectChecklistTemplates(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('checklist template', id));
  if (template.is_default) {
    throw new HttpError(409, 'template_in_use', `template ${id} is the default for asset_kind ${template.asset_kind}`);
  }
  const asset = await selectAssets(scope).where('checklist_id', '=', id).executeTakeFirst();
  if (asset) throw new HttpError(409, 'template_in_use', `template ${id} is the checklist_id of asset ${asset.id}`);

  await scope.transaction
    .deleteFrom('checklist_templates')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .execute();
}
