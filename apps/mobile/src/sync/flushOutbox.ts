import { Q } from '@nozbe/watermelondb';
import { ApiError, isRejection } from '../api/errors';
import { NoContentSchema } from '../api/HttpClient';
import type { LocalDatabase } from '../database/openDatabase';
import { queryRecord, queryRecords } from '../database/queryRecords';
import { localSchemas, type OutboxEntry, parseRecord, type QueuedTable } from '../database/tables';
import { createDeletion, createUpsert, writeChanges } from '../database/writeChanges';
import { getDelivery, getRecordPath } from './outboxRoutes';
import type { SyncContext } from './SyncContext';

/** An entry that was discarded and queued again starts over from revision 1, with another `queued_at`. */
function isSameRevision(entry: OutboxEntry, sentEntry: OutboxEntry): boolean {
  return entry.revision === sentEntry.revision && entry.queued_at === sentEntry.queued_at;
}

/** True for a message that was kept, because it was unsent, when the user lost its conversation. */
async function isOrphanedMessage(database: LocalDatabase, { id, table_name }: OutboxEntry): Promise<boolean> {
  const message = table_name === 'messages' ? await queryRecord(database, 'messages', id) : null;
  return message !== null && (await queryRecord(database, 'conversations', message.conversation_id)) === null;
}

function storeResponse({ database }: SyncContext, sentEntry: OutboxEntry, record: object | null): Promise<void> {
  const { id, table_name: table } = sentEntry;
  return writeChanges(database, async () => {
    const entry = await queryRecord(database, 'outbox_entries', id);
    const wasEditedMeanwhile = entry && !isSameRevision(entry, sentEntry);
    if (wasEditedMeanwhile) return [createUpsert('outbox_entries', { ...entry, server_copy: record })];
    const keptRecord = (await isOrphanedMessage(database, sentEntry)) ? null : record;
    return [createDeletion('outbox_entries', id), { table, id, record: keptRecord }];
  });
}

function storeRejection({ database }: SyncContext, sentEntry: OutboxEntry, code: string): Promise<void> {
  return writeChanges(database, async () => {
    const entry = await queryRecord(database, 'outbox_entries', sentEntry.id);
    if (!entry || !isSameRevision(entry, sentEntry)) return [];
    return [createUpsert('outbox_entries', { ...entry, rejection_code: code })];
  });
}

async function sendDeletion({ api }: SyncContext, entry: OutboxEntry): Promise<null> {
  try {
    await api.fetchJson({ method: 'DELETE', path: getRecordPath(entry.table_name, entry.id) }, NoContentSchema);
  } catch (error) {
    const isAlreadyAbsent = error instanceof ApiError && ['not_found', 'record_deleted'].includes(error.code);
    if (!isAlreadyAbsent) throw error;
  }
  return null;
}

function getAttachmentIds(table: QueuedTable, record: unknown): string[] {
  return record ? getDelivery(table, parseRecord(table, record)).attachmentIds : [];
}

/** The server now keeps the stored record's files, and the phone needs none that the edit removed. */
async function settleAttachments({ uploads }: SyncContext, entry: OutboxEntry, storedRecord: unknown): Promise<void> {
  const storedIds = getAttachmentIds(entry.table_name, storedRecord);
  const previousIds = getAttachmentIds(entry.table_name, entry.server_copy);
  await uploads.removeUploads(storedIds);
  await uploads.deleteAttachments(previousIds.filter((id) => !storedIds.includes(id)));
}

/**
 * The server deletes a file that no record has claimed for a week, and a restored backup lacks the newest ones. Its
 * refusal names the id. Returns true when that file is being uploaded again.
 */
function restartMissingUpload({ uploads }: SyncContext, error: unknown, attachmentIds: string[]): boolean {
  if (!(error instanceof ApiError && error.code === 'attachment_not_found')) return false;
  return attachmentIds.some((id) => error.message.includes(id) && uploads.restartUpload(id));
}

async function flushEntry(
  context: SyncContext,
  id: string,
  deferredOrderKeys: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  // The entry is read before the record, so the revision is never newer than the content that is sent.
  const entry = await queryRecord(context.database, 'outbox_entries', id);
  if (entry?.rejection_code !== null) return;
  const record = await queryRecord(context.database, entry.table_name, id);
  const delivery = record && getDelivery(entry.table_name, record);
  if (!delivery && entry.operation === 'save') return;

  const orderKey = delivery?.orderKey ?? id;
  const attachmentIds = delivery?.attachmentIds ?? [];
  if (deferredOrderKeys.has(orderKey)) return;

  try {
    if (!context.uploads.checkUploaded(attachmentIds)) return;
    const storedRecord = delivery
      ? await context.api.fetchJson<object>(delivery.request, localSchemas[entry.table_name])
      : await sendDeletion(context, entry);
    // The user's next session may have sent this entry, and later edits, by now.
    if (signal.aborted) return;
    await storeResponse(context, entry, storedRecord);
    await settleAttachments(context, entry, storedRecord);
  } catch (error) {
    if (signal.aborted || restartMissingUpload(context, error, attachmentIds)) return;
    if (isRejection(error)) return storeRejection(context, entry, error.code);
    deferredOrderKeys.add(orderKey);
    // A 500 may be particular to this record. Any other failure would hit the next entries too.
    if (!(error instanceof ApiError && error.status === 500)) throw error;
  }
}

/**
 * Sends the queued entries in order. An entry that fails in a way that a retry can cure adds its order key to
 * `deferredOrderKeys`, and entries with a key in that set are skipped.
 */
export async function flushOutbox(
  context: SyncContext,
  deferredOrderKeys: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  const entries = await queryRecords(context.database, 'outbox_entries', [Q.sortBy('queue_index')]);
  for (const { id } of entries) {
    if (signal.aborted) return;
    await flushEntry(context, id, deferredOrderKeys, signal);
  }
}
