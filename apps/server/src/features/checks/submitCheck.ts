import { findChecklistTemplate } from '@groundworks/domain/checks/findChecklistTemplate';
import type { Check, CheckInput, CheckResult } from '@groundworks/domain/checks/schemas';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { getAsset } from '../assets/queries';
import { claimAttachments } from '../attachments/claimAttachments';
import { insertCheck, selectChecklistTemplates, selectVisibleChecks } from './queries';

/** A result's own label wins, because the template may have changed while the check was queued. */
async function addMissingLabels(scope: ActorScope, input: CheckInput): Promise<CheckResult[]> {
  const asset = await getAsset(scope, input.asset_id);
  const template = findChecklistTemplate(asset, await selectChecklistTemplates(scope).execute());

  return input.results.map((result) => {
    const label = result.label ?? template?.items.find((item) => item.id === result.item_id)?.label;
    if (!label) {
      const message = `item_id ${result.item_id} has no label and is not in the checklist of asset ${asset.id}`;
      throw new HttpError(400, 'invalid_request', message);
    }
    return { ...result, label };
  });
}

/** A check is written once. A repeated request gets the stored check. */
export async function submitCheck(scope: ActorScope, id: string, input: CheckInput): Promise<Check> {
  const storedCheck = await selectVisibleChecks(scope).where('id', '=', id).executeTakeFirst();
  if (storedCheck?.user_id === scope.userId) return storedCheck;
  if (storedCheck) throw new HttpError(403, 'forbidden', `check ${id} belongs to another user`);

  const photoIds = input.results.flatMap((result) => result.photo_id ?? []);
  await claimAttachments(scope, 'checks', id, photoIds, { requiresImages: true });
  return insertCheck(scope, {
    id,
    asset_id: input.asset_id,
    user_id: scope.userId,
    date: input.date,
    results: await addMissingLabels(scope, input),
    submitted_at: input.submitted_at ?? scope.now.toISOString(),
  });
}
