import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { useDirectConversationId } from './queries';
import { useCreateConversation } from './useCreateConversation';

function openConversation(conversationId: string): void {
  router.navigate(`/conversations/${conversationId}`);
}

/** Renders nothing for the signed-in user and for a deactivated one. An existing chat opens without a connection. */
export function DirectMessageButton({ userId }: { userId: string }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { currentUser, usersById } = useReferenceData();
  const conversationId = useDirectConversationId(userId);
  const mutation = useCreateConversation(openConversation);
  if (userId === currentUser.id || !usersById.get(userId)?.is_active) return null;

  function openDirectConversation(): void {
    if (conversationId) return openConversation(conversationId);
    mutation.mutate(
      { name: '', user_ids: [userId] },
      { onError: (error) => dialogs.showToast(t(getErrorMessage(error)), 'error') },
    );
  }

  return (
    <Button icon={MessageCircle} label={t`Message`} isLoading={mutation.isPending} onPress={openDirectConversation} />
  );
}
