import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useProjectConversationId } from './queries';

/** For a non-member it opens the project's Chat tab, which says who the members are. */
export function ProjectChatButton({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const conversationId = useProjectConversationId(projectId);
  const href = conversationId ? `/conversations/${conversationId}` : `/projects/${projectId}?tab=chat`;
  return <Button icon={MessageCircle} label={t`Chat`} onPress={() => router.navigate(href)} />;
}
