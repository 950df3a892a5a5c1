import { SYNC_TABLES } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';
import { syncSources } from '../sync/syncSources';
import type { AttachmentRow } from './queries';

const SyncTableSchema = v.picklist(SYNC_TABLES);

/** The readers are the uploader, and whoever may read a record that holds the attachment. */
export async function canReadAttachment(scope: ActorScope, attachment: AttachmentRow): Promise<boolean> {
  if (attachment.is_expired) return false;
  if (attachment.uploader_id === scope.userId) return true;

  const claims = await scope.transaction
    .selectFrom('attachment_claims')
    .select(['table_name', sql<string[]>`array_agg(record_id)`.as('record_ids')])
    .where('company_id', '=', scope.companyId)
    .where('attachment_id', '=', attachment.id)
    .where('is_released', '=', false)
    .groupBy('table_name')
    .execute();

  for (const { table_name, record_ids } of claims) {
    const { selectVisible, selectReadable = selectVisible } = syncSources[v.parse(SyncTableSchema, table_name)];
    const visibleRecords = await selectReadable(scope)
      .where(sql`${sql.table(table_name)}.id = ANY(${record_ids})`)
      .limit(1)
      .execute();
    if (visibleRecords.length > 0) return true;
  }
  return false;
}
