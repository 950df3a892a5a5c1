import { type Conversation, type ConversationInput, ConversationSchema } from '@groundworks/domain/chat/schemas';
import type { UseMutationResult } from '@tanstack/react-query';
import { useServerMutation } from '../../sync/useServerMutation';

export function useCreateConversation(
  onSuccess: (conversationId: string) => void,
): UseMutationResult<Conversation, Error, ConversationInput> {
  return useServerMutation(
    (api, body: ConversationInput) =>
      api.fetchJson({ method: 'POST', path: '/conversations', body }, ConversationSchema),
    (conversation) => onSuccess(conversation.id),
  );
}
