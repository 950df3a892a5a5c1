import * as v from 'valibot';
import { runUnsyncedTransaction } from '../../database/transactions';
import type { Task } from '../../tasks/Task';
import { enqueueInvitation } from '../users/saveUser';

const PayloadSchema = v.object({ companyId: v.string(), userIds: v.array(v.string()) });

/** Enqueues each user's invitation outside the company lock. */
export const fanOutInvitationsTask: Task<v.InferOutput<typeof PayloadSchema>> = {
  name: 'fan_out_invitations',
  payloadSchema: PayloadSchema,
  run: (context, { companyId, userIds }) =>
    runUnsyncedTransaction(context, { companyId }, async (scope) => {
      for (const userId of userIds) await enqueueInvitation(scope, userId);
    }),
};
