import { SettingsInputSchema } from '@groundworks/domain/account/schemas';
import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { UserSchema } from '@groundworks/domain/users/schemas';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { eraseUser } from './eraseUser';
import { updateSettings } from './queries';
import { requestDeletion } from './requestDeletion';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.patch(
    '/me',
    { schema: { summary: "Change the caller's settings", body: SettingsInputSchema, response: { 200: UserSchema } } },
    ({ actor, body }) => runWriteTransaction(context, actor, (scope) => updateSettings(scope, body)),
  );

  app.post(
    '/me/deletion-request',
    { schema: { summary: "Deactivate the caller, and schedule the erasure of the caller's personal data" } },
    async ({ actor }, reply) => {
      await runWriteTransaction(context, actor, requestDeletion);
      return reply.status(204).send();
    },
  );

  app.post(
    '/users/:id/erasure',
    {
      config: { access: 'admin' },
      schema: { summary: "Erase a deactivated user's personal data now", params: IdParamsSchema },
    },
    async ({ actor, params }, reply) => {
      await eraseUser(context, { companyId: actor.companyId, userId: params.id });
      return reply.status(204).send();
    },
  );
}
