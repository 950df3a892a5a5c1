import { type Member, MessageSchema } from '@groundworks/domain/chat/schemas';
import { IdSchema } from '@groundworks/domain/common/fields';
import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import type { LocalDatabase } from './openDatabase';

const MessageSummarySchema = v.object({
  conversation_id: v.string(),
  /** The latest message that both the server and the phone have. */
  latest_message: v.nullable(v.pipe(v.string(), v.parseJson(), MessageSchema)),
  /** The other members' messages after those that the member record's `unread` covers. */
  later_message_count: v.number(),
});
type MessageSummary = v.InferOutput<typeof MessageSummarySchema>;

/** The values are validated literals, because SQLite on Android 11 and earlier takes only 999 parameters. */
function createValuesRow({ conversation_id, unread }: Member): string {
  return `('${v.parse(IdSchema, conversation_id)}', ${unread?.through_sequence_number ?? 0})`;
}

/** One SQL query for the conversations of one user's `members`. WatermelonDB's query builder has no subqueries. */
export async function queryMessageSummaries(database: LocalDatabase, members: Member[]): Promise<MessageSummary[]> {
  const [firstMember] = members;
  if (!firstMember) return [];
  const sqlQuery = Q.unsafeSqlQuery(
    `with counted (conversation_id, through_number) as (values ${members.map(createValuesRow).join(', ')})
    select conversation_id,
      (
        select data from messages where conversation_id = counted.conversation_id and sequence_number > 0
        order by sequence_number desc limit 1
      ) as latest_message,
      (
        select count(*) from messages
        where conversation_id = counted.conversation_id and sequence_number > through_number and sender_id <> ?
      ) as later_message_count
    from counted`,
    [firstMember.user_id],
  );
  return v.parse(v.array(MessageSummarySchema), await database.get('messages').query(sqlQuery).unsafeFetchRaw());
}
