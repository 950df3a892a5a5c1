import type { DiaryEntry, DiaryEntryInput } from '@groundworks/domain/diary/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import { assertNotDeleted } from '../../database/tombstones';
import type { ActorScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { claimAttachments } from '../attachments/claimAttachments';
import { assertCanEdit } from './assertCanEdit';
import { deleteDiaryEntry, findDiaryEntry, upsertDiaryEntry } from './queries';

/** A closed project is accepted, because the entry may have been queued before it closed. */
export async function saveDiaryEntry(scope: ActorScope, id: string, input: DiaryEntryInput): Promise<DiaryEntry> {
  const storedEntry = await findDiaryEntry(scope, id);
  if (!storedEntry) await assertNotDeleted(scope, 'diary_entries', id);
  const authorId = storedEntry?.author_id ?? scope.userId;
  assertCanEdit(scope, authorId);
  if (storedEntry && isStaleWrite(input, storedEntry)) return storedEntry;

  await claimAttachments(scope, 'diary_entries', id, input.photo_ids, { requiresImages: true });
  const updatedAt = getUpdatedAt(input, storedEntry, scope.now);
  return upsertDiaryEntry(scope, { ...input, id, author_id: authorId, updated_at: updatedAt });
}

export async function removeDiaryEntry(scope: ActorScope, id: string): Promise<void> {
  const entry = await findDiaryEntry(scope, id);
  if (!entry) throw new NotFoundError('diary entry', id);
  assertCanEdit(scope, entry.author_id);

  await claimAttachments(scope, 'diary_entries', id, []);
  await deleteDiaryEntry(scope, id);
}
