import { type RealtimeEvent, RealtimeEventSchema } from '@groundworks/domain/sync/schemas';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../database/connectDatabase';
import type { TenantScope } from '../database/transactions';

export const REALTIME_CHANNEL = 'realtime';

// NOTIFY payloads must be under 8000 bytes.
const MAX_RECIPIENT_COUNT = 150;

export const RealtimeNotificationSchema = v.variant('type', [
  v.object({
    type: v.literal('event'),
    company_id: v.string(),
    user_ids: v.optional(v.array(v.string())),
    excluded_token_family_id: v.optional(v.string()),
    event: RealtimeEventSchema,
  }),
  v.object({
    type: v.literal('disconnect'),
    company_id: v.string(),
    user_id: v.string(),
    token_family_id: v.optional(v.string()),
  }),
]);
export type RealtimeNotification = v.InferOutput<typeof RealtimeNotificationSchema>;

/** Reaches every server process. Inside a transaction it is delivered on commit. */
export async function sendNotifications(database: Database, notifications: RealtimeNotification[]): Promise<void> {
  await sql`
    SELECT pg_notify(${REALTIME_CHANNEL}, payload::text)
    FROM json_array_elements(${JSON.stringify(notifications)}) AS payload
  `.execute(database);
}

function sendNotification(database: Database, notification: RealtimeNotification): Promise<void> {
  return sendNotifications(database, [notification]);
}

/** `excludedTokenFamilyId` spares the device whose request already returns the change. */
export async function publishUserEvent(
  scope: TenantScope,
  userIds: string[],
  event: RealtimeEvent,
  excludedTokenFamilyId?: string,
): Promise<void> {
  for (let index = 0; index < userIds.length; index += MAX_RECIPIENT_COUNT) {
    const user_ids = userIds.slice(index, index + MAX_RECIPIENT_COUNT);
    await sendNotification(scope.transaction, {
      type: 'event',
      company_id: scope.companyId,
      user_ids,
      excluded_token_family_id: excludedTokenFamilyId,
      event,
    });
  }
}

/** Closes the user's sockets: all of them, or those of one token family. */
export function disconnectUser(scope: TenantScope, userId: string, tokenFamilyId?: string): Promise<void> {
  return sendNotification(scope.transaction, {
    type: 'disconnect',
    company_id: scope.companyId,
    user_id: userId,
    token_family_id: tokenFamilyId,
  });
}
