import { isDeleted } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { selectAssets } from '../assets/queries';
import { selectChecklistTemplates } from './queries';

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
