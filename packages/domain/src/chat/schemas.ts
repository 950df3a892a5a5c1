import * as v from 'valibot';
import { AttachmentSchema } from '../attachments/schemas';
import { recordEntries } from '../common/fields';

export const ConversationSchema = v.object({
  ...recordEntries,
  kind: v.picklist(['direct', 'group', 'project']),
  project_id: v.nullable(v.string()),
  name: v.nullable(v.string()),
  created_at: v.string(),
});
export type Conversation = v.InferOutput<typeof ConversationSchema>;

export const MemberSchema = v.object({
  ...recordEntries,
  conversation_id: v.string(),
  user_id: v.string(),
  muted: v.boolean(),
  last_read_message_id: v.nullable(v.string()),
  last_read_sequence_number: v.number(),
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
