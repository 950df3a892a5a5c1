import * as v from 'valibot';
import { AttachmentSchema } from '../attachments/schemas';
import {
  IdSchema,
  NameSchema,
  OptionalIdSchema,
  OptionalNameSchema,
  OptionalTextSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

/** How many messages of a conversation a first pull, a join and a page of history deliver. */
export const MESSAGE_PAGE_SIZE = 50;

const MAX_USER_ID_COUNT = 500;

export const ConversationSchema = v.object({
  ...recordEntries,
  kind: v.picklist(['direct', 'group', 'project']),
  project_id: v.nullable(v.string()),
  /** Only a group has a name of its own. */
  name: v.nullable(v.string()),
  /** The pair of a direct conversation, also after one of them has left it. */
  direct_user_ids: v.nullable(v.array(v.string())),
  created_at: v.string(),
});
export type Conversation = v.InferOutput<typeof ConversationSchema>;

export const MemberSchema = v.object({
  ...recordEntries,
  conversation_id: v.string(),
  user_id: v.string(),
  last_read_message_id: v.nullable(v.string()),
  last_read_sequence_number: v.number(),
  /** The latest message when the user joined. The messages through it are readable, and never count as unread. */
  joined_sequence_number: v.number(),
  // Only that user receives the remaining fields.
  muted: v.optional(v.boolean()),
  /** `count` covers the messages through `through_sequence_number`. The phone holds the later ones, and adds them. */
  unread: v.optional(v.object({ count: v.number(), through_sequence_number: v.number() })),
  /** Null until `muted` is first set. */
  mute_updated_at: v.nullish(v.string()),
});
export type Member = v.InferOutput<typeof MemberSchema>;

export const MessageSchema = v.object({
  ...recordEntries,
  conversation_id: v.string(),
  sender_id: v.string(),
  body: v.string(),
  attachment_id: v.nullable(v.string()),
  attachment: v.nullable(AttachmentSchema),
  /** The commit order within the conversation, from 1. Null on the phone until the server has stored the message. */
  sequence_number: v.nullable(v.number()),
  created_at: v.string(),
});
export type Message = v.InferOutput<typeof MessageSchema>;

const UserIdsSchema = v.pipe(v.array(IdSchema), v.nonEmpty(), v.maxLength(MAX_USER_ID_COUNT));

export const ConversationInputSchema = v.pipe(
  v.object({
    /** A group's id. With it, a repeated request creates no second group. */
    id: v.optional(IdSchema),
    user_ids: v.pipe(
      UserIdsSchema,
      v.transform((userIds) => [...new Set(userIds)]),
    ),
    name: OptionalNameSchema,
  }),
  v.forward(
    v.check(({ user_ids, name }) => user_ids.length === 1 || name !== '', 'a group must have a name'),
    ['name'],
  ),
);
export type ConversationInput = v.InferOutput<typeof ConversationInputSchema>;

export const GroupNameInputSchema = v.object({ name: NameSchema });
export type GroupNameInput = v.InferOutput<typeof GroupNameInputSchema>;

export const MembersInputSchema = v.object({ user_ids: UserIdsSchema });

export const MembershipInputSchema = v.object({
  muted: v.optional(v.boolean()),
  /** When the user set `muted`. A value older than the stored one is ignored. */
  mute_updated_at: v.optional(TimestampSchema),
  last_read_message_id: OptionalIdSchema,
});
export type MembershipInput = v.InferOutput<typeof MembershipInputSchema>;

export const MessageInputSchema = v.pipe(
  v.object({ conversation_id: IdSchema, body: OptionalTextSchema, attachment_id: OptionalIdSchema }),
  v.forward(
    v.check(
      ({ body, attachment_id }) => body !== '' || attachment_id !== null,
      'must not be empty without attachment_id',
    ),
    ['body'],
  ),
);
export type MessageInput = v.InferOutput<typeof MessageInputSchema>;
