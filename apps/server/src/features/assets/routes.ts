import {
  AssetDocumentInputSchema,
  AssetDocumentSchema,
  AssetInputSchema,
  AssetSchema,
  AssetStatusInputSchema,
} from '@groundworks/domain/assets/schemas';
import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { addAssetDocument, deleteAssetDocument } from './assetDocuments';
import { setOutOfService } from './queries';
import { saveAsset } from './saveAsset';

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

  app.post(
    '/assets/:id/status',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Take a machine or vehicle out of service, or put it back',
        params: IdParamsSchema,
        body: AssetStatusInputSchema,
        response: { 200: AssetSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => setOutOfService(scope, params.id, body.out_of_service)),
  );

  app.put(
    '/asset-documents/:id',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Add an uploaded file to a machine or vehicle',
        params: IdParamsSchema,
        body: AssetDocumentInputSchema,
        response: { 200: AssetDocumentSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => addAssetDocument(scope, params.id, body)),
  );

  app.delete(
    '/asset-documents/:id',
    { config: { access: 'foreman' }, schema: { summary: 'Remove a document', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => deleteAssetDocument(scope, params.id));
      return reply.status(204).send();
    },
  );
}
