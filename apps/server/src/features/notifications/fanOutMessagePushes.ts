import * as v from 'valibot';
import { runUnsyncedTransaction } from '../../database/transactions';
import type { Task } from '../../tasks/Task';
import { queryMessageRecipientIds } from './queries';
import { enqueuePush } from './sendPush';

const PayloadSchema = v.object({ companyId: v.string(), messageId: v.string() });

/** Runs outside the request, so that the time under the company lock doesn't grow with the member count. */
export const fanOutMessagePushesTask: Task<v.InferOutput<typeof PayloadSchema>> = {
  name: 'fan_out_message_pushes',
  payloadSchema: PayloadSchema,
  run: (context, { companyId, messageId }) =>
    runUnsyncedTransaction(context, { companyId }, async (scope) => {
      for (const userId of await queryMessageRecipientIds(scope, messageId)) {
        await enqueuePush(scope, userId, { type: 'message', messageId });
      }
    }),
};
