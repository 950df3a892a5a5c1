import { type Conversation, type Member, type Message, MESSAGE_PAGE_SIZE } from '@groundworks/domain/chat/schemas';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { SyncSource, VersionRange } from '../../database/SyncSource';
import type { Actor, ActorScope } from '../../database/transactions';
import { selectProjects } from '../projects/queries';
import { selectArchivedProjectIds } from '../projects/selectArchivedProjects';
import {
  selectConversations,
  selectMembers,
  selectMessages,
  selectOwnConversationIds,
  selectOwnConversations,
} from './queries';

type ConversationIdQuery = SelectQueryBuilder<DB, 'members', { conversation_id: string }>;

function selectProjectConversationIds(scope: ActorScope, projectIds: Expression<{ id: string }>): Expression<unknown> {
  return sql`(SELECT id FROM conversations WHERE company_id = ${scope.companyId} AND project_id IN ${projectIds})`;
}

/** The actor's conversations that the phone may lack: just joined, or of a project that an edit took out of the archive. */
function selectGrantedConversationIds(scope: ActorScope, range: VersionRange): ConversationIdQuery {
  const versionRange = sql`BETWEEN ${range.afterVersion + 1} AND ${range.throughVersion}`;
  const editedProjectIds = selectProjects(scope)
    .where(sql<boolean>`sync_version ${versionRange}`)
    .clearSelect()
    .select('id');
  return selectOwnConversationIds(scope).where(
    sql<boolean>`(
      joined_sync_version ${versionRange} OR conversation_id IN ${selectProjectConversationIds(scope, editedProjectIds)}
    )`,
  );
}

function selectArchivedConversationIds(scope: ActorScope): Expression<unknown> {
  return selectProjectConversationIds(scope, selectArchivedProjectIds(scope));
}

/** An archived project's conversation is in a first pull only when its latest message is within the window. */
function filterCurrentConversations(windowStartDate: string, scope: ActorScope): Expression<SqlBool> {
  return sql`(id NOT IN ${selectArchivedConversationIds(scope)} OR ${windowStartDate}::date <= (
    SELECT created_at FROM messages WHERE company_id = ${scope.companyId} AND conversation_id = conversations.id
    ORDER BY sequence_number DESC LIMIT 1
  ))`;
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
  getInitialFilter: filterCurrentConversations,
  accessGrant: {
    tables: ['members', 'projects'],
    queryGrantedRecords: (scope, range) =>
      selectConversations(scope).where('id', 'in', selectGrantedConversationIds(scope, range)).execute(),
  },
};

export const memberSyncSource: SyncSource<Member> = {
  selectVisible: (scope) => selectMembers(scope).where('conversation_id', 'in', selectOwnConversationIds(scope)),
  redactRecord: redactMember,
  getInitialFilter: (_windowStartDate, scope) => sql`conversation_id NOT IN ${selectArchivedConversationIds(scope)}`,
  accessGrant: {
    tables: ['members', 'projects'],
    queryGrantedRecords: (scope, range) =>
      selectMembers(scope).where('conversation_id', 'in', selectGrantedConversationIds(scope, range)).execute(),
  },
};

export const messageSyncSource: SyncSource<Message> = {
  selectVisible: selectSyncedMessages,
  selectReadable: (scope) => selectMessages(scope).where('conversation_id', 'in', selectOwnConversationIds(scope)),
  getInitialFilter: (_windowStartDate, scope) => filterLatestMessages(scope, selectOwnConversationIds(scope)),
  accessGrant: {
    tables: ['members', 'projects'],
    queryGrantedRecords: (scope, range) =>
      selectMessages(scope)
        .where(filterLatestMessages(scope, selectGrantedConversationIds(scope, range)))
        .execute(),
  },
};
