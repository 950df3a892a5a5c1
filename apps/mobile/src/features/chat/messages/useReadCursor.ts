import type { Member, Message } from '@groundworks/domain/chat/schemas';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';
import { markMessageRead } from './queries';

function useIsInForeground(): boolean {
  const { appLifecycle } = useDependencies();
  const subscribe = useCallback((listener: () => void) => appLifecycle.subscribeToForeground(listener), [appLifecycle]);
  return useSyncExternalStore(subscribe, () => appLifecycle.isInForeground());
}

/** Moves the read cursor to the last of `visibleMessages`, while the screen is focused in the foreground. */
export function useReadCursor(ownMember: Member, visibleMessages: Message[]): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const { mutate } = useMutation({ mutationFn: (message: Message) => markMessageRead(session, ownMember, message) });

  // An own message never moves the cursor: it may be numbered after messages that the phone has not pulled yet.
  const lastUnreadMessage = visibleMessages
    .filter((message) => message.sender_id !== ownMember.user_id)
    .filter((message) => (message.sequence_number ?? 0) > ownMember.last_read_sequence_number)
    .at(-1);

  useEffect(() => {
    if (lastUnreadMessage && isFocused && isInForeground) mutate(lastUnreadMessage);
  }, [lastUnreadMessage, isFocused, isInForeground, mutate]);
}
