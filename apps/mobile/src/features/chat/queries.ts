import type { Conversation, Member, Message } from '@groundworks/domain/chat/schemas';
import { type Model, Q } from '@nozbe/watermelondb';
import { useEffect, useState } from 'react';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecord, queryRecords } from '../../database/queryRecords';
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

/** The server's count covers messages that the phone may lack. The phone holds every later one. */
async function countUnreadMessages(database: LocalDatabase, ownMember: Member): Promise<number> {
  const laterCount = await database
    .get('messages')
    .query(
      Q.where('conversation_id', ownMember.conversation_id),
      Q.where('sequence_number', Q.gt(ownMember.unread?.through_sequence_number ?? 0)),
      Q.where('sender_id', Q.notEq(ownMember.user_id)),
    )
    .fetchCount();
  return (ownMember.unread?.count ?? 0) + laterCount;
}

async function querySummary(
  database: LocalDatabase,
  conversation: Conversation,
  ownMember: Member,
): Promise<ConversationSummary> {
  const unreadCount = await countUnreadMessages(database, ownMember);
  const [latestMessage] = await queryRecords(database, 'messages', [
    Q.where('conversation_id', conversation.id),
    Q.where('sequence_number', Q.gt(0)),
    Q.sortBy('sequence_number', Q.desc),
    Q.take(1),
  ]);
  return { id: conversation.id, conversation, ownMember, latestMessage, unreadCount };
}

function getChangedConversationId({ record }: { record: Model }): string {
  // _getRaw is the getter behind the @field decorator.
  return record.table === 'conversations' ? record.id : String(record._getRaw('conversation_id'));
}

/** A cache from which a write evicts only the conversation that it concerns. */
function useSummaryCache(): Map<string, Promise<ConversationSummary>> {
  const { database } = useSession();
  const [summariesById] = useState(() => new Map<string, Promise<ConversationSummary>>());

  useEffect(() => {
    const subscription = database.withChangesForTables(CHAT_TABLES).subscribe((changes) => {
      changes?.forEach((change) => summariesById.delete(getChangedConversationId(change)));
    });
    return () => {
      subscription.unsubscribe();
      summariesById.clear();
    };
  }, [database, summariesById]);

  return summariesById;
}

/** A new message runs the same few queries, however many conversations there are. */
export function useConversationSummaries(): ConversationSummary[] | undefined {
  const { userId } = useSession();
  const summariesById = useSummaryCache();

  async function querySummaries(database: LocalDatabase): Promise<ConversationSummary[]> {
    const conversations = await queryRecords(database, 'conversations');
    const ownMembers = await queryRecords(database, 'members', [Q.where('user_id', userId)]);
    const membersByConversationId = new Map(ownMembers.map((member) => [member.conversation_id, member]));
    for (const conversation of conversations) {
      const ownMember = membersByConversationId.get(conversation.id);
      if (ownMember && !summariesById.has(conversation.id)) {
        summariesById.set(conversation.id, querySummary(database, conversation, ownMember));
      }
    }
    return Promise.all([...summariesById.values()]);
  }

  return useLocalQuery({
    key: userId,
    tables: CHAT_TABLES,
    // A reader excludes writers, so no summary is cached from records that have changed since they were read.
    runQuery: (database) => database.read(() => querySummaries(database)),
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
      const conversation = await queryRecord(database, 'conversations', conversationId);
      const members = await queryRecords(database, 'members', [Q.where('conversation_id', conversationId)]);
      const ownMember = members.find((member) => member.user_id === userId);
      if (!conversation || !ownMember) return null;
      return { ...(await querySummary(database, conversation, ownMember)), members };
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
