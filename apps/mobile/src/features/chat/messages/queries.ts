import { findMissingNumber, type MessageRange } from '@groundworks/domain/chat/messageRanges';
import type { Member, Message } from '@groundworks/domain/chat/schemas';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../../database/openDatabase';
import { queryRecords } from '../../../database/queryRecords';
import { useLocalQuery } from '../../../database/useLocalQuery';
import { shareRecordsById } from '../../../database/useRecords';
import type { UserSession } from '../../../session/UserSession';
import { queryUnsentMessages } from '../queries';

export interface MessageWindow {
  range: MessageRange;
  /** In the server's order, followed by the unsent ones. */
  messages: Message[];
  /** The highest sequence number in the range that the phone lacks. */
  missingNumber: number | null;
}

async function queryMessageWindow(
  database: LocalDatabase,
  conversationId: string,
  range: MessageRange,
): Promise<MessageWindow> {
  // Read first, so that a message delivered between the two queries is in both results rather than in neither.
  const unsentMessages = await queryUnsentMessages(database);
  const sentMessages = await queryRecords(database, 'messages', [
    Q.where('conversation_id', conversationId),
    Q.where('sequence_number', range.isOpenEnded ? Q.gte(range.first) : Q.between(range.first, range.last)),
    Q.sortBy('sequence_number'),
  ]);
  const sentIds = new Set(sentMessages.map((message) => message.id));
  const storedNumbers = sentMessages.flatMap((message) => message.sequence_number ?? []);
  return {
    range,
    messages: [
      ...sentMessages,
      ...unsentMessages.filter((message) => message.conversation_id === conversationId && !sentIds.has(message.id)),
    ],
    missingNumber: findMissingNumber(range, storedNumbers),
  };
}

export function useMessageWindow(conversationId: string, range: MessageRange): MessageWindow | undefined {
  return useLocalQuery<MessageWindow>({
    key: [conversationId, range],
    tables: ['messages'],
    runQuery: (database) => queryMessageWindow(database, conversationId, range),
    keepsPreviousResult: true,
    shareStructure: (previous, next) => ({ ...next, messages: shareRecordsById(previous.messages, next.messages) }),
  });
}

/** Offline, the result is the first unread message among those that the phone holds. */
export async function queryFirstUnreadNumber(
  database: LocalDatabase,
  ownMember: Member,
  isOnline: boolean,
): Promise<number | null> {
  const readNumber = Math.max(ownMember.last_read_sequence_number, ownMember.joined_sequence_number);
  const isInConversation = Q.where('conversation_id', ownMember.conversation_id);

  if (isOnline && ownMember.unread?.count) {
    const nextMessageQuery = database
      .get('messages')
      .query(isInConversation, Q.where('sequence_number', readNumber + 1));
    if ((await nextMessageQuery.fetchCount()) === 0) return readNumber + 1;
  }

  const [message] = await queryRecords(database, 'messages', [
    isInConversation,
    Q.where('sequence_number', Q.gt(readNumber)),
    Q.where('sender_id', Q.notEq(ownMember.user_id)),
    Q.sortBy('sequence_number'),
    Q.take(1),
  ]);
  return message?.sequence_number ?? null;
}

/** Queues the read cursor, and recomputes `unread` as the server will. The cursor never moves backwards. */
export async function markMessageRead(
  { database, outbox }: UserSession,
  ownMember: Member,
  message: Message,
): Promise<void> {
  const cursorNumber = message.sequence_number ?? 0;
  const readNumber = Math.max(cursorNumber, ownMember.joined_sequence_number);
  const throughNumber = Math.max(readNumber, ownMember.unread?.through_sequence_number ?? 0);
  const ownMessageCount = await database
    .get('messages')
    .query(
      Q.where('conversation_id', ownMember.conversation_id),
      Q.where('sequence_number', Q.between(readNumber + 1, throughNumber)),
      Q.where('sender_id', ownMember.user_id),
    )
    .fetchCount();

  await outbox.updateRecord('members', ownMember.id, (storedMember) => {
    if (storedMember.last_read_sequence_number >= cursorNumber) return storedMember;
    return {
      ...storedMember,
      last_read_message_id: message.id,
      last_read_sequence_number: cursorNumber,
      unread: { count: throughNumber - readNumber - ownMessageCount, through_sequence_number: throughNumber },
    };
  });
}
