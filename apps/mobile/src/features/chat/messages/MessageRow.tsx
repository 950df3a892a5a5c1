import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { useReferenceData } from '../../../session/ReferenceData';
import { Text } from '../../../ui/Text';
import { contentWidth, PRESSED_OPACITY, radius, spacing, useColors } from '../../../ui/theme';
import { AttachmentPreview } from '../../attachments/AttachmentPreview';
import type { MessageItem } from './createMessageItems';
import { MessageStatus } from './MessageStatus';
import { MessageText } from './MessageText';

/** The alpha channel that is appended to the primary colour for the border of an own message. */
const OWN_BORDER_ALPHA = '55';

function DaySeparator({ date }: { date: string }): ReactNode {
  const { formatRelativeDate } = useFormatters();
  return (
    <Text role="heading" variant="detail" color="textMuted" style={styles.daySeparator}>
      {formatRelativeDate(date)}
    </Text>
  );
}

function UnreadSeparator(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const line = <View style={[styles.line, { backgroundColor: colors.danger }]} />;
  return (
    <View style={styles.unreadSeparator}>
      {line}
      <Text role="heading" variant="detailLabel" color="danger">{t`Unread messages`}</Text>
      {line}
    </View>
  );
}

interface MessageRowProps extends MessageItem {
  isDirect: boolean;
  onSelect: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  separatorDate,
  isFirstUnread,
  startsGroup,
  isDirect,
  onSelect,
}: MessageRowProps): ReactNode {
  const colors = useColors();
  const { currentUser, usersById } = useReferenceData();
  const isOwn = message.sender_id === currentUser.id;
  const bubbleStyle = isOwn
    ? [styles.ownBubble, { backgroundColor: colors.warningSurface, borderColor: colors.primary + OWN_BORDER_ALPHA }]
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const selectMessage = (): void => onSelect(message.id);

  return (
    <View style={styles.row}>
      {separatorDate !== null && <DaySeparator date={separatorDate} />}
      {isFirstUnread && <UnreadSeparator />}
      {/* An accessible bubble would hide its links and attachment from screen readers, which use the status button. */}
      <Pressable
        accessible={false}
        onPress={selectMessage}
        onLongPress={selectMessage}
        style={({ pressed }) => [styles.bubble, bubbleStyle, pressed && { opacity: PRESSED_OPACITY }]}
      >
        {startsGroup && !isOwn && !isDirect && (
          <Text variant="detailLabel" color="textMuted">
            {usersById.get(message.sender_id)?.name}
          </Text>
        )}
        {message.body !== '' && <MessageText text={message.body} />}
        {message.attachment && <AttachmentPreview attachment={message.attachment} onLongPress={selectMessage} />}
        <MessageStatus message={message} isOwn={isOwn} isDirect={isDirect} onPress={selectMessage} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...contentWidth, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  daySeparator: { textAlign: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  unreadSeparator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  line: { flex: 1, height: 1 },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  ownBubble: { alignSelf: 'flex-end' },
});
