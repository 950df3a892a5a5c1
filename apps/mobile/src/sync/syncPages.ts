import { SYNC_TABLES } from '@groundworks/domain/sync/records';
import { type SyncPage, SyncPageSchema } from '@groundworks/domain/sync/schemas';
import type { ApiClient } from '../api/ApiClient';
import { createDeletion, createUpsert, type RecordChange } from '../database/writeChanges';

export function fetchPage(api: ApiClient, path: '/sync' | '/sync/archive', cursor: string): Promise<SyncPage> {
  return api.fetchJson({ method: 'GET', path: `${path}?cursor=${cursor}` }, SyncPageSchema);
}

export function getRecordChanges({ changes }: SyncPage): RecordChange[] {
  return SYNC_TABLES.flatMap((table) => {
    const { records = [], deleted_ids = [] } = changes[table] ?? {};
    return [
      ...records.map((record) => createUpsert(table, record)),
      ...deleted_ids.map((id) => createDeletion(table, id)),
    ];
  });
}
