import { insertAccessTombstones } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { publishUserEvent } from '../../realtime/notifications';
import { queryMemberUserIds, selectLatestSequenceNumber } from './queries';

/** Makes the phones of the conversation's members pull. */
export async function publishConversationEvent(
  scope: TenantScope,
  channel: 'members' | 'messages',
  conversationId: string,
  excludedTokenFamilyId?: string,
): Promise<void> {
  const userIds = await queryMemberUserIds(scope, conversationId);
  await publishUserEvent(scope, userIds, { channel, conversation_id: conversationId }, excludedTokenFamilyId);
}

/** Ignores the users who are members already. */
export async function addMembers(scope: TenantScope, conversationId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const addedMembers = await scope.transaction
    .insertInto('members')
    .values(
      userIds.map((userId) => ({
        company_id: scope.companyId,
        conversation_id: conversationId,
        user_id: userId,
        joined_sequence_number: selectLatestSequenceNumber(scope, conversationId),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (addedMembers.length > 0) await publishConversationEvent(scope, 'members', conversationId);
}

/** Each user gets one tombstone, for the conversation. The phone deletes its members and messages with it. */
export async function removeMembers(scope: TenantScope, conversationId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  // Published first, so that the removed users are among the recipients.
  await publishConversationEvent(scope, 'members', conversationId);
  await scope.transaction
    .deleteFrom('members')
    .where('company_id', '=', scope.companyId)
    .where('conversation_id', '=', conversationId)
    .where('user_id', 'in', userIds)
    .execute();
  for (const userId of userIds) await insertAccessTombstones(scope, userId, 'conversations', [conversationId]);
}
