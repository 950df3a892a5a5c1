import type { WorkLine, WorkLineInput } from '@groundworks/domain/work-book/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import { assertNotDeleted } from '../../database/tombstones';
import type { ActorScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { assertCanEdit } from '../diary/assertCanEdit';
import { deleteWorkLine, findWorkLine, upsertWorkLine } from './queries';

/** A closed project is accepted, because the line may have been queued before it closed. */
export async function saveWorkLine(scope: ActorScope, id: string, input: WorkLineInput): Promise<WorkLine> {
  const storedLine = await findWorkLine(scope, id);
  if (!storedLine) await assertNotDeleted(scope, 'work_lines', id);
  const userId = storedLine?.user_id ?? input.user_id ?? scope.userId;
  assertCanEdit(scope, userId);
  if (storedLine && isStaleWrite(input, storedLine)) return storedLine;

  return upsertWorkLine(scope, {
    ...input,
    id,
    user_id: userId,
    updated_at: getUpdatedAt(input, storedLine, scope.now),
  });
}

export async function removeWorkLine(scope: ActorScope, id: string): Promise<void> {
  const line = await findWorkLine(scope, id);
  if (!line) throw new NotFoundError('work line', id);
  assertCanEdit(scope, line.user_id);
  await deleteWorkLine(scope, id);
}
