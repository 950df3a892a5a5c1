import type { Deviation, StatusChange, StatusChangeInput } from '@groundworks/domain/deviations/schemas';
import type { ActorScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { enqueueDeviationStatusPush } from '../notifications/enqueuePushes';
import { findVisibleDeviation, updateDeviation } from './queries';

const MAX_STATUS_CHANGE_COUNT = 200;

/** True for a retry after a lost response. The current status with a new comment is not redundant. */
function isRedundantChange(deviation: Deviation, { id, status, comment }: StatusChangeInput): boolean {
  const earlierAttempts = deviation.status_changes.filter((change) => id !== undefined && change.id === id);
  if (earlierAttempts.some((change) => change.status === status && change.comment === comment)) return true;
  return status === deviation.status && (comment === '' || comment === deviation.status_changes.at(-1)?.comment);
}

/** Leaves `updated_at` alone, so that a status change never beats an edit that the reporter made offline. */
export async function changeDeviationStatus(
  scope: ActorScope,
  id: string,
  input: StatusChangeInput,
): Promise<Deviation> {
  const storedDeviation = await findVisibleDeviation(scope, id);
  if (!storedDeviation) throw new NotFoundError('deviation', id);
  if (isRedundantChange(storedDeviation, input)) return storedDeviation;
  const isClosing = input.status === 'closed' && storedDeviation.status !== 'closed';
  if (storedDeviation.status_changes.length >= MAX_STATUS_CHANGE_COUNT && !isClosing) {
    const message = `deviation ${id} can only be closed after ${MAX_STATUS_CHANGE_COUNT} status changes`;
    throw new HttpError(409, 'too_many_status_changes', message);
  }

  const change: StatusChange = { ...input, user_id: scope.userId, changed_at: scope.now.toISOString() };
  const deviation = await updateDeviation(scope, id, {
    status: input.status,
    close_comment: input.status === 'closed' && input.comment !== '' ? input.comment : null,
    status_changes: JSON.stringify([...storedDeviation.status_changes, change]),
  });
  await enqueueDeviationStatusPush(scope, id);
  return deviation;
}
