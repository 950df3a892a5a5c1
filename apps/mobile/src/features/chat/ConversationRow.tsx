import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import type { Attachment } from '@groundworks/domain/attachments/schemas';
import type { Message } from '@groundworks/domain/chat/schemas';
import { getLocalDate } from '@groundworks/domain/common/dates';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { Avatar, IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { getConversationTitle } from './getConversationTitle';
import { getFirstName } from './getFirstName';
import { isDraftEmpty, useMessageDraft } from './messages/useMessageDraft';
import type { ConversationSummary } from './queries';
import { UnreadBadge } from './UnreadBadge';

interface ConversationRowProps {
  summary: ConversationSummary;
  /** The latest message, sent or not. */
  lastMessage: Message | undefined;
}

function usePreviewText({ summary, lastMessage }: ConversationRowProps): string {
  const { t } = useLingui();
  const { currentUser, usersById } = useReferenceData();
  const { draft } = useMessageDraft(summary.id);

  function describeContent(body: string, attachment: Attachment | null | undefined): string {
    if (body !== '' || !attachment) return body.replace(/\s+/g, ' ');
    return isImageMime(attachment.mime) ? t`Photo` : attachment.file_name;
  }

  if (!isDraftEmpty(draft)) return `${t`Draft`}: ${describeContent(draft.body.trim(), draft.attachments[0])}`;
  if (!lastMessage) {
    return summary.ownMember.unread?.through_sequence_number ? t`Open to load the messages` : t`No messages yet`;
  }

  const content = describeContent(lastMessage.body, lastMessage.attachment);
  if (lastMessage.sender_id === currentUser.id) return `${t`You`}: ${content}`;
  const sender = usersById.get(lastMessage.sender_id);
  if (summary.conversation.kind === 'direct' || !sender) return content;
  return `${getFirstName(sender)}: ${content}`;
}

function MessageTime({ message }: { message: Message }): ReactNode {
  const { company } = useReferenceData();
  const { formatTime, formatDate } = useFormatters();
  const today = useToday();
  if (message.sequence_number === null) return <OutboxBadge recordId={message.id} />;

  const date = getLocalDate(message.created_at, company.time_zone);
  return (
    <Text variant="detail" color="textMuted">
      {date === today ? formatTime(message.created_at) : formatDate(date)}
    </Text>
  );
}

export const ConversationRow = memo(function ConversationRow({
  summary,
  lastMessage,
}: ConversationRowProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { conversation, ownMember, unreadCount } = summary;
  const title = getConversationTitle(conversation, useReferenceData());
  const previewText = usePreviewText({ summary, lastMessage });
  const tilesByKind = {
    direct: <Avatar name={title} />,
    group: <IconTile icon={Users} />,
    project: <IconTile icon={HardHat} tone="warning" />,
  };

  return (
    <ListRow
      title={title}
      leading={tilesByKind[conversation.kind]}
      trailing={
        <View style={styles.trailing}>
          {lastMessage && <MessageTime message={lastMessage} />}
          <View style={styles.indicators}>
            {ownMember.muted && <BellOff size={18} color={colors.textMuted} />}
            <UnreadBadge count={unreadCount} />
          </View>
        </View>
      }
      statusLabel={[previewText, ownMember.muted && t`Muted`, unreadCount > 0 && t`${unreadCount} unread`]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/conversations/${conversation.id}`)}
    >
      <Text variant="detail" color={unreadCount > 0 ? 'text' : 'textMuted'} numberOfLines={2}>
        {previewText}
      </Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  trailing: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
