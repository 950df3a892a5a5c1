import type { Conversation, Member, Message } from '@groundworks/domain/chat/schemas';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryMessageSummaries } from '../../database/queryMessageSummaries';
import { queryRecords } from '../../database/queryRecords';
import type { LocalTable } from '../../database/tables';
import { useLocalQuery } from '../../database/useLocalQuery';
import { shareRecordsById, useRecords } from '../../database/useRecords';
import { useSession } from '../../session/SessionContext';

const CHAT_TABLES: LocalTable[] = ['conversations', 'members', 'messages'];

/** One conversation as the signed-in user sees it. */
export interface ConversationSummary {
  id: string;
  conversation: Conversation;
  ownMember: Member;
  /** The latest message that both the server and the phone have. */
  latestMessage: Message | undefined;
  unreadCount: number;
}

/** Leaves out a conversation that `ownMembers` has no record for. */
async function querySummaries(
  database: LocalDatabase,
  conversations: Conversation[],
  ownMembers: Member[],
): Promise<ConversationSummary[]> {
  const conversationsById = new Map(conversations.map((conversation) => [conversation.id, conversation]));
  const membersByConversationId = new Map(ownMembers.map((member) => [member.conversation_id, member]));
  const messageSummaries = await queryMessageSummaries(database, ownMembers);

  return messageSummaries.flatMap(({ conversation_id: id, latest_message, later_message_count }) => {
    const conversation = conversationsById.get(id);
    const ownMember = membersByConversationId.get(id);
    if (!conversation || !ownMember) return [];
    // The server's count covers messages that the phone may lack. The phone holds every later one.
    const unreadCount = (ownMember.unread?.count ?? 0) + later_message_count;
    return { id, conversation, ownMember, latestMessage: latest_message ?? undefined, unreadCount };
  });
}

/** Runs three queries, however many conversations there are. */
export function useConversationSummaries(): ConversationSummary[] | undefined {
  const { userId } = useSession();
  return useLocalQuery({
    key: userId,
    tables: CHAT_TABLES,
    async runQuery(database): Promise<ConversationSummary[]> {
      const conversations = await queryRecords(database, 'conversations');
      const ownMembers = await queryRecords(database, 'members', [Q.where('user_id', userId)]);
      return querySummaries(database, conversations, ownMembers);
    },
    shareStructure: shareRecordsById,
  });
}

export function useTotalUnreadCount(): number {
  return useConversationSummaries()?.reduce((total, summary) => total + summary.unreadCount, 0) ?? 0;
}

export interface ConversationDetails extends ConversationSummary {
  members: Member[];
}

/** Returns undefined while loading, and null when the user is not a member as far as the phone knows. */
export function useConversationDetails(conversationId: string): ConversationDetails | null | undefined {
  const { userId } = useSession();
  return useLocalQuery({
    key: [conversationId, userId],
    tables: CHAT_TABLES,
    async runQuery(database): Promise<ConversationDetails | null> {
      const conversations = await queryRecords(database, 'conversations', [Q.where('id', conversationId)]);
      const members = await queryRecords(database, 'members', [Q.where('conversation_id', conversationId)]);
      const ownMembers = members.filter((member) => member.user_id === userId);
      const [summary] = await querySummaries(database, conversations, ownMembers);
      return summary ? { ...summary, members } : null;
    },
  });
}

/** Returns undefined while loading, and null for a non-member. */
export function useProjectConversationId(projectId: string): string | null | undefined {
  const conversations = useRecords('conversations', [Q.where('project_id', projectId)]);
  return conversations && (conversations[0]?.id ?? null);
}

export function useDirectConversationId(otherUserId: string | undefined): string | undefined {
  const conversations = useRecords('conversations', [Q.where('project_id', null)]);
  return conversations?.find(({ direct_user_ids }) => direct_user_ids?.some((id) => id === otherUserId))?.id;
}

/** Returns the unsent messages of every conversation, in the order in which they were queued. */
export async function queryUnsentMessages(database: LocalDatabase): Promise<Message[]> {
  const entryIds = await database.get('outbox_entries').query(Q.sortBy('queue_index')).fetchIds();
  const messages = await queryRecords(database, 'messages', [Q.where('id', Q.oneOf(entryIds))]);
  return messages.sort((first, second) => entryIds.indexOf(first.id) - entryIds.indexOf(second.id));
}

export function useUnsentMessages(): Message[] | undefined {
  return useLocalQuery({ key: null, tables: ['messages'], runQuery: queryUnsentMessages });
}
