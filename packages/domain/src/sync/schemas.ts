import * as v from 'valibot';
import { PositionSchema } from '../positions/schemas';
import { recordSchemas, SYNC_TABLES } from './records';

/** A first pull holds dated records from this many days before today. Older ones load on demand. */
export const SYNC_WINDOW_DAYS = 14;

const changesEntries = Object.fromEntries(
  SYNC_TABLES.map((table) => [
    table,
    v.optional(v.object({ records: v.array(recordSchemas[table]), deleted_ids: v.array(v.string()) })),
  ]),
);

export const SyncPageSchema = v.object({
  changes: v.object(changesEntries),
  cursor: v.string(),
  has_more: v.boolean(),
  /** Only on the page that ends a first pull. True when `GET /sync/archive` has projects. */
  has_archive: v.optional(v.boolean()),
});
export type SyncPage = v.InferOutput<typeof SyncPageSchema>;

export const RealtimeEventSchema = v.variant('channel', [
  v.object({ channel: v.literal('record_changes') }),
  v.object({ channel: v.literal('messages'), conversation_id: v.string() }),
  v.object({ channel: v.literal('members'), conversation_id: v.string() }),
  v.object({ channel: v.literal('positions'), positions: v.array(PositionSchema) }),
  v.object({ channel: v.literal('pong') }),
]);
export type RealtimeEvent = v.InferOutput<typeof RealtimeEventSchema>;

/** The WebSocket close code for a missing, invalid, expired or revoked access token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
