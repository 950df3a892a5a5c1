import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { ProjectInputSchema, ProjectSchema } from '@groundworks/domain/projects/schemas';
import { runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { saveProject } from './saveProject';

export function registerProjectRoutes(app: App, context: ServerContext): void {
  app.put(
    '/projects/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create or replace a project',
        params: IdParamsSchema,
        body: ProjectInputSchema,
        response: { 200: ProjectSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveProject(scope, params.id, body)),
  );
}
