import {
  CheckInputSchema,
  ChecklistTemplateInputSchema,
  ChecklistTemplateSchema,
  CheckSchema,
} from '@groundworks/domain/checks/schemas';
import { IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { deleteChecklistTemplate, saveChecklistTemplate } from './checklistTemplates';
import { listChecks } from './queries';
import { submitCheck } from './submitCheck';

export function registerCheckRoutes(app: App, context: ServerContext): void {
  app.put(
    '/checklist-templates/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create or replace a checklist template',
        params: IdParamsSchema,
        body: ChecklistTemplateInputSchema,
        response: { 200: ChecklistTemplateSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => saveChecklistTemplate(scope, params.id, body)),
  );

  app.delete(
    '/checklist-templates/:id',
    { config: { access: 'admin' }, schema: { summary: 'Delete an unused checklist template', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => deleteChecklistTemplate(scope, params.id));
      return reply.status(204).send();
    },
  );

  app.get(
    '/checks',
    {
      schema: {
        summary: 'List pre-start checks',
        querystring: v.object({ ...listQueryEntries, asset_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(CheckSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listChecks(scope, query)),
  );

  app.put(
    '/checks/:id',
    {
      schema: {
        summary: 'Submit a pre-start check',
        params: IdParamsSchema,
        body: CheckInputSchema,
        response: { 200: CheckSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => submitCheck(scope, params.id, body)),
  );
}
