import { IdParamsSchema, IdSchema, LanguageSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import { createPeriodCheck } from '@groundworks/domain/reports/periods';
import { periodEntries } from '@groundworks/domain/reports/schemas';
import {
  type WorkLine,
  WorkLineInputSchema,
  WorkLineSchema,
  WorkTotalsSchema,
} from '@groundworks/domain/work-book/schemas';
import * as v from 'valibot';
import { queryListPage } from '../../database/queryListPage';
import { runDeletionTransaction } from '../../database/tombstones';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import { sendDownload } from '../../documents/sendDownload';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { exportWorkLines } from './exportWorkLines';
import { queryProjectTotals, selectPeriodWorkLines } from './queries';
import { removeWorkLine, saveWorkLine } from './workLines';

const ExportQuerySchema = v.pipe(
  v.object({ ...periodEntries, project_id: v.optional(IdSchema), language: v.optional(LanguageSchema) }),
  createPeriodCheck(),
);

export function registerWorkBookRoutes(app: App, context: ServerContext): void {
  app.get(
    '/work-lines',
    {
      schema: {
        summary: 'List work lines',
        querystring: v.object({ ...listQueryEntries, project_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(WorkLineSchema) },
      },
    },
    ({ actor, query }) =>
      runReadTransaction(context, actor, (scope) =>
        queryListPage<'date', WorkLine>(selectPeriodWorkLines(scope, query), 'date', query.cursor),
      ),
  );

  app.put(
    '/work-lines/:id',
    {
      schema: {
        summary: 'Create or replace a work line',
        params: IdParamsSchema,
        body: WorkLineInputSchema,
        response: { 200: WorkLineSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveWorkLine(scope, params.id, body)),
  );

  app.delete(
    '/work-lines/:id',
    { schema: { summary: 'Delete a work line', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runDeletionTransaction(context, actor, { table: 'work_lines', id: params.id }, removeWorkLine);
      return reply.status(204).send();
    },
  );

  app.get(
    '/projects/:id/work-totals',
    {
      schema: {
        summary: "Sum all of a project's work lines by person, machine and material",
        params: IdParamsSchema,
        response: { 200: WorkTotalsSchema },
      },
    },
    ({ actor, params }) => runReadTransaction(context, actor, (scope) => queryProjectTotals(scope, params.id)),
  );

  app.get(
    '/work-lines.xlsx',
    {
      config: { access: 'foreman' },
      schema: { summary: 'Export the work lines of a project or of the company', querystring: ExportQuerySchema },
    },
    async ({ actor, query }, reply) => sendDownload(reply, await exportWorkLines(context, actor, query)),
  );
}
