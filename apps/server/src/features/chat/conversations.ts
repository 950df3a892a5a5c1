import type { Conversation, ConversationInput } from '@groundworks/domain/chat/schemas';
import { sql } from 'kysely';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { selectUsers } from '../users/queries';
import { addMembers, publishConversationEvent } from './members';
import { getOwnConversation, insertConversation, selectConversations, selectOwnConversations } from './queries';

async function assertUsersActive(scope: TenantScope, userIds: string[]): Promise<void> {
  const users = await selectUsers(scope).where('id', 'in', userIds).execute();
  for (const userId of userIds) {
    const user = users.find(({ id }) => id === userId);
    if (!user) throw new NotFoundError('user', userId);
    if (!user.is_active) throw new HttpError(409, 'user_inactive', `user ${userId} is deactivated`);
  }
}

async function getOwnGroup(scope: ActorScope, id: string): Promise<Conversation> {
  const conversation = await getOwnConversation(scope, id);
  if (conversation.kind !== 'group') {
    throw new HttpError(403, 'forbidden', `conversation kind must be group, received ${conversation.kind}`);
  }
  return conversation;
}

async function openDirectConversation(scope: ActorScope, otherUserIds: string[]): Promise<Conversation> {
  const pair = [scope.userId, ...otherUserIds].sort();
  const storedConversation = await selectConversations(scope)
    .where('direct_user_ids', '=', sql.val(pair))
    .executeTakeFirst();
  if (storedConversation) {
    await addMembers(scope, storedConversation.id, [scope.userId]);
    return storedConversation;
  }

  await assertUsersActive(scope, otherUserIds);
  const conversation = await insertConversation(scope, { kind: 'direct', direct_user_ids: pair });
  await addMembers(scope, conversation.id, pair);
  return conversation;
}

async function createGroup(scope: ActorScope, { id, name, user_ids }: ConversationInput): Promise<Conversation> {
  const storedGroup = id && (await selectOwnConversations(scope).where('id', '=', id).executeTakeFirst());
  if (storedGroup) return storedGroup;

  await assertUsersActive(scope, user_ids);
  const group = await insertConversation(scope, { id, kind: 'group', name });
  await addMembers(scope, group.id, [scope.userId, ...user_ids]);
  return group;
}

export function createConversation(scope: ActorScope, input: ConversationInput): Promise<Conversation> {
  if (input.user_ids.includes(scope.userId)) {
    throw new HttpError(400, 'invalid_request', `user_ids must not include the caller, received ${scope.userId}`);
  }
  return input.user_ids.length === 1 ? openDirectConversation(scope, input.user_ids) : createGroup(scope, input);
}

export async function renameGroup(scope: ActorScope, id: string, name: string): Promise<Conversation> {
  await getOwnGroup(scope, id);
  await publishConversationEvent(scope, 'members', id);
  return scope.transaction
    .updateTable('conversations')
    .set({ name })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addGroupMembers(scope: ActorScope, id: string, userIds: string[]): Promise<Conversation> {
  const group = await getOwnGroup(scope, id);
  await assertUsersActive(scope, userIds);
  await addMembers(scope, id, userIds);
  return group;
}
