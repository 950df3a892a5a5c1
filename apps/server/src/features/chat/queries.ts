import { type Conversation, type Member, type Message, MESSAGE_PAGE_SIZE } from '@groundworks/domain/chat/schemas';
import type { List } from '@groundworks/domain/common/lists';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import * as v from 'valibot';
import type { DB } from '../../database/generatedTableTypes';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { decodeCursor, encodeCursor } from '../../http/cursors';
import { NotFoundError } from '../../http/HttpError';
import { selectAttachmentJson } from '../attachments/selectAttachmentJson';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const SequenceNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_POSTGRES_INTEGER));
const MessageCursorSchema = v.object({ before: SequenceNumberSchema });

/** A subquery that gives 0 for a conversation without messages. */
export function selectLatestSequenceNumber(
  scope: TenantScope,
  conversationId: string | Expression<string>,
): RawBuilder<number> {
  return sql`coalesce((
    SELECT sequence_number FROM messages
    WHERE company_id = ${scope.companyId} AND conversation_id = ${conversationId}
    ORDER BY sequence_number DESC LIMIT 1
  ), 0)`;
}

/** Sequence numbers have no gaps, so only the actor's own messages after the read cursor need counting. */
function selectUnreadJson(scope: ActorScope): RawBuilder<Member['unread']> {
  const latestNumber = selectLatestSequenceNumber(scope, sql.ref('members.conversation_id'));
  const readNumber = sql`greatest(members.last_read_sequence_number, members.joined_sequence_number)`;
  const ownMessageCount = sql`(
    SELECT count(*) FROM messages
    WHERE company_id = ${scope.companyId} AND conversation_id = members.conversation_id
      AND sender_id = ${scope.userId} AND sequence_number > ${readNumber}
  )`;
  return sql`CASE WHEN members.user_id = ${scope.userId} THEN json_build_object(
    'count', ${latestNumber} - ${readNumber} - ${ownMessageCount},
    'through_sequence_number', ${latestNumber}
  ) END`;
}

export function selectOwnConversationIds(
  scope: ActorScope,
): SelectQueryBuilder<DB, 'members', { conversation_id: string }> {
  return scope.transaction
    .selectFrom('members')
    .select('conversation_id')
    .where('company_id', '=', scope.companyId)
    .where('user_id', '=', scope.userId);
}

export function selectConversations(scope: TenantScope): SelectQueryBuilder<DB, 'conversations', Conversation> {
  return scope.transaction.selectFrom('conversations').selectAll().where('company_id', '=', scope.companyId);
}

export function selectOwnConversations(scope: ActorScope): SelectQueryBuilder<DB, 'conversations', Conversation> {
  return selectConversations(scope).where('id', 'in', selectOwnConversationIds(scope));
}

/** Answers 404 unless the actor is a member, whatever the actor's role. */
export async function getOwnConversation(scope: ActorScope, id: string): Promise<Conversation> {
  const conversation = await selectOwnConversations(scope).where('id', '=', id).executeTakeFirst();
  if (!conversation) throw new NotFoundError('conversation', id);
  return conversation;
}

export function insertConversation(
  scope: TenantScope,
  values: Pick<Conversation, 'kind'> & Partial<Conversation>,
): Promise<Conversation> {
  return scope.transaction
    .insertInto('conversations')
    .values({ ...values, company_id: scope.companyId, created_at: scope.now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectMembers(scope: ActorScope): SelectQueryBuilder<DB, 'members', Member> {
  return scope.transaction
    .selectFrom('members')
    .selectAll()
    .select(selectUnreadJson(scope).as('unread'))
    .where('company_id', '=', scope.companyId);
}

export async function getOwnMember(scope: ActorScope, conversationId: string): Promise<Member> {
  const member = await selectMembers(scope)
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', scope.userId)
    .executeTakeFirst();
  if (!member) throw new NotFoundError('conversation', conversationId);
  return member;
}

export function selectMessages(
  scope: TenantScope,
): SelectQueryBuilder<DB, 'messages', Message & { sequence_number: number }> {
  return scope.transaction
    .selectFrom('messages')
    .selectAll()
    .select(selectAttachmentJson('messages').as('attachment'))
    .where('company_id', '=', scope.companyId);
}

export async function listMessages(
  scope: ActorScope,
  conversationId: string,
  { cursor, before_sequence_number = MAX_POSTGRES_INTEGER }: { cursor: string; before_sequence_number?: number },
): Promise<List<Message>> {
  await getOwnConversation(scope, conversationId);
  const before = cursor === '' ? before_sequence_number : decodeCursor(MessageCursorSchema, cursor).before;
  const items = await selectMessages(scope)
    .where('conversation_id', '=', conversationId)
    .where('sequence_number', '<', before)
    .orderBy('sequence_number', 'desc')
    .limit(MESSAGE_PAGE_SIZE)
    .execute();

  const oldestNumber = items.at(-1)?.sequence_number ?? 1;
  return { items, next_cursor: oldestNumber > 1 ? encodeCursor({ before: oldestNumber }) : null };
}
