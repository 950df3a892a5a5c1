import { type Conversation, type Member, type Message, MESSAGE_PAGE_SIZE } from '@groundworks/domain/chat/schemas';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { SyncSource, VersionRange } from '../../database/SyncSource';
import type { Actor, ActorScope } from '../../database/transactions';
import {
  selectConversations,
  selectMembers,
  selectMessages,
  selectOwnConversationIds,
  selectOwnConversations,
} from './queries';

type ConversationIdQuery = SelectQueryBuilder<DB, 'members', { conversation_id: string }>;

function selectJoinedConversationIds(scope: ActorScope, range: VersionRange): ConversationIdQuery {
  return selectOwnConversationIds(scope)
    .where('joined_sync_version', '>', range.afterVersion)
    .where('joined_sync_version', '<=', range.throughVersion);
}

/** Reads one page of index entries for each conversation, however long its history. Closed projects are left out. */
function filterLatestMessages(scope: ActorScope, conversationIds: ConversationIdQuery): Expression<SqlBool> {
  return sql`messages.id = ANY(ARRAY(
    SELECT latest_messages.id
    FROM conversations
    LEFT JOIN projects ON projects.company_id = conversations.company_id AND projects.id = conversations.project_id
    CROSS JOIN LATERAL (
      SELECT id FROM messages
      WHERE company_id = conversations.company_id AND conversation_id = conversations.id
      ORDER BY sequence_number DESC LIMIT ${MESSAGE_PAGE_SIZE}
    ) AS latest_messages
    WHERE conversations.company_id = ${scope.companyId} AND conversations.id IN ${conversationIds}
      AND projects.status IS DISTINCT FROM 'closed'
  ))`;
}

/** The subquery is null for a non-member. Messages from more than a page before joining load on demand. */
function selectSyncedMessages(scope: ActorScope): ReturnType<typeof selectMessages> {
  return selectMessages(scope).where(
    sql<boolean>`sequence_number > (
      SELECT joined_sequence_number - ${MESSAGE_PAGE_SIZE} FROM members
      WHERE company_id = ${scope.companyId} AND conversation_id = messages.conversation_id AND user_id = ${scope.userId}
    )`,
  );
}

function redactMember(member: Member, actor: Actor): Member {
  return member.user_id === actor.userId
    ? member
    : { ...member, muted: undefined, mute_updated_at: undefined, unread: undefined };
}

export const conversationSyncSource: SyncSource<Conversation> = {
  selectVisible: selectOwnConversations,
  accessGrant: {
    table: 'members',
    queryGrantedRecords: (scope, range) =>
      selectConversations(scope).where('id', 'in', selectJoinedConversationIds(scope, range)).execute(),
  },
};

export const memberSyncSource: SyncSource<Member> = {
  selectVisible: (scope) => selectMembers(scope).where('conversation_id', 'in', selectOwnConversationIds(scope)),
  redactRecord: redactMember,
  accessGrant: {
    table: 'members',
    queryGrantedRecords: (scope, range) =>
      selectMembers(scope).where('conversation_id', 'in', selectJoinedConversationIds(scope, range)).execute(),
  },
};

export const messageSyncSource: SyncSource<Message> = {
  selectVisible: selectSyncedMessages,
  selectReadable: (scope) => selectMessages(scope).where('conversation_id', 'in', selectOwnConversationIds(scope)),
  getInitialFilter: (_windowStartDate, scope) => filterLatestMessages(scope, selectOwnConversationIds(scope)),
  accessGrant: {
    table: 'members',
    queryGrantedRecords: (scope, range) =>
      selectMessages(scope)
        .where(filterLatestMessages(scope, selectJoinedConversationIds(scope, range)))
        .execute(),
  },
};
