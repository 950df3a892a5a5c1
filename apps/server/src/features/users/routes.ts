import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { UserInputSchema, UserSchema } from '@groundworks/domain/users/schemas';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { repeatInvitation, saveUser } from './saveUser';

export function registerUserRoutes(app: App, context: ServerContext): void {
  app.put(
    '/users/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Invite or change a user',
        params: IdParamsSchema,
        body: UserInputSchema,
        response: { 200: UserSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveUser(scope, params.id, body)),
  );

  app.post(
    '/users/:id/invitation',
    { config: { access: 'admin' }, schema: { summary: 'Send a new invitation', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => repeatInvitation(scope, params.id));
      return reply.status(204).send();
    },
  );
}
