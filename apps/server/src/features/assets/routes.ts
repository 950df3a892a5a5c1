import { AssetInputSchema, AssetSchema } from '@groundworks/domain/assets/schemas';
import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { saveAsset } from './queries';

export function registerAssetRoutes(app: App, context: ServerContext): void {
  app.put(
    '/assets/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create or replace a machine or vehicle',
        params: IdParamsSchema,
        body: AssetInputSchema,
        response: { 200: AssetSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveAsset(scope, params.id, body)),
  );
}
