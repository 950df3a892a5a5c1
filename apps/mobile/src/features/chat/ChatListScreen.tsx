import type { Message } from '@groundworks/domain/chat/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ShowArchiveButton } from '../projects/ShowArchiveButton';
import { ConversationRow } from './ConversationRow';
import { getConversationTitle } from './getConversationTitle';
import { type ConversationSummary, useConversationSummaries, useUnsentMessages } from './queries';

interface ChatListItem {
  id: string;
  summary: ConversationSummary;
  lastMessage: Message | undefined;
  activityTimeMs: number;
}

/** Puts the conversation with the latest activity first. */
function createItems(summaries: ConversationSummary[], unsentMessages: Message[]): ChatListItem[] {
  const lastUnsentByConversationId = new Map(unsentMessages.map((message) => [message.conversation_id, message]));
  return summaries
    .map((summary) => {
      const lastMessage = lastUnsentByConversationId.get(summary.id) ?? summary.latestMessage;
      const activityTimeMs = Date.parse((lastMessage ?? summary.conversation).created_at);
      return { id: summary.id, summary, lastMessage, activityTimeMs };
    })
    .sort((first, second) => second.activityTimeMs - first.activityTimeMs);
}

export function ChatListScreen(): ReactNode {
  const { t } = useLingui();
  const referenceData = useReferenceData();
  const summaries = useConversationSummaries();
  const unsentMessages = useUnsentMessages();

  return (
    <Screen
      isTabRoot
      title={t`Chat`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={SquarePen}
          label={t`New chat`}
          onPress={() => router.navigate('/conversations/new')}
        />
      }
    >
      {summaries && unsentMessages && (
        <CardList
          items={createItems(summaries, unsentMessages)}
          renderItem={({ summary, lastMessage }) => <ConversationRow summary={summary} lastMessage={lastMessage} />}
          getSearchText={({ summary }) => getConversationTitle(summary.conversation, referenceData)}
          footer={<ShowArchiveButton label={t`Show older project chats`} />}
          emptyState={
            <EmptyState
              icon={MessageCircle}
              title={t`No chats yet`}
              message={t`Start one with a colleague. When you get a job on a project, that project's chat shows here too.`}
            />
          }
        />
      )}
    </Screen>
  );
}
