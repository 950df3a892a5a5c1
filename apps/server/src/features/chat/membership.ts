import type { Member, MembershipInput } from '@groundworks/domain/chat/schemas';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { isStaleTimestamp } from '../../database/conflicts';
import type { ActorScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { deleteMembers, publishConversationEvent } from './members';
import { getOwnConversation, getOwnMember, selectMessages } from './queries';

type ReadCursor = Pick<Member, 'last_read_message_id' | 'last_read_sequence_number'>;

/** Returns null unless `messageId` is after the member's read cursor, which never moves backwards. */
async function findLaterCursor(scope: ActorScope, member: Member, messageId: string): Promise<ReadCursor | null> {
  const message = await selectMessages(scope).where('id', '=', messageId).executeTakeFirst();
  if (message?.conversation_id !== member.conversation_id) throw new NotFoundError('message', messageId);
  if (message.sequence_number <= member.last_read_sequence_number) return null;
  return { last_read_message_id: message.id, last_read_sequence_number: message.sequence_number };
}

/** Returns null unless the input sets `muted`, and does so later than the stored value was set. */
function findLaterMute(
  { mute_updated_at: storedTimestamp }: Member,
  { muted, mute_updated_at: inputTimestamp }: MembershipInput,
  now: Date,
): Pick<Member, 'muted' | 'mute_updated_at'> | null {
  if (muted === undefined || inputTimestamp === storedTimestamp) return null;
  if (isStaleTimestamp(inputTimestamp, storedTimestamp)) return null;
  return { muted, mute_updated_at: inputTimestamp ?? getNextUpdatedAt({ updated_at: storedTimestamp }, now) };
}

export async function updateMembership(
  scope: ActorScope,
  conversationId: string,
  input: MembershipInput,
): Promise<Member> {
  const { last_read_message_id: messageId } = input;
  const member = await getOwnMember(scope, conversationId);
  const cursor = messageId === null ? null : await findLaterCursor(scope, member, messageId);
  const mute = findLaterMute(member, input, scope.now);
  if (cursor === null && mute === null) return member;

  await scope.transaction
    .updateTable('members')
    .set({ ...mute, ...cursor })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', member.id)
    .execute();
  await publishConversationEvent(scope, 'members', conversationId, scope.tokenFamilyId);
  return getOwnMember(scope, conversationId);
}

export async function leaveConversation(scope: ActorScope, conversationId: string): Promise<void> {
  const conversation = await getOwnConversation(scope, conversationId);
  if (conversation.kind === 'project') {
    throw new HttpError(403, 'forbidden', `conversation ${conversationId} belongs to a project, and cannot be left`);
  }
  await deleteMembers(scope, [{ conversation_id: conversationId, user_id: scope.userId }]);
}
