import type { Member } from '@groundworks/domain/chat/schemas';
import { type RawBuilder, sql } from 'kysely';
import { insertAccessTombstones } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { publishUserEvent } from '../../realtime/notifications';
import { selectLatestSequenceNumber } from './queries';

export type MemberKey = Pick<Member, 'conversation_id' | 'user_id'>;
type Channel = 'members' | 'messages';

/** An event makes a phone pull every change, so a member of several of the conversations gets only one. */
async function publishEvents(
  scope: TenantScope,
  channel: Channel,
  conversationIds: string[],
  excludedTokenFamilyId?: string,
): Promise<void> {
  const { rows } = await sql<{ conversation_id: string; user_ids: string[] }>`
    SELECT conversation_id, array_agg(user_id) AS user_ids
    FROM (
      SELECT DISTINCT ON (user_id) conversation_id, user_id FROM members
      WHERE company_id = ${scope.companyId} AND conversation_id = ANY(${conversationIds})
    ) AS recipients
    GROUP BY conversation_id
  `.execute(scope.transaction);
  for (const { conversation_id, user_ids } of rows) {
    await publishUserEvent(scope, user_ids, { channel, conversation_id }, excludedTokenFamilyId);
  }
}

export function publishConversationEvent(
  scope: TenantScope,
  channel: Channel,
  conversationId: string,
  excludedTokenFamilyId?: string,
): Promise<void> {
  return publishEvents(scope, channel, [conversationId], excludedTokenFamilyId);
}

function getConversationIds(keys: MemberKey[]): string[] {
  return keys.map((key) => key.conversation_id);
}

function createKeyTable(keys: MemberKey[]): RawBuilder<MemberKey> {
  return sql`json_to_recordset(${JSON.stringify(keys)}) AS member_keys (conversation_id uuid, user_id uuid)`;
}

/** Ignores the users who are members already. */
export async function insertMembers(scope: TenantScope, keys: MemberKey[]): Promise<void> {
  if (keys.length === 0) return;
  const latestNumber = selectLatestSequenceNumber(scope, sql.ref('member_keys.conversation_id'));
  const { rows: insertedKeys } = await sql<MemberKey>`
    INSERT INTO members (company_id, conversation_id, user_id, joined_sequence_number)
    SELECT ${scope.companyId}, conversation_id, user_id, ${latestNumber} FROM ${createKeyTable(keys)}
    ON CONFLICT DO NOTHING
    RETURNING conversation_id, user_id
  `.execute(scope.transaction);
  if (insertedKeys.length > 0) await publishEvents(scope, 'members', getConversationIds(insertedKeys));
}

export function addMembers(scope: TenantScope, conversationId: string, userIds: string[]): Promise<void> {
  const keys = userIds.map((userId) => ({ conversation_id: conversationId, user_id: userId }));
  return insertMembers(scope, keys);
}

/** A removed user gets a tombstone for the conversation alone. The phone deletes its members and messages with it. */
export async function deleteMembers(scope: TenantScope, keys: MemberKey[]): Promise<void> {
  if (keys.length === 0) return;
  // Published first, so that the removed users are among the recipients.
  await publishEvents(scope, 'members', getConversationIds(keys));
  await sql`
    DELETE FROM members
    WHERE company_id = ${scope.companyId}
      AND (conversation_id, user_id) IN (SELECT conversation_id, user_id FROM ${createKeyTable(keys)})
  `.execute(scope.transaction);

  for (const userId of new Set(keys.map((key) => key.user_id))) {
    const conversationIds = getConversationIds(keys.filter((key) => key.user_id === userId));
    await insertAccessTombstones(scope, userId, 'conversations', conversationIds);
  }
}
