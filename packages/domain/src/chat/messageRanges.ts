import { MESSAGE_PAGE_SIZE } from './schemas';

/** How many earlier messages are loaded above the first unread one. */
const CONTEXT_MESSAGE_COUNT = 20;

/** How many messages reaching either end of the list adds, which is a few screens. */
const SCROLL_PAGE_SIZE = 25;

/** The sequence numbers that a conversation screen shows, inclusive. Each of them exists on the server. */
export interface MessageRange {
  first: number;
  last: number;
  /** Also covers the messages that arrive after `last`. */
  isOpenEnded: boolean;
}

/** Returns one page: the latest, or an earlier one when the first unread message needs that. */
export function getInitialRange(latestNumber: number, firstUnreadNumber: number | null): MessageRange {
  const latestPageStart = latestNumber - MESSAGE_PAGE_SIZE + 1;
  const unreadPageStart = (firstUnreadNumber ?? Infinity) - CONTEXT_MESSAGE_COUNT;
  const first = Math.max(1, Math.min(latestPageStart, unreadPageStart));
  const last = Math.min(latestNumber, first + MESSAGE_PAGE_SIZE - 1);
  return { first, last, isOpenEnded: last === latestNumber };
}

export function addOlderPage(range: MessageRange): MessageRange {
  return { ...range, first: Math.max(1, range.first - SCROLL_PAGE_SIZE) };
}

/** The list follows the end of an open-ended range, so the range opens only in a step that adds no page. */
export function addNewerPage(range: MessageRange, latestNumber: number): MessageRange {
  if (range.isOpenEnded || range.last >= latestNumber) return { ...range, isOpenEnded: true };
  return { ...range, last: Math.min(latestNumber, range.last + SCROLL_PAGE_SIZE) };
}

/** Returns the highest sequence number that the range needs and `storedNumbers`, in ascending order, lacks. */
export function findMissingNumber(range: MessageRange, storedNumbers: number[]): number | null {
  const storedNumberSet = new Set(storedNumbers);
  for (let number = Math.max(range.last, storedNumbers.at(-1) ?? 0); number >= range.first; number--) {
    if (!storedNumberSet.has(number)) return number;
  }
  return null;
}
