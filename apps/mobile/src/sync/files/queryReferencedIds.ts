import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecord, queryRecords } from '../../database/queryRecords';
import { getDelivery } from '../outboxRoutes';

/** Returns those of `attachmentIds` that a draft or a queued record names. */
export async function queryReferencedIds(database: LocalDatabase, attachmentIds: string[]): Promise<string[]> {
  if (attachmentIds.length === 0) return [];
  // A draft can have any shape, and a UUID never occurs in one by chance.
  const draftsJson = JSON.stringify(await queryRecords(database, 'drafts'));
  const queuedIds: string[] = [];
  for (const { id, table_name } of await queryRecords(database, 'outbox_entries')) {
    const record = await queryRecord(database, table_name, id);
    if (record) queuedIds.push(...getDelivery(table_name, record).attachmentIds);
  }
  return attachmentIds.filter((id) => draftsJson.includes(id) || queuedIds.includes(id));
}
