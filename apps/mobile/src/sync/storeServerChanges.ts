import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../database/openDatabase';
import { queryRecords } from '../database/queryRecords';
import type { OutboxEntry } from '../database/tables';
import {
  createDeletion,
  createUpsert,
  getFinalChanges,
  type RecordChange,
  writeChanges,
} from '../database/writeChanges';

/** A change to a record that has an outbox entry replaces the entry's server copy, and leaves the local edit alone. */
function mergeWithOutbox(change: RecordChange, entry: OutboxEntry | undefined): RecordChange[] {
  if (entry?.table_name !== change.table) return [change];
  // A message is never edited, so the server's copy proves that it was delivered although the response was lost.
  if (change.table === 'messages' && change.record) return [change, createDeletion('outbox_entries', entry.id)];
  return [createUpsert('outbox_entries', { ...entry, server_copy: change.record })];
}

function getDeletedConversationIds(changes: RecordChange[]): string[] {
  return changes.filter(({ table, record }) => table === 'conversations' && record === null).map(({ id }) => id);
}

/** Deletes the members and messages of deleted conversations. An unsent message stays until the user discards it. */
async function queryCascadedDeletions(
  database: LocalDatabase,
  conversationIds: string[],
  entriesById: Map<string, OutboxEntry>,
): Promise<RecordChange[]> {
  if (conversationIds.length === 0) return [];
  const isInConversations = Q.where('conversation_id', Q.oneOf(conversationIds));
  const memberIds = await database.get('members').query(isInConversations).fetchIds();
  const messageIds = await database.get('messages').query(isInConversations).fetchIds();
  return [
    ...memberIds.flatMap((id) => [createDeletion('members', id), createDeletion('outbox_entries', id)]),
    ...messageIds.filter((id) => !entriesById.has(id)).map((id) => createDeletion('messages', id)),
  ];
}

export function storeServerChanges(database: LocalDatabase, changes: RecordChange[]): Promise<void> {
  return writeChanges(database, async () => {
    const entries = await queryRecords(database, 'outbox_entries');
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const finalChanges = getFinalChanges(changes);
    return [
      ...finalChanges.flatMap((change) => mergeWithOutbox(change, entriesById.get(change.id))),
      ...(await queryCascadedDeletions(database, getDeletedConversationIds(finalChanges), entriesById)),
    ];
  });
}
