import { SettingsInputSchema } from '@groundworks/domain/account/schemas';
import { UserSchema } from '@groundworks/domain/users/schemas';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { updateSettings } from './queries';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.patch(
    '/me',
    { schema: { summary: "Change the caller's settings", body: SettingsInputSchema, response: { 200: UserSchema } } },
    ({ actor, body }) => runWriteTransaction(context, actor, (scope) => updateSettings(scope, body)),
  );
}
