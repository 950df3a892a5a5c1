import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { ConversationView } from './messages/ConversationView';
import { useConversationDetails, useProjectConversationId } from './queries';

function ProjectConversation({ conversationId }: { conversationId: string }): ReactNode {
  const details = useConversationDetails(conversationId);
  return details && <ConversationView details={details} />;
}

/** The content of a project's Chat tab. Its `Screen` passes `isScrollable={false}` and no footer. */
export function ProjectChat({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const conversationId = useProjectConversationId(projectId);
  if (conversationId === undefined) return null;
  if (conversationId !== null) return <ProjectConversation key={conversationId} conversationId={conversationId} />;
  return (
    <EmptyState
      icon={Lock}
      title={t`You are not in this chat`}
      message={t`The project's foreman and everyone with a job on it are members.`}
    />
  );
}
