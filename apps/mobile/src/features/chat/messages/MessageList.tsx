import type { Message } from '@groundworks/domain/chat/schemas';
import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, type RefObject, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReferenceData } from '../../../session/ReferenceData';
import type { ConversationDetails } from '../queries';
import { createMessageItems } from './createMessageItems';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { MembersContext } from './MessageStatus';
import { useReadCursor } from './useReadCursor';
import { viewabilityConfig } from './viewabilityConfig';

const ESTIMATED_ROW_HEIGHT = 90;

interface MessageListProps {
  listRef: RefObject<LegendListRef | null>;
  details: ConversationDetails;
  messages: Message[];
  firstUnreadNumber: number | null;
  header: ReactElement;
  /** Scrolls to a new message when the user is at the end. */
  followsEnd: boolean;
  onNearEndChange: (isNearEnd: boolean) => void;
  onStartReached?: () => void;
  onEndReached: () => void;
}

export function MessageList({
  listRef,
  details,
  messages,
  firstUnreadNumber,
  header,
  followsEnd,
  onNearEndChange,
  ...edgeHandlers
}: MessageListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { time_zone: timeZone } = useReferenceData().company;
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const items = useMemo(
    () => createMessageItems(messages, firstUnreadNumber, timeZone),
    [messages, firstUnreadNumber, timeZone],
  );
  const [initialIndex] = useState(() => items.findIndex((item) => item.isFirstUnread));
  const visibleMessages = messages.filter((message) => visibleIds.includes(message.id));
  const selectedMessage = messages.find((message) => message.id === selectedId);
  const isDirect = details.conversation.kind === 'direct';

  useReadCursor(details.ownMember, visibleMessages);
  useEffect(() => listRef.current?.getState().listen('isNearEnd', onNearEndChange), [listRef, onNearEndChange]);

  return (
    <MembersContext value={details.members}>
      <KeyboardAwareLegendList
        {...edgeHandlers}
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.message.id}
        renderItem={({ item }) => <MessageRow {...item} isDirect={isDirect} onSelect={setSelectedId} />}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={header}
        initialScrollAtEnd={initialIndex === -1}
        initialScrollIndex={initialIndex === -1 ? undefined : { index: initialIndex, viewPosition: 0 }}
        alignItemsAtEnd
        maintainScrollAtEnd={followsEnd}
        maintainVisibleContentPosition
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={({ viewableItems }) => setVisibleIds(viewableItems.map((token) => token.key))}
        onReady={() => onNearEndChange(listRef.current?.getState().isNearEnd ?? true)}
        keyboardOffset={insets.bottom}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        style={styles.list}
      />
      {selectedMessage && (
        <MessageSheet message={selectedMessage} members={details.members} onClose={() => setSelectedId(null)} />
      )}
    </MembersContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
