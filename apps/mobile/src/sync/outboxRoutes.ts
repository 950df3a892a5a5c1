import { SettingsInputSchema } from '@groundworks/domain/account/schemas';
import type { SyncTable } from '@groundworks/domain/sync/records';
import * as v from 'valibot';
import type { ApiRequest } from '../api/HttpClient';
import type { LocalRecords, QueuedTable } from '../database/tables';

interface OutboxRoute<QueuedRecord> {
  /** Replaces the default, a `PUT` of the whole record to `getRecordPath`. */
  createRequest?: (record: QueuedRecord) => ApiRequest;
  /** The record is sent after these are uploaded. */
  getAttachmentIds?: (record: QueuedRecord) => string[];
  /** Records with the same key are sent in the order in which they were queued. */
  getOrderKey?: (record: QueuedRecord) => string | undefined;
}

const outboxRoutes: { [Table in QueuedTable]: OutboxRoute<LocalRecords[Table]> } = {
  users: { createRequest: (user) => ({ method: 'PATCH', path: '/me', body: v.parse(SettingsInputSchema, user) }) },
  checks: { getAttachmentIds: (check) => check.results.flatMap((result) => result.photo_id ?? []) },
  deviations: { getAttachmentIds: (deviation) => deviation.photo_ids },
  diary_entries: { getAttachmentIds: (entry) => entry.photo_ids },
  trips: {},
  odometer_readings: {},
  work_lines: {},
  members: {
    createRequest: ({ conversation_id, muted, mute_updated_at, last_read_message_id }) => ({
      method: 'PATCH',
      path: `/conversations/${conversation_id}/membership`,
      // Without its time, `muted` would undo a later change made on another device.
      body: mute_updated_at ? { muted, mute_updated_at, last_read_message_id } : { last_read_message_id },
    }),
  },
  messages: {
    getAttachmentIds: (message) => (message.attachment_id === null ? [] : [message.attachment_id]),
    getOrderKey: (message) => (message.attachment_id === null ? message.conversation_id : undefined),
  },
};

export function getRecordPath(table: SyncTable, id: string): string {
  return `/${table.replaceAll('_', '-')}/${id}`;
}

interface Delivery {
  request: ApiRequest;
  attachmentIds: string[];
  orderKey: string;
}

export function getDelivery<Table extends QueuedTable>(table: Table, record: LocalRecords[Table]): Delivery {
  const { createRequest, getAttachmentIds, getOrderKey } = outboxRoutes[table];
  return {
    request: createRequest?.(record) ?? { method: 'PUT', path: getRecordPath(table, record.id), body: record },
    attachmentIds: getAttachmentIds?.(record) ?? [],
    orderKey: getOrderKey?.(record) ?? record.id,
  };
}
