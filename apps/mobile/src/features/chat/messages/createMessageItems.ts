import type { Message } from '@groundworks/domain/chat/schemas';
import { getLocalDate } from '@groundworks/domain/common/dates';

export interface MessageItem {
  message: Message;
  /** Set on the first message of a day. */
  separatorDate: string | null;
  isFirstUnread: boolean;
  /** True for the first of one sender's consecutive messages. */
  startsGroup: boolean;
}

export function createMessageItems(
  messages: Message[],
  firstUnreadNumber: number | null,
  timeZone: string,
): MessageItem[] {
  let latestDate = '';
  return messages.map((message, index) => {
    // An unsent message has the time of the phone's clock, which may be behind.
    const date = getLocalDate(message.created_at, timeZone);
    const separatorDate = date > latestDate ? date : null;
    latestDate = separatorDate ?? latestDate;

    const isFirstUnread = firstUnreadNumber !== null && message.sequence_number === firstUnreadNumber;
    const hasNewSender = message.sender_id !== messages[index - 1]?.sender_id;
    return {
      message,
      separatorDate,
      isFirstUnread,
      startsGroup: hasNewSender || isFirstUnread || separatorDate !== null,
    };
  });
}
