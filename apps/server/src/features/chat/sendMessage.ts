import type { Message, MessageInput } from '@groundworks/domain/chat/schemas';
import { sql } from 'kysely';
import type { ActorScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { claimAttachments } from '../attachments/claimAttachments';
import { enqueueMessagePushes } from '../notifications/enqueuePushes';
import { addMembers, publishConversationEvent } from './members';
import { getOwnConversation, selectLatestSequenceNumber, selectMessages } from './queries';

/** A stored message never changes, so a repeated request returns it and notifies nobody. */
export async function sendMessage(scope: ActorScope, id: string, input: MessageInput): Promise<Message> {
  const messageQuery = selectMessages(scope).where('id', '=', id);
  const storedMessage = await messageQuery.executeTakeFirst();
  if (storedMessage?.sender_id === scope.userId) return storedMessage;
  if (storedMessage) throw new NotFoundError('message', id);

  const conversation = await getOwnConversation(scope, input.conversation_id);
  // Someone who left a direct conversation rejoins it, or the message would reach nobody.
  await addMembers(scope, conversation.id, conversation.direct_user_ids ?? []);
  if (input.attachment_id !== null) await claimAttachments(scope, 'messages', id, [input.attachment_id]);

  await scope.transaction
    .insertInto('messages')
    .values({
      ...input,
      id,
      company_id: scope.companyId,
      sender_id: scope.userId,
      // The company lock makes this the commit order.
      sequence_number: sql`${selectLatestSequenceNumber(scope, conversation.id)} + 1`,
      created_at: scope.now.toISOString(),
    })
    .execute();

  await enqueueMessagePushes(scope, id);
  await publishConversationEvent(scope, 'messages', conversation.id, scope.tokenFamilyId);
  return messageQuery.executeTakeFirstOrThrow();
}
