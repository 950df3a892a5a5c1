import { addNewerPage, addOlderPage, getInitialRange } from '@groundworks/domain/chat/messageRanges';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { contentWidth, spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import type { ConversationDetails } from '../queries';
import { UnreadBadge } from '../UnreadBadge';
import { MessageList } from './MessageList';
import { MissingMessagesLoader } from './MissingMessagesLoader';
import { useMessageWindow } from './queries';

/** More messages than this, arriving together, may not fit on the screen. */
const MAX_FOLLOWED_MESSAGE_COUNT = 3;

export type StartPosition = 'firstUnread' | 'latest';

export interface MessagePagerHandle {
  showLatestMessage: () => void;
}

interface MessagePagerProps {
  details: ConversationDetails;
  firstUnreadNumber: number | null;
  /** Asks the parent to mount a new pager at `position`. */
  onRestart: (position: StartPosition) => void;
  ref: Ref<MessagePagerHandle>;
}

/** Calls `onBacklog` when many unread messages arrive together, as they do after a time without coverage. */
function useBacklogEffect(unreadCount: number, onBacklog: () => void): void {
  const previousCount = useRef(unreadCount);
  useEffect(() => {
    if (unreadCount - previousCount.current > MAX_FOLLOWED_MESSAGE_COUNT) onBacklog();
    previousCount.current = unreadCount;
  });
}

/** Holds the range of messages in the list, which starts as one page and grows as the user scrolls. */
export function MessagePager({ details, firstUnreadNumber, onRestart, ref }: MessagePagerProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { ownMember, latestMessage, unreadCount } = details;
  const latestNumber = Math.max(ownMember.unread?.through_sequence_number ?? 0, latestMessage?.sequence_number ?? 0);
  const [range, setRange] = useState(() => getInitialRange(latestNumber, firstUnreadNumber));
  const [isNearEnd, setIsNearEnd] = useState(true);
  const listRef = useRef<LegendListRef>(null);
  const messageWindow = useMessageWindow(details.id, range);
  const isAtLatest = range.isOpenEnded && isNearEnd;

  function showLatestMessage(): void {
    if (range.isOpenEnded && listRef.current) void listRef.current.scrollToEnd({ animated: true });
    else onRestart('latest');
  }
  useImperativeHandle(ref, () => ({ showLatestMessage }));
  useBacklogEffect(unreadCount, () => {
    const isFollowingEnd = listRef.current?.getState().isWithinMaintainScrollAtEndThreshold ?? true;
    if (range.isOpenEnded && isFollowingEnd) onRestart('firstUnread');
  });

  if (!messageWindow) return null;
  const { messages, missingNumber, range: loadedRange } = messageWindow;
  const isComplete = missingNumber === null;
  // The list takes its start position when it mounts, so it waits for the first unread message.
  const hasStartMessage = messages.some(
    (message) => firstUnreadNumber === null || message.sequence_number === firstUnreadNumber,
  );
  // Its height is constant, so that starting to load moves no message.
  const header = (
    <View style={styles.header}>
      {!isComplete && <MissingMessagesLoader conversationId={details.id} missingNumber={missingNumber} />}
    </View>
  );
  const emptyState = (
    <EmptyState icon={MessageCircle} title={t`No messages yet`} message={t`Write the first one below.`} />
  );

  return (
    <>
      {!hasStartMessage && <View style={styles.empty}>{isComplete ? emptyState : header}</View>}
      {hasStartMessage && (
        <MessageList
          listRef={listRef}
          details={details}
          messages={messages}
          firstUnreadNumber={firstUnreadNumber}
          header={header}
          followsEnd={loadedRange.isOpenEnded}
          onNearEndChange={setIsNearEnd}
          onStartReached={isComplete ? () => setRange(addOlderPage(loadedRange)) : undefined}
          onEndReached={() => setRange(addNewerPage(loadedRange, latestNumber))}
        />
      )}
      {!isAtLatest && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.latestButton}>
          <UnreadBadge count={unreadCount} />
          <IconButton
            variant="outlined"
            icon={ChevronsDown}
            label={t`Go to the latest message`}
            onPress={showLatestMessage}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...contentWidth, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  empty: { flex: 1, justifyContent: 'center' },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md, alignItems: 'center', gap: spacing.xs },
});
