import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../../session/SessionContext';
import { useIsOnline } from '../../../sync/useSyncStatus';
import { useColors } from '../../../ui/theme';
import { useVisibleConversation } from '../../notifications/useVisibleConversation';
import type { ConversationDetails } from '../queries';
import { Composer } from './Composer';
import { MessagePager, type MessagePagerHandle, type StartPosition } from './MessagePager';
import { queryFirstUnreadNumber } from './queries';

interface ConversationViewProps {
  details: ConversationDetails;
  /** Shown above the composer. */
  banner?: ReactNode;
}

/** The messages and the composer. The parent keeps the bottom safe area clear below it. */
export function ConversationView({ details, banner }: ConversationViewProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { database } = useSession();
  const isOnline = useIsOnline();
  const viewId = useId();
  const pagerRef = useRef<MessagePagerHandle>(null);
  const [start, setStart] = useState<{ key: number; position: StartPosition }>({ key: 0, position: 'firstUnread' });
  useVisibleConversation(useIsFocused() ? details.id : null);

  // Read once for each start, so that the "Unread messages" line stays where it is while the user reads.
  const { data: firstUnreadNumber } = useQuery({
    queryKey: ['first-unread-number', viewId, start.key],
    queryFn: () => (start.position === 'latest' ? null : queryFirstUnreadNumber(database, details.ownMember, isOnline)),
    staleTime: 'static',
    throwOnError: true,
  });

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.fill}>
        {firstUnreadNumber !== undefined && (
          <MessagePager
            key={start.key}
            ref={pagerRef}
            details={details}
            firstUnreadNumber={firstUnreadNumber}
            onRestart={(position) => setStart({ key: start.key + 1, position })}
          />
        )}
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor: colors.surface }}>
        {banner}
        <Composer conversation={details.conversation} onSend={() => pagerRef.current?.showLatestMessage()} />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
