import { getLocalDate } from '@groundworks/domain/common/dates';
import type { Deviation, DeviationInput } from '@groundworks/domain/deviations/schemas';
import { min } from 'date-fns';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { claimAttachments } from '../attachments/claimAttachments';
import { getCompany } from '../companies/queries';
import { enqueueNewDeviationPushes } from '../notifications/enqueuePushes';
import { findVisibleDeviation, insertDeviation, updateDeviation } from './queries';

async function createDeviation(scope: ActorScope, id: string, input: DeviationInput): Promise<Deviation> {
  const company = await getCompany(scope);
  // A phone with a fast clock must not date its report in the future.
  const createdAt = min([input.created_at ?? scope.now, scope.now]);

  const deviation = await insertDeviation(scope, {
    ...input,
    id,
    reporter_id: scope.userId,
    date: getLocalDate(createdAt, company.time_zone),
    created_at: createdAt.toISOString(),
    updated_at: getUpdatedAt(input, undefined, scope.now),
  });
  await claimAttachments(scope, 'deviations', id, input.photo_ids, { requiresImages: true });
  await enqueueNewDeviationPushes(scope, id);
  return deviation;
}

/** Never changes the status, `asset_id` or `created_at` of a stored deviation. */
export async function saveDeviation(scope: ActorScope, id: string, input: DeviationInput): Promise<Deviation> {
  const storedDeviation = await findVisibleDeviation(scope, id);
  if (!storedDeviation) return createDeviation(scope, id, input);
  if (storedDeviation.reporter_id !== scope.userId) {
    throw new HttpError(403, 'forbidden', `deviation ${id} was reported by another user`);
  }
  if (isStaleWrite(input, storedDeviation)) return storedDeviation;

  const { asset_id, created_at, ...editableFields } = input;
  await claimAttachments(scope, 'deviations', id, input.photo_ids, { requiresImages: true });
  return updateDeviation(scope, id, { ...editableFields, updated_at: getUpdatedAt(input, storedDeviation, scope.now) });
}
