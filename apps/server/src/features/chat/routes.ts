import {
  ConversationInputSchema,
  ConversationSchema,
  GroupNameInputSchema,
  MemberSchema,
  MembershipInputSchema,
  MembersInputSchema,
  type Message,
  MessageInputSchema,
  MessageSchema,
} from '@groundworks/domain/chat/schemas';
import { IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, CursorSchema } from '@groundworks/domain/common/lists';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { addGroupMembers, createConversation, renameGroup } from './conversations';
import { leaveConversation, updateMembership } from './membership';
import { listMessages, SequenceNumberSchema } from './queries';
import { sendMessage } from './sendMessage';

// `client_id` equals `id`, so `GET /sync` leaves it out.
const MessageResponseSchema = v.object({ ...MessageSchema.entries, client_id: v.string() });

function addClientId(message: Message): v.InferOutput<typeof MessageResponseSchema> {
  return { ...message, client_id: message.id };
}

function registerConversationRoutes(app: App, context: ServerContext): void {
  app.post(
    '/conversations',
    {
      schema: {
        summary: 'Open the direct conversation with one user, or create a group with several',
        body: ConversationInputSchema,
        response: { 200: ConversationSchema },
      },
    },
    ({ actor, body }) => runWriteTransaction(context, actor, (scope) => createConversation(scope, body)),
  );

  app.patch(
    '/conversations/:id',
    {
      schema: {
        summary: 'Rename a group',
        params: IdParamsSchema,
        body: GroupNameInputSchema,
        response: { 200: ConversationSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => renameGroup(scope, params.id, body.name)),
  );

  app.post(
    '/conversations/:id/members',
    {
      schema: {
        summary: 'Add users to a group',
        params: IdParamsSchema,
        body: MembersInputSchema,
        response: { 200: ConversationSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => addGroupMembers(scope, params.id, body.user_ids)),
  );
}

function registerMembershipRoutes(app: App, context: ServerContext): void {
  app.patch(
    '/conversations/:id/membership',
    {
      schema: {
        summary: "Mute a conversation, or advance the caller's read cursor",
        params: IdParamsSchema,
        body: MembershipInputSchema,
        response: { 200: MemberSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => updateMembership(scope, params.id, body)),
  );

  app.delete(
    '/conversations/:id/membership',
    { schema: { summary: 'Leave a direct or group conversation', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => leaveConversation(scope, params.id));
      return reply.status(204).send();
    },
  );
}

function registerMessageRoutes(app: App, context: ServerContext): void {
  app.put(
    '/messages/:client_id',
    {
      schema: {
        summary: 'Send a message, once however often the request is repeated',
        params: v.object({ client_id: IdSchema }),
        body: MessageInputSchema,
        response: { 200: MessageResponseSchema },
      },
    },
    async ({ actor, params, body }) =>
      addClientId(await runWriteTransaction(context, actor, (scope) => sendMessage(scope, params.client_id, body))),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: "List a conversation's messages, newest first",
        params: IdParamsSchema,
        querystring: v.object({
          cursor: CursorSchema,
          before_sequence_number: v.optional(
            v.pipe(v.string(), v.maxLength(10), v.digits(), v.transform(Number), SequenceNumberSchema),
          ),
        }),
        response: { 200: createListSchema(MessageResponseSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const page = await runReadTransaction(context, actor, (scope) => listMessages(scope, params.id, query));
      return { ...page, items: page.items.map(addClientId) };
    },
  );
}

export function registerChatRoutes(app: App, context: ServerContext): void {
  registerConversationRoutes(app, context);
  registerMembershipRoutes(app, context);
  registerMessageRoutes(app, context);
}
