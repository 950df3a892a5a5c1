import type { Conversation } from '@groundworks/domain/chat/schemas';
import type { User } from '@groundworks/domain/users/schemas';
import type { ReferenceData } from '../../session/ReferenceData';

/** Returns undefined unless the conversation is direct. */
export function findOtherUser(conversation: Conversation, { currentUser, usersById }: ReferenceData): User | undefined {
  return usersById.get(conversation.direct_user_ids?.find((userId) => userId !== currentUser.id) ?? null);
}

export function getConversationTitle(conversation: Conversation, referenceData: ReferenceData): string {
  const namedRecord =
    referenceData.projectsById.get(conversation.project_id) ?? findOtherUser(conversation, referenceData);
  return namedRecord?.name ?? conversation.name ?? '';
}
