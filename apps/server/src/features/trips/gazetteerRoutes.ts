import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { GazetteerEntryInputSchema, GazetteerEntrySchema } from '@groundworks/domain/trips/schemas';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { deleteGazetteerEntry, saveGazetteerEntry } from './gazetteer';

export function registerGazetteerRoutes(app: App, context: ServerContext): void {
  app.put(
    '/gazetteer-entries/:id',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Create or replace a known place',
        params: IdParamsSchema,
        body: GazetteerEntryInputSchema,
        response: { 200: GazetteerEntrySchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => saveGazetteerEntry(scope, params.id, body)),
  );

  app.delete(
    '/gazetteer-entries/:id',
    { config: { access: 'foreman' }, schema: { summary: 'Delete a known place', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => deleteGazetteerEntry(scope, params.id));
      return reply.status(204).send();
    },
  );
}
