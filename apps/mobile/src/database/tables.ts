import { recordSchemas, type SyncRecords } from '@groundworks/domain/sync/records';
import * as v from 'valibot';
import { type Upload, UploadSchema } from './Upload';

/** The tables that can be written without a connection. */
const QueuedTableSchema = v.picklist([
  'users',
  'checks',
  'deviations',
  'trips',
  'odometer_readings',
  'diary_entries',
  'work_lines',
  'members',
  'messages',
]);
export type QueuedTable = v.InferOutput<typeof QueuedTableSchema>;

const OutboxEntrySchema = v.object({
  /** The record's id, so there is one entry per record. */
  id: v.string(),
  table_name: QueuedTableSchema,
  operation: v.picklist(['save', 'delete']),
  /** The server's last known version, which discarding restores. Null when the server has none. */
  server_copy: v.unknown(),
  /** Increases with each local edit. */
  revision: v.number(),
  /** The order of sending, independent of the device's clock. */
  queue_index: v.number(),
  queued_at: v.string(),
  /** The server's error code, once it has rejected the entry. */
  rejection_code: v.nullable(v.string()),
});
export type OutboxEntry = v.InferOutput<typeof OutboxEntrySchema>;

const SyncStateSchema = v.object({
  id: v.string(),
  cursor: v.string(),
  last_synced_at: v.nullable(v.string()),
  /** True from a first pull that left archived projects out, until they are loaded. */
  lacks_archive: v.optional(v.boolean(), false),
});
export type SyncState = v.InferOutput<typeof SyncStateSchema>;

const DraftSchema = v.object({ id: v.string(), value: v.unknown() });

/** The last answer to a request outside sync. `id` is the request's path. */
const CachedResponseSchema = v.object({ id: v.string(), body: v.unknown(), fetched_at: v.string() });

export interface LocalRecords extends SyncRecords {
  cached_responses: v.InferOutput<typeof CachedResponseSchema>;
  outbox_entries: OutboxEntry;
  sync_state: SyncState;
  drafts: v.InferOutput<typeof DraftSchema>;
  uploads: Upload;
}
export type LocalTable = keyof LocalRecords;

export const localSchemas: { [Table in LocalTable]: v.GenericSchema<unknown, LocalRecords[Table]> } = {
  ...recordSchemas,
  outbox_entries: OutboxEntrySchema,
  sync_state: SyncStateSchema,
  cached_responses: CachedResponseSchema,
  drafts: DraftSchema,
  uploads: UploadSchema,
};

export function parseRecord<Table extends LocalTable>(table: Table, value: unknown): LocalRecords[Table] {
  const schema: v.GenericSchema<unknown, LocalRecords[Table]> = localSchemas[table];
  return v.parse(schema, value);
}
