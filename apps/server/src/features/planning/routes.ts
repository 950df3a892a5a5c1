import { DateSchema, IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import { JobInputSchema, JobSchema, PublishResultSchema } from '@groundworks/domain/planning/schemas';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { deleteJob, listJobs, publishDraftJobs } from './queries';
import { saveJob } from './saveJob';

export function registerPlanningRoutes(app: App, context: ServerContext): void {
  app.get(
    '/jobs',
    {
      schema: {
        summary: 'List jobs',
        querystring: v.object({ ...listQueryEntries, project_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(JobSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listJobs(scope, query)),
  );

  app.put(
    '/jobs/:id',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Create a draft job or replace a job',
        params: IdParamsSchema,
        body: JobInputSchema,
        response: { 200: JobSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveJob(scope, params.id, body)),
  );

  app.delete(
    '/jobs/:id',
    { config: { access: 'foreman' }, schema: { summary: 'Remove a job', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => deleteJob(scope, params.id));
      return reply.status(204).send();
    },
  );

  app.post(
    '/plans/:date/publish',
    {
      config: { access: 'foreman' },
      schema: {
        summary: "Publish a day's draft jobs",
        params: v.object({ date: DateSchema }),
        response: { 200: PublishResultSchema },
      },
    },
    async ({ actor, params }) => {
      const jobs = await runWriteTransaction(context, actor, (scope) => publishDraftJobs(scope, params.date));
      return { published_count: jobs.length };
    },
  );
}
